import {useTranslation} from 'react-i18next';
import Banner from '../components/Banner.js';
import Card from '../components/Card.js';
import SettingSwitch from '../components/SettingSwitch.js';
import Sheet from '../components/Sheet.js';
import {
  MAX_CLIP_LENGTH,
  MAX_HISTORY_COUNT,
} from '../services/clipboard/limits.js';

export default function ClipboardSettingsModal({isVisible, onClose}) {
  const {t} = useTranslation('clipboard');

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('options.title')}>
      <Card>
        <SettingSwitch
          settingKey="clipboardHistoryOn"
          title={t('options.recording')}
          description={t('options.recordingDescription', {
            maxCount: MAX_HISTORY_COUNT,
          })}
        />
      </Card>
      <Banner
        icon="lock-outline"
        message={t('options.privacy', {maxLength: MAX_CLIP_LENGTH})}
      />
    </Sheet>
  );
}
