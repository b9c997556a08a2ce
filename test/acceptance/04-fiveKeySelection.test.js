import {createTestKeyboard} from '../support/createTestKeyboard.js';

test.each([
  ['Space', 1],
  ['0', 1],
  ['Up', 2],
  ['Down', 3],
  ['Left', 4],
  ['Right', 5],
])(
  '%s commits candidate %i of five and clears the box',
  async (key, slotNumber) => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys('t j');
    const candidates = keyboard.getCandidates();

    await keyboard.pressKeys(key);

    expect(candidates).toHaveLength(5);
    expect(keyboard.getHostText()).toBe(candidates[slotNumber - 1]);
    expect(keyboard.getPhoneticText()).toBe('');
  },
);

test('0 commits candidate 1 of the composition that follows an arrow selection', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('t j Down f d');
  const expectedText = keyboard.getHostText() + keyboard.getCandidates()[0];

  await keyboard.pressKeys('0');

  expect(keyboard.getHostText()).toBe(expectedText);
});
