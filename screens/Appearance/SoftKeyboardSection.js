import {useTranslation} from 'react-i18next';
import Section from '../../components/Section.js';
import SettingSegments from '../../components/SettingSegments.js';
import SettingSwitch from '../../components/SettingSwitch.js';
import useSettings from '../../store/useSettings.js';

const SWITCH_KEYS = ['hapticsOn', 'keyPreviewOn'];

export default function SoftKeyboardSection() {
  const {t} = useTranslation('appearance');
  const softLayoutId = useSettings(state => state.softLayoutId);

  return (
    <Section title={t('softKeyboard')}>
      <SettingSegments
        settingKey="softLayoutId"
        title={t('layout.title')}
        description={t(`layout.${softLayoutId}.description`)}
        formatValue={value => t(`layout.${value}.name`)}
      />
      {SWITCH_KEYS.map(settingKey => (
        <SettingSwitch
          key={settingKey}
          settingKey={settingKey}
          title={t(`${settingKey}.title`)}
          description={t(`${settingKey}.description`)}
        />
      ))}
    </Section>
  );
}
