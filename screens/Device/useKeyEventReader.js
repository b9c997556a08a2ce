import {normalizeKeyEvent} from '../../engine/input/devices/normalizeKey.js';
import {resolveProfile} from '../../engine/input/devices/profiles.js';
import useServices from '../../hooks/useServices.js';

/**
 * Returns `readKeyEvent(nativeEvent)`, which gives the profile of the event's
 * keyboard and the event as the engine would see it.
 */
export default function useKeyEventReader() {
  const {settings, buildInfo} = useServices();

  return nativeEvent => {
    const profile = resolveProfile({
      settings: settings.store.getState(),
      buildInfo,
      inputDevice: nativeEvent.device,
    });
    return {profile, keyEvent: normalizeKeyEvent(nativeEvent, profile)};
  };
}
