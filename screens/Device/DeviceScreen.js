import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen.js';
import SegmentedControl from '../../components/SegmentedControl.js';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';
import useExternalKeyboards from '../../hooks/useExternalKeyboards.js';
import BindingSections from './BindingSections.js';
import HardwareSection from './HardwareSection.js';
import ModelCard from './ModelCard.js';

export default function DeviceScreen() {
  const {t} = useTranslation('device');
  const [externalKeyboard] = useExternalKeyboards() ?? [];
  const {profile: phoneProfile} = useDeviceProfile();
  const {profile: externalProfile} = useDeviceProfile(
    externalKeyboard && {...externalKeyboard, isExternal: true},
  );
  const [target, setTarget] = useState('phone');
  const profile = target === 'external' ? externalProfile : phoneProfile;

  return (
    <Screen title={t('common:areas.device')}>
      <ModelCard />
      {externalProfile.id !== phoneProfile.id && (
        <SegmentedControl
          label={t('target.label')}
          options={['phone', 'external'].map(value => ({
            value,
            label: t(`target.${value}`),
          }))}
          value={target}
          onChange={setTarget}
        />
      )}
      <BindingSections profile={profile} />
      <HardwareSection profile={profile} />
    </Screen>
  );
}
