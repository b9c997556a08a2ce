import {createTestKeyboard} from '../support/createTestKeyboard.js';

test('shows candidates although the host has reported no cursor position', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('t j');

  expect(keyboard.getCandidates()).toHaveLength(5);
});

test('tells the view when a keyboard is attached, and keeps the composition', async () => {
  const keyboard = await createTestKeyboard();
  keyboard.simulator.store.setState({hasHardwareKeyboard: false});
  await keyboard.pressSoftKeys('t j');

  keyboard.simulator.store.setState({hasHardwareKeyboard: true});
  await keyboard.waitUntilIdle();

  expect(keyboard.getView()).toMatchObject({
    hasHardwareKeyboard: true,
    symbols: ['ㄓ', 'ㄨ'],
  });
});

test('accepts soft keys while a barcode scanner counts as a hardware keyboard', async () => {
  const keyboard = await createTestKeyboard({softKeyboardForce: true});

  await keyboard.pressSoftKeys('s u c l Space');

  expect(keyboard.getHostText()).toBe('你好');
});

test('opens symbols and emoji with one key on a Q25', async () => {
  const keyboard = await createTestKeyboard({deviceId: 'zinwa-q25'});

  await keyboard.pressKeys('Sym');

  expect(keyboard.getView().panel.tabIds).toEqual(
    expect.arrayContaining(['punctuation', 'commonEmoji']),
  );
});

test.each([
  ['up', 'Shift'],
  ['down', 'Space'],
  ['left', 'Sym+d'],
  ['right', 'Sym+a'],
])(
  'gives the same result for a swipe %s and for %s on a Titan 2',
  async (direction, key) => {
    const swiped = await createTestKeyboard({deviceId: 'titan-2'});
    const typed = await createTestKeyboard({deviceId: 'titan-2'});
    await swiped.pressKeys('t j Sym+d');

    await swiped.controller.applySwipe({direction, slotIndex: 2});
    await typed.pressKeys(`t j Sym+d ${key}`);

    expect(swiped.getView().pageIndex).not.toBe(1);
    expect(swiped.getHostText()).toBe(typed.getHostText());
    expect(swiped.getCandidates()).toEqual(typed.getCandidates());
  },
);
