import {KEY_CODES} from '../../../engine/input/devices/keyCodes.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';

/** Moves the cursor as a tap in the field does: without the input method. */
async function moveCursorToStart(keyboard) {
  keyboard
    .getEditor()
    .sendKeyEvent({keyCode: KEY_CODES.MOVE_HOME, action: 'down', metaState: 0});
  keyboard.simulator.reportSelection();
  await keyboard.waitUntilIdle();
}

test.each([
  ['a commit', 'j i a p Space'],
  ['two commits in one reply', 's u , j i a p Space'],
  ['an edit that the host never reported', 'Backspace wait:2000 j i a p Space'],
])(
  "the user's cursor move clears the predictions after %s",
  async (description, keys) => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys(keys);

    await moveCursorToStart(keyboard);

    expect(keyboard.getCandidates()).toEqual([]);
  },
);

test("the user's cursor move keeps the composition", async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('1 t j');

  await moveCursorToStart(keyboard);

  expect(keyboard.getSymbols()).toEqual(['ㄓ', 'ㄨ']);
});

test('a colon stays narrow after digits that were typed during a send', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'chat'});
  await keyboard.pressKeys('s u c l Space');
  await keyboard.sendKeyEvents('Shift:down Enter:down Shift:up 1:down 0:down');

  await keyboard.pressKeys(':');

  expect(keyboard.getHostText()).toBe('10:');
});
