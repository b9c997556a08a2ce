import {createTestKeyboard} from '../support/createTestKeyboard.js';

test('shows ㄓㄨ [zhu] when ㄓㄨ is typed', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('t j');

  expect(keyboard.getPhoneticText()).toBe('ㄓㄨ [zhu]');
});
