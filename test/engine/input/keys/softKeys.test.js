import {EDITOR_ACTIONS} from '../../../../dev/fakes/ime/fieldTypes.js';
import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

test.each([
  ['s u c l Space', '你好'],
  ['w w Enter', 'ㄊ'],
  ['s u c l Shift a', '你好A'],
  ['Shift Shift o k Space a Enter', 'OK A\n'],
  ['Shift Space Shift o k x Backspace', 'Ok'],
])('the soft keys "%s" type %j', async (keys, expectedText) => {
  const keyboard = await createTestKeyboard({fieldType: 'multiline'});

  await keyboard.pressSoftKeys(keys);

  expect(keyboard.getHostText()).toBe(expectedText);
});

test('a long press gives the second symbol, and the next tap starts a new one', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.controller.pressSoftKey({
    key: 'w',
    eventTime: 0,
    isLongPress: true,
  });
  await keyboard.pressSoftKeys('w');

  expect(keyboard.getSymbols()).toEqual(['ㄊ', 'ㄉ']);
});

test('a held Backspace that empties the box deletes no committed text', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressSoftKeys('s u c l Space a Backspace');

  await keyboard.controller.pressSoftKey({
    key: 'Backspace',
    eventTime: keyboard.advanceClock(50),
    isRepeat: true,
  });

  expect(keyboard.getHostText()).toBe('你好');
});

test('the four-row layout applies to soft keys on a phone without a digit row', async () => {
  const keyboard = await createTestKeyboard({
    softLayoutId: 'dachen',
    deviceId: 'titan-2',
  });

  await keyboard.pressSoftKeys('1 0 4');

  expect(keyboard.getPhoneticText()).toBe('ㄅㄢˋ [ban]');
});

test('a character of the symbol layer commits candidate 1 and is full-width', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressSoftKeys('s u c l');

  await keyboard.controller.typeCharacter('?', 1000);

  expect(keyboard.getHostText()).toBe('你好？');
});

test("Enter performs the field's action", async () => {
  const keyboard = await createTestKeyboard({fieldType: 'search'});

  await keyboard.pressSoftKeys('Enter');

  expect(keyboard.getEditor().performedActionIds).toEqual([
    EDITOR_ACTIONS.SEARCH,
  ]);
});

test('a tap on Shift and then Enter commits the composition and sends it', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'chat'});

  await keyboard.pressSoftKeys('s u c l Shift Enter');

  expect(keyboard.getSentMessages()).toEqual(['你好']);
});

test('Shift and Enter go to the host when shiftEnterSend is false', async () => {
  const keyboard = await createTestKeyboard({
    fieldType: 'chat',
    shiftEnterSend: false,
  });

  await keyboard.pressSoftKeys('s u c l Shift Enter');

  expect(keyboard.getHostText()).toBe('你好\n');
});
