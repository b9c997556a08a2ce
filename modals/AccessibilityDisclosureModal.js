import {useTranslation} from 'react-i18next';
import AppButton from '../components/AppButton.js';
import AppText from '../components/AppText.js';
import Card from '../components/Card.js';
import ListRow from '../components/ListRow.js';
import Sheet from '../components/Sheet.js';
import useServices from '../hooks/useServices.js';

const TOPIC_ICONS = {reads: 'visibility', does: 'touch-app', keeps: 'lock'};

/** Explains the accessibility service, and opens system settings only on consent. */
export default function AccessibilityDisclosureModal({isVisible, onClose}) {
  const {t} = useTranslation('quickSend');
  const {imeBridge} = useServices();

  function handleAccept() {
    onClose();
    imeBridge.openAccessibilitySettings();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('disclosure.title')}>
      <AppText variant="label">{t('disclosure.message')}</AppText>
      <Card>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`disclosure.${topic}.title`)}
            description={t(`disclosure.${topic}.description`)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('disclosure.nextStep')}
      </AppText>
      <AppButton label={t('disclosure.accept')} onPress={handleAccept} />
      <AppButton
        variant="secondary"
        label={t('disclosure.decline')}
        onPress={() => onClose()}
      />
    </Sheet>
  );
}
