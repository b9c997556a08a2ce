import {
  INITIAL_TOUCH_SURFACE,
  reduceTouchSurface,
} from '../../../../engine/input/gestures/touchSurface.js';

/** Each step is [action, x, y, eventTime]. */
function collectSwipes(steps, lastKeyTime = null) {
  const swipes = [];
  let state = INITIAL_TOUCH_SURFACE;
  for (const [action, x, y, eventTime] of steps) {
    const result = reduceTouchSurface(
      state,
      {action, x, y, eventTime},
      {sensitivity: 5, lastKeyTime},
    );
    state = result.state;
    swipes.push(result.swipe);
  }
  return swipes.filter(Boolean);
}

function createUpwardSteps(x, endAction = 'up') {
  return [
    ['down', x, 0.9, 1000],
    ['move', x, 0.6, 1060],
    [endAction, x, 0.3, 1120],
  ];
}

test.each([
  [0, 0],
  [0.5, 2],
  [0.79, 3],
  [1, 4],
])('reports an upward swipe at x = %d in slot %i', (x, slotIndex) => {
  expect(collectSwipes(createUpwardSteps(x))).toEqual([
    {direction: 'up', slotIndex},
  ]);
});

test('reports no swipe for a cancelled touch', () => {
  expect(collectSwipes(createUpwardSteps(0.5, 'cancel'))).toEqual([]);
});

test('reports no swipe when a key was pressed during the touch', () => {
  expect(collectSwipes(createUpwardSteps(0.5), 1050)).toEqual([]);
});

test('reports no swipe when the down event was missed', () => {
  expect(collectSwipes(createUpwardSteps(0.5).slice(1))).toEqual([]);
});

test('reports no swipe when the pointer jumps to the other thumb', () => {
  const steps = [
    ['down', 0.2, 0.5, 1000],
    ['move', 0.2, 0.5, 1080],
    ['move', 0.8, 0.5, 1090],
    ['up', 0.8, 0.5, 1150],
  ];

  expect(collectSwipes(steps)).toEqual([]);
});
