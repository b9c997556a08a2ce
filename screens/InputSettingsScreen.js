import {useTranslation} from 'react-i18next';
import Card from '../components/Card.js';
import Screen from '../components/Screen.js';
import Section from '../components/Section.js';
import SettingSegments from '../components/SettingSegments.js';
import SettingSlider from '../components/SettingSlider.js';
import SettingSwitch from '../components/SettingSwitch.js';
import {MULTI_TAP_RANGE} from '../services/settings/schema.js';

const CANDIDATE_SETTING_KEYS = ['abbrevOn', 'toneOptional', 'predictOn'];
const KEY_SETTING_KEYS = [
  'singleTapOn',
  'spaceAsFirstTone',
  'predictionKeysOn',
];

export default function InputSettingsScreen() {
  const {t} = useTranslation('inputSettings');

  function renderSwitch(settingKey) {
    return (
      <SettingSwitch
        key={settingKey}
        settingKey={settingKey}
        title={t(`${settingKey}.title`)}
        description={t(`${settingKey}.description`)}
      />
    );
  }

  return (
    <Screen title={t('title')}>
      <Card>
        <SettingSlider
          settingKey="multiTapMs"
          range={MULTI_TAP_RANGE}
          title={t('multiTapMs.title')}
          description={t('multiTapMs.description')}
          formatValue={value => `${value} ms`}
        />
      </Card>
      <Section title={t('sections.candidates')}>
        {CANDIDATE_SETTING_KEYS.map(renderSwitch)}
      </Section>
      <Section title={t('sections.script')}>
        <SettingSegments
          settingKey="script"
          title={t('script.title')}
          formatValue={value => t(`script.${value}`)}
        />
        {renderSwitch('symDelShortcut')}
      </Section>
      <Section title={t('sections.keys')}>
        {KEY_SETTING_KEYS.map(renderSwitch)}
      </Section>
    </Screen>
  );
}
