import {createTestKeyboard} from '../support/createTestKeyboard.js';

test('offers 40 as candidate 1 for =12*3+4', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('= 1 2 * 3 + 4');

  expect(keyboard.getCandidates()).toEqual(['40', '12 * 3 + 4 = 40']);
});

test('shows the error and no candidate for =5/0', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('= 5 / 0');

  expect(keyboard.getView()).toMatchObject({
    errorCode: 'calculation',
    candidates: [],
  });
});

test.each(['Space', 'Up', 'Enter', ',', 'Shift+Enter', 'Shift+Space'])(
  'commits nothing for =5/0 followed by %s',
  async key => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys(`= 5 / 0 ${key}`);

    expect(keyboard.getHostText()).toBe('');
    expect(keyboard.getPhoneticText()).toBe('= 5 / 0');
  },
);
