import {createKeyEvent, hasKey} from '../../../../dev/fakes/createKeyEvent.js';
import {normalizeKeyEvent} from '../../../../engine/input/devices/normalizeKey.js';
import {DEVICE_PROFILES} from '../../../../engine/input/devices/profiles.js';
import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

const DIGITS = '1234567890';

/** Returns the key whose keycap has `digit` on its Alt layer. */
function findAltKey(profile, digit) {
  return profile.keyRows
    .flat()
    .map(({key}) => normalizeKeyEvent(createKeyEvent(key, profile), profile))
    .find(({altCharacter}) => altCharacter === digit).key;
}

describe.each(DEVICE_PROFILES)('$id', profile => {
  let keyboard;

  beforeEach(async () => {
    keyboard = await createTestKeyboard({deviceId: profile.id});
  });

  afterEach(() => keyboard.closeDatabase());

  test('commits each of the five candidates with its selection key', async () => {
    let expectedText = '';

    for (const [slotIndex, [binding]] of profile.selectionBindings.entries()) {
      await keyboard.pressKeys('t j');
      expectedText += keyboard.getCandidates()[slotIndex];
      await keyboard.pressKeys(binding);
    }

    expect(keyboard.getHostText()).toBe(expectedText);
  });

  test('turns the page forward and back', async () => {
    await keyboard.pressKeys('t j Sym+d Sym+d Sym+a');

    expect(keyboard.getView().pageIndex).toBe(1);
  });

  test('types every digit', async () => {
    for (const digit of DIGITS) {
      await keyboard.pressKeys(
        hasKey(profile, digit) ? digit : `Alt ${findAltKey(profile, digit)}`,
      );
    }

    expect(keyboard.getHostText()).toBe(DIGITS);
  });

  test('enters every digit in the calculator without Alt', async () => {
    await keyboard.pressKeys('Sym+e');
    for (const digit of DIGITS) {
      await keyboard.pressKeys(
        hasKey(profile, digit) ? digit : findAltKey(profile, digit),
      );
    }

    expect(keyboard.getCandidates()[0]).toBe(DIGITS);
  });

  test('opens the symbols with a tap on Sym', async () => {
    await keyboard.pressKeys('Sym');

    expect(keyboard.getView().panel.type).toBe('symbols');
  });
});
