import {Linking, PermissionsAndroid} from 'react-native';

const {GRANTED, NEVER_ASK_AGAIN} = PermissionsAndroid.RESULTS;

/** Android's runtime permissions, by their full names. */
export function createPermissions() {
  async function hasPermissions(names) {
    const results = await Promise.all(
      names.map(name => PermissionsAndroid.check(name)),
    );
    return results.every(Boolean);
  }

  /** Resolves 'granted', 'denied', or 'blocked' when Android no longer prompts. */
  async function requestPermissions(names) {
    const results = Object.values(
      await PermissionsAndroid.requestMultiple(names),
    );
    if (results.every(result => result === GRANTED)) {
      return 'granted';
    }
    return results.includes(NEVER_ASK_AGAIN) ? 'blocked' : 'denied';
  }

  return {
    hasPermissions,
    requestPermissions,
    openAppSettings: () => Linking.openSettings(),
  };
}
