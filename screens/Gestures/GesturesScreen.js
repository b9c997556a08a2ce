import {useTranslation} from 'react-i18next';
import Card from '../../components/Card.js';
import Divider from '../../components/Divider.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import SettingSegments from '../../components/SettingSegments.js';
import SettingSlider from '../../components/SettingSlider.js';
import SettingSwitch from '../../components/SettingSwitch.js';
import StatusView from '../../components/StatusView.js';
import {SENSITIVITY_RANGE} from '../../services/settings/schema.js';
import useSetting from '../../store/useSetting.js';
import SwipeTester from './SwipeTester.js';

export default function GesturesScreen() {
  const {t} = useTranslation('gestures');
  const [gestureOn, setGestureOn] = useSetting('gestureOn');

  return (
    <Screen title={t('common:areas.gestures')}>
      <Card>
        <SettingSwitch
          settingKey="gestureOn"
          title={t('enable.title')}
          description={t('enable.description')}
        />
      </Card>
      {gestureOn ? (
        <>
          <SwipeTester />
          <Section title={t('sections.tuning')}>
            <SettingSlider
              settingKey="gestureSensitivity"
              range={SENSITIVITY_RANGE}
              title={t('sensitivity.title')}
              description={t('sensitivity.description')}
            />
            <Divider />
            <SettingSegments
              settingKey="gestureArea"
              title={t('area.title')}
              description={t('area.description')}
              formatValue={value => t(`area.${value}`)}
            />
          </Section>
        </>
      ) : (
        <Card>
          <StatusView
            icon="do-not-touch"
            iconVariant="neutral"
            title={t('disabled.title')}
            message={t('disabled.message')}
            actionLabel={t('disabled.action')}
            onAction={() => setGestureOn(true)}
          />
        </Card>
      )}
    </Screen>
  );
}
