import {
  EXTERNAL_KEYBOARD,
  hasKey,
} from '../../../../dev/fakes/createKeyEvent.js';
import {parseBinding} from '../../../../engine/input/devices/bindings.js';
import {KEY_CODES} from '../../../../engine/input/devices/keyCodes.js';
import {
  DEVICE_PROFILES,
  applyOverrides,
  detectProfile,
  getBoundKeyCodes,
  getProfile,
  getSelectionHints,
  resolveProfile,
} from '../../../../engine/input/devices/profiles.js';

const KEY2_BUILD = {model: 'BBF100-6'};
const CLICKS_POWER = {
  name: 'Power Keyboard-1A2B',
  vendorId: 2007,
  isExternal: true,
};

function resolveOnKey2(settings, inputDevice) {
  return resolveProfile({
    settings: {deviceId: null, keyBindings: {}, ...settings},
    buildInfo: KEY2_BUILD,
    inputDevice,
  });
}

describe('detectProfile', () => {
  test.each([
    [{model: 'STV100-3'}, 'blackberry-priv'],
    [{model: 'BBB100-7'}, 'blackberry-keyone'],
    [{model: 'BBF100-6'}, 'blackberry-key2'],
    [{model: 'BBE100-4'}, 'blackberry-key2'],
    [{model: 'unknown', device: 'athena'}, 'blackberry-key2'],
    [
      {model: 'unknown', device: 'luna', brand: 'BlackBerry'},
      'blackberry-key2',
    ],
    [{model: 'BlackBerry KEY2'}, 'blackberry-key2'],
    [{model: 'Titan'}, 'titan'],
    [{model: 'Titan pocket'}, 'titan-pocket'],
    [{model: 'TITAN POCKET'}, 'titan-pocket'],
    [{model: 'Titan Slim'}, 'titan-pocket'],
    [
      {model: 'Titan 2', board: 'G71BoardV1', display: 'Titan 2_V01'},
      'titan-2',
    ],
    [{model: 'Titan 2', board: 'G72BoardV1'}, 'titan-2-elite'],
    [{model: 'Titan 2', display: 'Titan 2 Elite_V02'}, 'titan-2-elite'],
    [{model: 'Q25'}, 'zinwa-q25'],
    [{model: 'MP01'}, 'minimal-phone'],
    [{model: 'unknown', display: 'Minimal_Phone_2025'}, 'minimal-phone'],
    [{model: 'QX1050'}, 'fxtec-pro1'],
    [{model: 'Gemini_4G'}, 'planet-gemini'],
  ])('detects %j as %s', (buildInfo, expectedId) => {
    expect(detectProfile(buildInfo).id).toBe(expectedId);
  });

  test.each([
    {model: 'Luna', device: 'Luna', brand: 'Unihertz'},
    {model: 'BBD100-1', device: 'bbd100', brand: 'BlackBerry'},
    {model: 'Titanium S5'},
    {model: 'Pixel 9', brand: 'google'},
    {model: null},
  ])('detects no keyboard on %j', buildInfo => {
    expect(detectProfile(buildInfo)).toBeNull();
  });
});

describe('resolveProfile', () => {
  test('falls back to the generic profile on an unknown model', () => {
    const profile = resolveProfile({
      settings: {deviceId: null, keyBindings: {}},
      buildInfo: {model: 'Pixel 9'},
    });

    expect(profile.id).toBe('generic');
  });

  test('prefers deviceId to the detected model', () => {
    expect(resolveOnKey2({deviceId: 'titan-2'}).id).toBe('titan-2');
  });

  test('uses the detected model when deviceId is unknown', () => {
    expect(resolveOnKey2({deviceId: 'future-phone'}).id).toBe(
      'blackberry-key2',
    );
  });

  test('uses the generic profile for a key from an external keyboard', () => {
    expect(resolveOnKey2({}, EXTERNAL_KEYBOARD).id).toBe('generic');
  });

  test('recognises a Clicks Power Keyboard on any phone', () => {
    expect(resolveOnKey2({}, CLICKS_POWER).id).toBe('clicks-power');
  });

  test('keeps a selected Clicks case for its external keys', () => {
    expect(resolveOnKey2({deviceId: 'clicks'}, EXTERNAL_KEYBOARD).id).toBe(
      'clicks',
    );
  });

  test('applies only the bindings stored for the resolved profile', () => {
    const keyBindings = {
      'blackberry-key2': {cut: 'Sym+z'},
      'titan-2': {copy: 'Sym+q'},
    };

    expect(resolveOnKey2({keyBindings}).shortcutBindings).toMatchObject({
      cut: 'Sym+z',
      copy: 'Sym+c',
    });
  });

  test('returns the same object while the bindings are unchanged', () => {
    const keyBindings = {'blackberry-key2': {cut: 'Sym+z'}};

    expect(resolveOnKey2({keyBindings})).toBe(resolveOnKey2({keyBindings}));
  });

  test.each([
    {cut: 'q'},
    {cut: 7},
    {cut: ''},
    {candidate2: 'Nonsense'},
    {symKey: KEY_CODES.A},
    {symKey: 'Sym'},
    {unknownAction: 'Sym+q'},
  ])('ignores the invalid stored bindings %j', overrides => {
    const {bindings, keyMap} = getProfile('blackberry-key2');

    const profile = resolveOnKey2({
      keyBindings: {'blackberry-key2': overrides},
    });

    expect([profile.bindings, profile.keyMap]).toEqual([bindings, keyMap]);
  });
});

describe.each(DEVICE_PROFILES)('$id', profile => {
  test('has every key that its default bindings use', () => {
    const missingKeys = Object.values(profile.bindings)
      .flatMap(binding => Object.values(parseBinding(binding)))
      .filter(key => key && !hasKey(profile, key));

    expect(missingKeys).toEqual([]);
  });

  test('gives each selection key and shortcut one meaning', () => {
    const bindings = [
      ...profile.selectionBindings.flat(),
      ...Object.values(profile.shortcutBindings),
    ];

    expect([...new Set(bindings)]).toEqual(bindings);
  });
});

test.each([
  ['generic', 'Space,0 Up Down Left Right'],
  ['blackberry-keyone', 'Space,0 Sym RightShift Shift Currency'],
  ['blackberry-key2', 'Space,0 Sym SpeedKey Shift Currency'],
  ['zinwa-q25', 'Space,0 Sym RightShift Shift Currency'],
  ['titan-2-elite', 'Space Fn RightShift Shift Sym'],
  ['titan-2', 'Space Sym AnyShift Sym+k Sym+l'],
  ['clicks', 'Space Ctrl AnyShift Ctrl+k Ctrl+l'],
])('shows the hints of %s as %s', (profileId, expectedHints) => {
  expect(getSelectionHints(getProfile(profileId)).join(' ')).toBe(
    expectedHints,
  );
});

describe('getBoundKeyCodes', () => {
  test('claims Ctrl, and no letter, where Ctrl serves as Sym', () => {
    expect(getBoundKeyCodes(getProfile('clicks'))).toEqual([
      KEY_CODES.CTRL_LEFT,
    ]);
  });

  test('claims a system key that is bound to a shortcut', () => {
    const profile = applyOverrides('titan-2', {paste: 'Code82'});

    expect(getBoundKeyCodes(profile)).toContain(KEY_CODES.MENU);
  });
});
