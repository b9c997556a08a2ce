import definitions from '../../../assets/data/deviceProfiles.json' with {type: 'json'};
import {createBinding, parseBinding} from './bindings.js';
import {buildProfile} from './buildProfile.js';
import {findKeyCodes} from './keyMap.js';

export const GENERIC_PROFILE_ID = 'generic';

/** Every profile, with its default bindings. */
export const DEVICE_PROFILES = definitions.map(definition =>
  buildProfile(definition),
);

/** One profile's entry of the `keyBindings` setting -> the built profile. */
const profileByOverrides = new WeakMap();

/** Returns null for an unknown `id`. */
export function getProfile(id) {
  return DEVICE_PROFILES.find(profile => profile.id === id) ?? null;
}

/** A rule maps Build fields to patterns, all of which must match. */
function matchesBuildRule(rule, buildInfo) {
  const fields = {...buildInfo, anyField: Object.values(buildInfo).join(' ')};
  return Object.entries(rule).every(([field, pattern]) =>
    new RegExp(pattern, 'i').test(fields[field] ?? ''),
  );
}

/**
 * Returns the profile of the phone's own keyboard, or null. `matchBuilds` is
 * tried before `matchModels` because the Titan 2 Elite reports model "Titan 2".
 */
export function detectProfile(buildInfo) {
  const model = buildInfo.model?.toLowerCase();
  return (
    DEVICE_PROFILES.find(({matchBuilds}) =>
      matchBuilds?.some(rule => matchesBuildRule(rule, buildInfo)),
    ) ??
    DEVICE_PROFILES.find(({matchModels}) =>
      matchModels.some(name => name.toLowerCase() === model),
    ) ??
    null
  );
}

const profileByBuildInfo = new WeakMap();

function getPhoneProfile(buildInfo) {
  if (!profileByBuildInfo.has(buildInfo)) {
    const profile = detectProfile(buildInfo) ?? getProfile(GENERIC_PROFILE_ID);
    profileByBuildInfo.set(buildInfo, profile);
  }
  return profileByBuildInfo.get(buildInfo);
}

function getExternalProfile(inputDevice, selectedProfile) {
  const matchedProfile = DEVICE_PROFILES.find(
    ({matchInputDevice}) =>
      matchInputDevice &&
      inputDevice.vendorId === matchInputDevice.vendorId &&
      inputDevice.name.startsWith(matchInputDevice.namePrefix),
  );
  if (matchedProfile) {
    return matchedProfile;
  }
  // The Clicks case has no known device identity; only its selection tells.
  const isUndetectableAccessory =
    selectedProfile.isAccessory && !selectedProfile.matchInputDevice;
  return isUndetectableAccessory
    ? selectedProfile
    : getProfile(GENERIC_PROFILE_ID);
}

/** Returns the profile `profileId` with `overrides` (action -> binding). */
export function applyOverrides(profileId, overrides) {
  if (!overrides) {
    return getProfile(profileId);
  }
  if (profileByOverrides.get(overrides)?.id !== profileId) {
    const definition = definitions.find(({id}) => id === profileId);
    profileByOverrides.set(overrides, buildProfile(definition, overrides));
  }
  return profileByOverrides.get(overrides);
}

/**
 * Returns the profile for a key from `inputDevice`, or for the phone when
 * `inputDevice` is omitted. Unchanged arguments give the same object.
 */
export function resolveProfile({settings, buildInfo, inputDevice}) {
  const selectedProfile =
    getProfile(settings.deviceId) ?? getPhoneProfile(buildInfo);
  const {id} = inputDevice?.isExternal
    ? getExternalProfile(inputDevice, selectedProfile)
    : selectedProfile;
  return applyOverrides(id, settings.keyBindings?.[id]);
}

/** Renames the keys of `binding` as printed: `Sym+k` is `Ctrl+k` on Clicks. */
export function toKeycapBinding(binding, profile) {
  const {modifier, key} = parseBinding(binding);
  const getKeycap = keyName => profile.keycaps[keyName] ?? keyName;
  return createBinding(modifier && getKeycap(modifier), getKeycap(key));
}

/** Returns the bindings to show under each candidate slot, as printed. */
export function getSelectionHints(profile) {
  return profile.selectionBindings.map(([primaryBinding, ...otherBindings]) => {
    const hint = toKeycapBinding(primaryBinding, profile);
    return profile.hasZeroKey && otherBindings.includes('0')
      ? [hint, '0']
      : [hint];
  });
}

/**
 * Returns the key codes that the input method service must capture although
 * Android may class them as system keys (Menu) or host modifiers (Ctrl).
 */
export function getBoundKeyCodes(profile) {
  const unnamedKeyCodes = Object.values(profile.bindings)
    .flatMap(binding => findKeyCodes(profile.keyMap, parseBinding(binding).key))
    .filter(keyCode => !(keyCode in profile.keyMap));
  const keyCodes = [profile.symKey, profile.altKey, ...unnamedKeyCodes];
  return [...new Set(keyCodes.filter(Boolean))];
}
