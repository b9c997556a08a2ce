import {
  EXTERNAL_KEYBOARD,
  createKeyEvent,
  getMetaState,
} from '../../../../dev/fakes/createKeyEvent.js';
import {KEY_CODES} from '../../../../engine/input/devices/keyCodes.js';
import {normalizeKeyEvent} from '../../../../engine/input/devices/normalizeKey.js';
import {
  applyOverrides,
  getProfile,
} from '../../../../engine/input/devices/profiles.js';

function normalizeKey(profileId, keyName, eventFields) {
  const profile = getProfile(profileId);
  return normalizeKeyEvent(
    {...createKeyEvent(keyName, profile), ...eventFields},
    profile,
  );
}

function normalizeChord(profileId, modifier, keyName) {
  const metaState = getMetaState(modifier, getProfile(profileId));
  return normalizeKey(profileId, keyName, {metaState});
}

describe('key names', () => {
  test.each([
    [58, 'titan-2', 'Alt'],
    [58, 'zinwa-q25', 'Sym'],
    [58, 'generic', 'Alt'],
    [11, 'blackberry-keyone', 'Currency'],
    [11, 'fxtec-pro1', '4'],
    [68, 'zinwa-q25', 'Currency'],
    [142, 'blackberry-key2', 'Currency'],
    [119, 'blackberry-key2', 'RightShift'],
    [403, 'titan-2-elite', 'Fn'],
    [94, 'titan-2-elite', 'Sym'],
    [113, 'clicks', 'Sym'],
    [24, 'titan-2', 'Code24'],
  ])('names key code %i on %s %s', (keyCode, profileId, expectedKey) => {
    expect(normalizeKey(profileId, 'Shift', {keyCode}).key).toBe(expectedKey);
  });

  test('names right Alt on an external keyboard Sym', () => {
    const eventFields = {
      keyCode: KEY_CODES.ALT_RIGHT,
      device: EXTERNAL_KEYBOARD,
    };

    expect(normalizeKey('generic', 'Alt', eventFields).key).toBe('Sym');
  });

  test('names Menu Sym once it is assigned', () => {
    const profile = applyOverrides('titan-pocket', {symKey: KEY_CODES.MENU});
    const event = {
      ...createKeyEvent('Shift', profile),
      keyCode: KEY_CODES.MENU,
    };

    expect(normalizeKeyEvent(event, profile).key).toBe('Sym');
  });
});

describe('positions', () => {
  test('gives the Z of a QWERTZ BlackBerry the position and Alt character of Y', () => {
    expect(
      normalizeKey('blackberry-keyone', 'z', {scanCode: 21}),
    ).toMatchObject({key: 'y', character: 'z', altCharacter: ')'});
  });

  test('gives the A of an external AZERTY keyboard the position of Q', () => {
    const eventFields = {scanCode: 16, device: EXTERNAL_KEYBOARD};

    expect(normalizeKey('generic', 'a', eventFields)).toMatchObject({
      key: 'q',
      character: 'a',
    });
  });

  test('ignores a vendor-defined scan code on a built-in keyboard', () => {
    expect(normalizeKey('titan', 'a', {scanCode: 21}).key).toBe('a');
  });
});

describe('characters', () => {
  test("prefers the profile's Alt layer to the system key layout", () => {
    expect(
      normalizeKey('titan-pocket', 'q', {altCharacter: 'ä'}).altCharacter,
    ).toBe('0');
  });

  test("takes the Priv's Alt character from the event", () => {
    expect(
      normalizeKey('blackberry-priv', 'q', {altCharacter: '%'}).altCharacter,
    ).toBe('%');
  });

  test('gives the Titan 2 and the Elite different Alt characters on 16 letters', () => {
    const differingLetters = [...'abcdefghijklmnopqrstuvwxyz'].filter(
      letter =>
        normalizeKey('titan-2', letter).altCharacter !==
        normalizeKey('titan-2-elite', letter).altCharacter,
    );

    expect(differingLetters).toHaveLength(16);
  });

  test.each([0xee01, 0xef01])(
    'drops the private-use code point %i',
    codePoint => {
      const altCharacter = String.fromCodePoint(codePoint);

      expect(
        normalizeKey('titan-2', 'Space', {altCharacter}).altCharacter,
      ).toBe('');
    },
  );

  test("gives $ for the Q25's currency key, which reports a backtick", () => {
    expect(normalizeKey('zinwa-q25', 'Currency').character).toBe('$');
  });

  test('keeps a regional currency sign', () => {
    expect(
      normalizeKey('blackberry-keyone', 'Currency', {baseCharacter: '€'})
        .character,
    ).toBe('€');
  });

  test.each([
    ['zinwa-q25', '0'],
    ['minimal-phone', 'Code666'],
    ['clicks', 'Sym'],
  ])('gives 0 as the Alt character on %s of %s', (profileId, keyName) => {
    expect(normalizeKey(profileId, keyName).altCharacter).toBe('0');
  });

  test('gives = for Fn+P on a Gemini', () => {
    expect(normalizeChord('planet-gemini', 'Fn', 'p')).toMatchObject({
      key: '=',
      character: '=',
    });
  });

  test('gives no character for an Fn chord that only the host can resolve', () => {
    expect(normalizeChord('planet-gemini', 'Fn', 'k')).toMatchObject({
      key: 'Code39',
      character: '',
    });
  });
});

describe('modifier state', () => {
  test('reports Ctrl+C as a host shortcut', () => {
    expect(normalizeChord('generic', 'Ctrl', 'c').hasCtrl).toBe(true);
  });

  test('does not report Ctrl in a bound chord on Clicks', () => {
    expect(normalizeChord('clicks', 'Sym', 'k').hasCtrl).toBe(false);
  });

  test('reports Ctrl in an unbound chord on Clicks', () => {
    expect(normalizeChord('clicks', 'Sym', 'z').hasCtrl).toBe(true);
  });

  test("does not report Alt while the Q25's Sym is held", () => {
    expect(normalizeChord('zinwa-q25', 'Sym', 'q').hasAlt).toBe(false);
  });

  test('marks an auto-repeated key', () => {
    expect(normalizeKey('titan-2', 'w', {repeatCount: 1}).isRepeat).toBe(true);
  });
});
