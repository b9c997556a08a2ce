import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Divider from '../../components/Divider.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import SettingSegments from '../../components/SettingSegments.js';
import SettingSlider from '../../components/SettingSlider.js';
import SettingSwitch from '../../components/SettingSwitch.js';
import Sheet from '../../components/Sheet.js';
import {DEBOUNCE_RANGE} from '../../services/settings/schema.js';
import HardwareKeyboardGuard from './HardwareKeyboardGuard.js';
import KeyTester from './KeyTester.js';

export default function HardwareSection({profile}) {
  const {t} = useTranslation('device');
  const [isTesterVisible, setIsTesterVisible] = useState(false);

  return (
    <Section title={t('sections.hardware')}>
      <ListRow
        title={t('tester.title')}
        description={t('tester.description')}
        onPress={() => setIsTesterVisible(true)}
      />
      <Divider />
      <SettingSlider
        settingKey="debounceMs"
        range={DEBOUNCE_RANGE}
        title={t('debounce.title')}
        description={t('debounce.description')}
        formatValue={value => (value === 0 ? t('common:off') : `${value} ms`)}
      />
      <Divider />
      {profile.hasDigitRow && (
        <>
          <SettingSegments
            settingKey="hardwareLayoutId"
            title={t('layout.title')}
            description={t('layout.description')}
            formatValue={value => t(`layout.${value}`)}
          />
          <Divider />
        </>
      )}
      <SettingSwitch
        settingKey="softKeyboardForce"
        title={t('softKeyboard.title')}
        description={t('softKeyboard.description')}
      />
      <Sheet
        title={t('tester.title')}
        isVisible={isTesterVisible}
        onClose={() => setIsTesterVisible(false)}>
        <HardwareKeyboardGuard>
          <KeyTester initialProfile={profile} />
        </HardwareKeyboardGuard>
      </Sheet>
    </Section>
  );
}
