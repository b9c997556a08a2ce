import {useTranslation} from 'react-i18next';
import Card from '../../components/Card.js';
import Screen from '../../components/Screen.js';
import SettingSwitch from '../../components/SettingSwitch.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';
import useSettings from '../../store/useSettings.js';
import useSystemStatus from '../../store/useSystemStatus.js';
import PermissionCard from './PermissionCard.js';
import PracticeChat from './PracticeChat.js';

function getAutoTapDescriptionKey({isGranted, isShiftEnterOn}) {
  if (!isGranted) {
    return 'autoTap.needsPermission';
  }
  return isShiftEnterOn ? 'autoTap.description' : 'autoTap.needsShiftEnter';
}

export default function QuickSendScreen() {
  const {t} = useTranslation('quickSend');
  const isGranted = useSystemStatus(state => state.isAccessibilityGranted);
  const isShiftEnterOn = useSettings(state => state.shiftEnterSend);
  const {profile} = useDeviceProfile();
  const formatBinding = useBindingLabel(profile);
  const sendLabel = formatBinding(profile.shortcutBindings.send);
  const lineBreakLabel = formatBinding(profile.shortcutBindings.lineBreak);

  return (
    <Screen title={t('title')}>
      <Card>
        <SettingSwitch
          settingKey="shiftEnterSend"
          title={t('shiftEnter.title', {keys: sendLabel})}
          description={t('shiftEnter.description', {keys: lineBreakLabel})}
        />
        <SettingSwitch
          settingKey="autoTapSend"
          title={t('autoTap.title')}
          description={t(getAutoTapDescriptionKey({isGranted, isShiftEnterOn}))}
          disabled={!isGranted}
        />
      </Card>
      <PermissionCard isGranted={isGranted} />
      <PracticeChat sendLabel={sendLabel} />
    </Screen>
  );
}
