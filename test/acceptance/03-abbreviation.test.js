import {createTestKeyboard} from '../support/createTestKeyboard.js';

test.each([
  ['情況', 'trad'],
  ['情况', 'simp'],
])('offers %s for ㄑㄎ when the script is %s', async (expectedWord, script) => {
  const keyboard = await createTestKeyboard({abbrevOn: true, script});

  await keyboard.pressKeys('f d');

  expect(keyboard.getCandidates()).toContain(expectedWord);
});
