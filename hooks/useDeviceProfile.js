import {
  detectProfile,
  getProfile,
  resolveProfile,
} from '../engine/input/devices/profiles.js';
import useSettings from '../store/useSettings.js';
import useProfileName from './useProfileName.js';
import useServices from './useServices.js';

/**
 * Returns the `profile` of the phone, or of `inputDevice`, with the user's
 * bindings. `source` says how the phone's was chosen: 'manual', 'detected' or
 * 'fallback'.
 */
export default function useDeviceProfile(inputDevice) {
  const {buildInfo} = useServices();
  const getProfileName = useProfileName();
  const isManual = useSettings(({deviceId}) => getProfile(deviceId) !== null);
  const profile = useSettings(settings =>
    resolveProfile({settings, buildInfo, inputDevice}),
  );
  const automaticSource = detectProfile(buildInfo) ? 'detected' : 'fallback';

  return {
    profile,
    profileName: getProfileName(profile),
    source: isManual ? 'manual' : automaticSource,
  };
}
