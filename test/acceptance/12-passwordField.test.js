import {createTestKeyboard} from '../support/createTestKeyboard.js';

test('shows no prediction in a password field', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'password'});

  await keyboard.pressKeys('s u Space');

  expect(keyboard.getHostText()).toBe('su ');
  expect(keyboard.getCandidates()).toEqual([]);
});

test('changes no UserWord or Bigram row from a password field', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('s u Space c l Space');
  keyboard.focusField({fieldType: 'password'});

  await keyboard.pressKeys('s u Space Shift+Space s u Space c l Space');

  expect(keyboard.getUserWords()).toEqual([
    {hanzi: '你', freq: 1},
    {hanzi: '好', freq: 1},
  ]);
  expect(keyboard.getBigrams()).toEqual([{prev: '你', next: '好', count: 1}]);
});
