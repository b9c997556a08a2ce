import {assert, integer, property, record} from 'fast-check';
import {classifySwipe} from '../../../../engine/input/gestures/classifySwipe.js';

function classifyMovement(fields, sensitivity = 5) {
  return classifySwipe(
    {
      deltaX: 0,
      deltaY: 0,
      durationMs: 120,
      msSinceLastKey: Infinity,
      ...fields,
    },
    sensitivity,
  );
}

test.each([
  [{deltaY: -60}, 'up'],
  [{deltaY: 60}, 'down'],
  [{deltaX: -60, deltaY: 20}, 'left'],
  [{deltaX: 60}, 'right'],
])('classifies %j as %s', (fields, expectedDirection) => {
  expect(classifyMovement(fields)).toBe(expectedDirection);
});

test('accepts a 30 dp movement at sensitivity 10 but not at 5', () => {
  expect(
    [10, 5].map(sensitivity => classifyMovement({deltaY: -30}, sensitivity)),
  ).toEqual(['up', null]);
});

test.each([
  ['a diagonal movement', {deltaX: 70, deltaY: 60}],
  ['a slide just after a key press', {deltaX: 90, msSinceLastKey: 120}],
  ['a slide during which a key was pressed', {deltaX: 90, msSinceLastKey: -40}],
  ['two thumbs reported as one pointer', {deltaX: 200, durationMs: 10}],
  ['a resting finger that drifts', {deltaX: 90, durationMs: 2000}],
])('rejects %s', (description, fields) => {
  expect(classifyMovement(fields)).toBeNull();
});

test('never classifies a tap as a swipe at any sensitivity', () => {
  const delta = integer({min: -16, max: 16});
  const tap = record({
    deltaX: delta,
    deltaY: delta,
    durationMs: integer({min: 0, max: 2000}),
  });

  assert(
    property(tap, integer({min: 1, max: 10}), (fields, sensitivity) => {
      expect(classifyMovement(fields, sensitivity)).toBeNull();
    }),
    {seed: 1},
  );
});
