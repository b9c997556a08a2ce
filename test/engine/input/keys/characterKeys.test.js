import {META_FLAGS} from '../../../../engine/input/devices/keyCodes.js';
import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

test.each([
  [', . ? ! : ;', '，。？！：；'],
  ['( ) [ ] { }', '（）「」『』'],
  ['@ # - / %', '@#-/%'],
  ['3 . 1 4', '3.14'],
  ['1 0 : 3 0', '10:30'],
  ['1 0 , Backspace : 3 0', '10:30'],
  ['3 , 4 ?', '3，4？'],
  ['3 s u c l .', '3你好。'],
  ['Shift+o Shift+k', 'OK'],
  ['Shift+Space o k , Space ( a ) ?', 'ok, (a)?'],
])('"%s" types "%s"', async (keys, expectedText) => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(keys);

  expect(keyboard.getHostText()).toBe(expectedText);
});

test('Alt then 0 types a digit after candidate 1 instead of selecting', async () => {
  const keyboard = await createTestKeyboard({deviceId: 'blackberry-keyone'});

  await keyboard.pressKeys('s u c l Alt 0');

  expect(keyboard.getHostText()).toBe('你好0');
});

test('Caps Lock types capitals and leaves digits unshifted', async () => {
  const keyboard = await createTestKeyboard();

  keyboard.dispatchKey('a', 'down', {metaState: META_FLAGS.CAPS_LOCK_ON});
  keyboard.dispatchKey('4', 'down', {metaState: META_FLAGS.CAPS_LOCK_ON});
  await keyboard.waitUntilIdle();

  expect(keyboard.getHostText()).toBe('A4');
});

describe('with the four-row layout', () => {
  const FOUR_ROW = {hardwareLayoutId: 'dachen'};

  test.each([
    ['s u 3 c l 3 Space', '你好'],
    ['j 0 3 0 Space', '晚安'],
    ['c l 3 Shift+, c l 3 Shift+.', '好，好。'],
    ['Alt+1 Alt 0 ?', '10？'],
  ])('"%s" types "%s"', async (keys, expectedText) => {
    const keyboard = await createTestKeyboard(FOUR_ROW);

    await keyboard.pressKeys(keys);

    expect(keyboard.getHostText()).toBe(expectedText);
  });

  test('tone keys work although single-tap mode is on', async () => {
    const keyboard = await createTestKeyboard({...FOUR_ROW, singleTapOn: true});

    await keyboard.pressKeys('s u 3');

    expect(keyboard.getPhoneticText()).toBe('ㄋㄧˇ [ni]');
  });

  test('a phone without a digit row keeps the 26-key layout', async () => {
    const keyboard = await createTestKeyboard({
      ...FOUR_ROW,
      deviceId: 'titan-2',
    });

    await keyboard.pressKeys('w');

    expect(keyboard.getSymbols()).toEqual(['ㄉ']);
  });
});
