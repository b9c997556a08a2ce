import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

/** Moves a finger over a touch-sensitive keyboard, `delayMs` after the last key. */
async function swipeSurface(keyboard, start, end, delayMs = 500) {
  const {simulator, advanceClock} = keyboard;
  simulator.dispatchMotion({
    ...start,
    action: 'down',
    eventTime: advanceClock(delayMs),
  });
  simulator.dispatchMotion({
    ...end,
    action: 'move',
    eventTime: advanceClock(100),
  });
  simulator.dispatchMotion({...end, action: 'up', eventTime: advanceClock(10)});
  await keyboard.waitUntilIdle();
}

function swipeUpFourthColumn(keyboard, delayMs) {
  return swipeSurface(keyboard, {x: 0.7, y: 0.9}, {x: 0.7, y: 0.2}, delayMs);
}

async function createComposingKeyboard(settings) {
  const keyboard = await createTestKeyboard({
    deviceId: 'blackberry-key2',
    ...settings,
  });
  await keyboard.pressKeys('t j');
  return keyboard;
}

test('a swipe up on the keys commits the candidate of that column', async () => {
  const keyboard = await createComposingKeyboard();
  const expectedText = keyboard.getCandidates()[3];

  await swipeUpFourthColumn(keyboard);

  expect(keyboard.getHostText()).toBe(expectedText);
});

test('a swipe left on the keys shows the next page', async () => {
  const keyboard = await createComposingKeyboard();

  await swipeSurface(keyboard, {x: 0.8, y: 0.5}, {x: 0.3, y: 0.5});

  expect(keyboard.getView().pageIndex).toBe(1);
});

test('a movement right after a key press commits nothing', async () => {
  const keyboard = await createComposingKeyboard();

  await swipeUpFourthColumn(keyboard, 30);

  expect(keyboard.getHostText()).toBe('');
});

test.each([{gestureOn: false}, {gestureArea: 'bar'}])(
  'a swipe on the keys commits nothing with %j',
  async settings => {
    const keyboard = await createComposingKeyboard(settings);

    await swipeUpFourthColumn(keyboard);

    expect(keyboard.getHostText()).toBe('');
  },
);

test('a swipe down commits prediction 1', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('j i a p Space');
  const [prediction] = keyboard.getCandidates();

  await keyboard.controller.applySwipe({direction: 'down', slotIndex: 3});

  expect(keyboard.getHostText()).toBe(`我們${prediction}`);
});

test('a swipe left in the symbols panel shows the next tab', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('Sym');

  await keyboard.controller.applySwipe({direction: 'left', slotIndex: 0});

  expect(keyboard.getView().panel.tabIndex).toBe(1);
});
