import memoizeOne from 'memoize-one';
import {CLAIMABLE_KEY_CODES} from '../../engine/input/devices/keyCodes.js';
import {
  getBoundKeyCodes,
  resolveProfile,
} from '../../engine/input/devices/profiles.js';

/** Follows the keyboard that sent the last hardware key. */
export function createProfileTracker({imeBridge, settings, buildInfo}) {
  let lastInputDevice;

  function resolveDeviceProfile(inputDevice) {
    return resolveProfile({
      settings: settings.store.getState(),
      buildInfo,
      inputDevice,
    });
  }

  function getProfile() {
    return resolveDeviceProfile(lastInputDevice);
  }

  function setInputDevice(inputDevice) {
    lastInputDevice = inputDevice;
  }

  const sendKeyCodes = memoizeOne((phoneProfile, profile, hasKeyConsumer) =>
    imeBridge.setBoundKeyCodes([
      ...getBoundKeyCodes(phoneProfile),
      ...getBoundKeyCodes(profile),
      ...(hasKeyConsumer ? CLAIMABLE_KEY_CODES : []),
    ]),
  );

  /**
   * Tells the service which system keys to capture, if they have changed. A key
   * consumer also gets Menu and Ctrl, so that they can be assigned as Sym.
   */
  function bindKeyCodes(hasKeyConsumer) {
    return sendKeyCodes(resolveDeviceProfile(), getProfile(), hasKeyConsumer);
  }

  return {getProfile, setInputDevice, bindKeyCodes};
}
