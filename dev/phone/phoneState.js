export const PHONE_STATE_KEY = 'simulatedPhone';

/** The part of the simulated phone that survives a reload. */
export const DEFAULT_PHONE_STATE = {
  foregroundApp: 'chat',
  profileId: 'generic',
  screenSize: '411x617',
  fontScale: 1,
  fieldType: 'chat',
  hasHardwareKeyboard: true,
  isImeEnabled: true,
  isImeSelected: true,
  isAccessibilityGranted: false,
};

export const SCREEN_SIZES = ['360x360', '411x617', '412x915', '800x360'];

export function parseScreenSize(screenSize) {
  const [width, height] = screenSize.split('x').map(Number);
  return {width, height};
}
