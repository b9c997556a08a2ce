import {toSimplified} from '../../engine/conversion/script.js';
import {createTestKeyboard} from '../support/createTestKeyboard.js';

test('shows the same candidates in Simplified after Sym+Del', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('f d');
  const traditionalCandidates = keyboard.getCandidates();

  await keyboard.pressKeys('Sym+Backspace');

  expect(keyboard.getCandidates()).toContain('情况');
  expect(keyboard.getCandidates()).toEqual(
    traditionalCandidates.map(text => toSimplified(text)),
  );
});
