import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

const SYM_CHORDS = 'Sym+Space Sym+h Sym+j Sym+k Sym+l';

describe.each([
  ['blackberry-keyone', '0 Sym RightShift Shift Currency'],
  ['blackberry-key2', 'Space Sym RightShift Shift Currency'],
  ['zinwa-q25', '0 Sym RightShift Shift Currency'],
  ['titan-2-elite', 'Space Fn RightShift Shift Sym'],
  ['titan-2', 'Space Sym Shift Sym+k Sym+l'],
  ['clicks', 'Space Sym Shift Sym+k Sym+l'],
  ['titan-pocket', '0 Up Down Left Right'],
  ['generic', SYM_CHORDS],
  ['zinwa-q25', SYM_CHORDS],
])('on %s', (deviceId, keys) => {
  test.each(keys.split(' ').map((key, index) => [key, index + 1]))(
    '%s commits candidate %i',
    async (key, slotNumber) => {
      const keyboard = await createTestKeyboard({deviceId});
      await keyboard.pressKeys('t j');
      const expectedText = keyboard.getCandidates()[slotNumber - 1];

      await keyboard.pressKeys(key);

      expect(keyboard.getHostText()).toBe(expectedText);
    },
  );
});

test('Space commits the first candidate of the visible page', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('t j PageDown');
  const [expectedText] = keyboard.getCandidates();

  await keyboard.pressKeys('Space');

  expect(keyboard.getHostText()).toBe(expectedText);
});

test('Page Up stops at the first page', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('t j PageDown PageUp PageUp');

  expect(keyboard.getView().pageIndex).toBe(0);
});

test('Page Down stops at the last page', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('s u p');
  const {pageCount} = keyboard.getView();

  await keyboard.pressKeys('PageDown '.repeat(pageCount + 1));

  expect(keyboard.getView().pageIndex).toBe(pageCount - 1);
  expect(keyboard.getCandidates()).not.toEqual([]);
});

test('a new symbol returns to the first page', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('t PageDown j');

  expect(keyboard.getView().pageIndex).toBe(0);
});

test('a swipe that a Titan 2 reports as its own Right arrow turns the page', async () => {
  const keyboard = await createTestKeyboard({deviceId: 'titan-2'});
  await keyboard.pressKeys('t j');

  keyboard.dispatchKey('Right', 'down', {
    device: {name: 'TitanKey', vendorId: 9523, isExternal: false},
  });
  await keyboard.waitUntilIdle();

  expect(keyboard.getView().pageIndex).toBe(1);
});

test('selection keys leave an impossible sequence in the box', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('d d q Space 0 Up');

  expect(keyboard.getView()).toMatchObject({
    symbols: ['ˋ', 'ㄅ'],
    errorCode: 'invalidReading',
    candidates: [],
  });
  expect(keyboard.getHostText()).toBe('');
});
