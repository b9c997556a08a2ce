import {useTranslation} from 'react-i18next';
import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import Card from '../components/Card.js';
import NumberedList from '../components/NumberedList.js';
import Sheet from '../components/Sheet.js';
import useServices from '../hooks/useServices.js';

/** From this version on, Android locks the accessibility switch of sideloaded apps. */
export const RESTRICTED_SETTINGS_API_LEVEL = 33;

const STEP_KEYS = ['step1', 'step2', 'step3'];

export default function RestrictedSettingsModal({isVisible, onClose}) {
  const {t} = useTranslation('quickSend');
  const {imeBridge} = useServices();

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('restricted.title')}>
      <AppText variant="label">{t('restricted.message')}</AppText>
      <Card isPadded>
        <NumberedList items={STEP_KEYS.map(key => t(`restricted.${key}`))} />
      </Card>
      <AppButton
        label={t('restricted.action')}
        onPress={() => imeBridge.openAppInfo()}
      />
    </Sheet>
  );
}
