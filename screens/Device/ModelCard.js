import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../components/Banner.js';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';
import RadioRow from '../../components/RadioRow.js';
import Sheet from '../../components/Sheet.js';
import {
  DEVICE_PROFILES,
  detectProfile,
} from '../../engine/input/devices/profiles.js';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';
import useProfileName from '../../hooks/useProfileName.js';
import useServices from '../../hooks/useServices.js';
import useSetting from '../../store/useSetting.js';

/** The detected model and the sheet that overrides it. */
export default function ModelCard() {
  const {t} = useTranslation('device');
  const {buildInfo} = useServices();
  const {profileName, source} = useDeviceProfile();
  const getProfileName = useProfileName();
  const [deviceId, setDeviceId] = useSetting('deviceId');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const detectedProfile = detectProfile(buildInfo);

  function selectDevice(id) {
    setDeviceId(id);
    setIsSheetVisible(false);
  }

  return (
    <>
      <Card>
        <ListRow
          icon="smartphone"
          iconVariant={source === 'fallback' ? 'neutral' : 'solid'}
          title={profileName}
          description={t(`model.${source}`, {model: buildInfo.model})}
          onPress={() => setIsSheetVisible(true)}
        />
      </Card>
      {source === 'fallback' && (
        <Banner
          message={t('model.suggestion')}
          actionLabel={t('model.choose')}
          onAction={() => setIsSheetVisible(true)}
        />
      )}
      <Sheet
        title={t('model.sheetTitle')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}>
        <Card>
          <RadioRow
            title={t('model.automatic')}
            description={
              detectedProfile?.name ??
              t('model.fallback', {model: buildInfo.model})
            }
            isSelected={source !== 'manual'}
            onPress={() => selectDevice(null)}
          />
        </Card>
        <Card>
          {DEVICE_PROFILES.map(option => (
            <RadioRow
              key={option.id}
              title={getProfileName(option)}
              isSelected={option.id === deviceId}
              onPress={() => selectDevice(option.id)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
