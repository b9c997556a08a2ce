import * as fc from 'fast-check';
import {classifySwipe} from '../../../engine/input/gestures/classifySwipe.js';
import {
  INITIAL_TOUCH_STATE,
  LONG_PRESS_MS,
  reduceTouch,
} from '../../../keyboard/touch/touchTracker.js';

const KEY_WIDTH = 40;
const TARGETS = [
  {id: 'a'},
  {id: 'b'},
  {id: 'dual', longPressAction: {}},
  {id: 'delete', isRepeatable: true},
];
const X = {a: 20, b: 60, dual: 100, delete: 140};

const CONTEXT = {
  findTarget: (surface, {x}) => TARGETS[Math.floor(x / KEY_WIDTH)] ?? null,
  classifySwipe: (surface, movement) => classifySwipe(movement, 5),
};

/** Each event is `[type, time, x, overrides]`. Returns the final state, and the effects other than contacts. */
function trackEvents(events) {
  let state = INITIAL_TOUCH_STATE;
  const effects = events.flatMap(([type, time, x, overrides]) => {
    const result = reduceTouch(
      state,
      {type, time, x, y: 0, surface: 'keys', pointerId: 0, ...overrides},
      CONTEXT,
    );
    state = result.state;
    return result.effects.filter(effect => effect.type !== 'contact');
  });
  const output = effects.map(
    ({type, target, direction}) => `${type} ${target?.id ?? direction}`,
  );
  return {state, effects, output};
}

const SECOND_POINTER = {pointerId: 1};

test('reports a tap with the time that the finger landed', () => {
  const {effects} = trackEvents([
    ['down', 10, X.a],
    ['up', 90, X.a],
  ]);

  expect(effects).toEqual([{type: 'tap', target: TARGETS[0], time: 10}]);
});

test('types in landing order when the second thumb lifts first', () => {
  const {output} = trackEvents([
    ['down', 0, X.a],
    ['down', 20, X.b, SECOND_POINTER],
    ['up', 50, X.b, SECOND_POINTER],
    ['up', 70, X.a],
  ]);

  expect(output).toEqual(['tap a', 'tap b']);
});

test('types every key once and in order however the touches overlap', () => {
  const pressArbitrary = fc.record({
    id: fc.constantFrom(...Object.keys(X)),
    durationMs: fc.integer({min: 1, max: 300}),
  });

  fc.assert(
    fc.property(fc.array(pressArbitrary), presses => {
      const events = presses
        .flatMap(({id, durationMs}, pointerId) => [
          ['down', pointerId * 40, X[id], {pointerId}],
          ['up', pointerId * 40 + durationMs, X[id], {pointerId}],
        ])
        .sort((first, second) => first[1] - second[1]);

      expect(trackEvents(events).output).toEqual(
        presses.map(({id}) => `tap ${id}`),
      );
    }),
    {seed: 1},
  );
});

test('distinguishes pointers that have the same id on two surfaces', () => {
  const {output} = trackEvents([
    ['down', 0, X.a],
    ['down', 20, X.b, {surface: 'bar'}],
    ['up', 50, X.a],
  ]);

  expect(output).toEqual(['tap a']);
});

test('types the landing key when a quick tap skids onto its neighbour', () => {
  const {output} = trackEvents([
    ['down', 0, 30],
    ['move', 40, 55],
    ['up', 60, 55],
  ]);

  expect(output).toEqual(['tap a']);
});

test('types the last key when the finger slides there slowly', () => {
  const {output} = trackEvents([
    ['down', 0, 30],
    ['move', 250, 55],
    ['up', 300, 55],
  ]);

  expect(output).toEqual(['tap b']);
});

test('reports a long press instead of the tap', () => {
  const {output} = trackEvents([
    ['down', 0, X.dual],
    ['hold', LONG_PRESS_MS],
    ['up', 600, X.dual],
  ]);

  expect(output).toEqual(['longPress dual']);
});

test('taps a held key that has no long press', () => {
  const {output} = trackEvents([
    ['down', 0, X.a],
    ['hold', LONG_PRESS_MS],
    ['up', 600, X.a],
  ]);

  expect(output).toEqual(['tap a']);
});

test('keeps the hold time while the thumb rolls on one spot', () => {
  const {state} = trackEvents([
    ['down', 0, X.dual],
    ['move', 200, X.dual + 8],
  ]);

  expect(state.touch.holdTime).toBe(LONG_PRESS_MS);
});

test('reports no long press during a slow swipe', () => {
  const {output} = trackEvents([
    ['down', 0, X.dual],
    ['move', 100, X.dual - 15],
    ['hold', LONG_PRESS_MS],
    ['up', 600, X.a],
  ]);

  expect(output).toEqual(['swipe left']);
});

test('repeats a held repeatable key and adds nothing on release', () => {
  const {output} = trackEvents([
    ['down', 0, X.delete],
    ['hold', 400],
    ['hold', 450],
    ['up', 470, X.delete],
  ]);

  expect(output).toEqual(['tap delete', 'repeat delete']);
});

test('treats a long skid just after another key as a tap', () => {
  const {output} = trackEvents([
    ['down', 0, X.a],
    ['up', 50, X.a],
    ['down', 120, X.b],
    ['up', 180, X.delete],
  ]);

  expect(output).toEqual(['tap a', 'tap b']);
});

test('accepts two swipes in quick succession', () => {
  const {output} = trackEvents([
    ['down', 0, X.a],
    ['up', 80, X.delete],
    ['down', 150, X.a],
    ['up', 230, X.delete],
  ]);

  expect(output).toEqual(['swipe right', 'swipe right']);
});

test('types nothing when the system cancels the touch', () => {
  const {output} = trackEvents([
    ['down', 0, X.a],
    ['cancel', 30, X.a],
    ['up', 60, X.a],
  ]);

  expect(output).toEqual([]);
});
