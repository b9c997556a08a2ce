import {
  commitText,
  trackSelection,
} from '../../../../engine/input/commands/host.js';
import {INITIAL_INPUT_STATE} from '../../../../engine/input/inputState.js';

const PREDICTIONS = [{text: '的'}];

/** Four characters were committed from offset 10, and the host has reported none yet. */
function createStateAfterCommit() {
  const {state} = trackSelection(INITIAL_INPUT_STATE, {start: 10, end: 10});
  return {...commitText(state, '我們明天').state, predictions: PREDICTIONS};
}

test.each([12, 14])(
  'keeps the predictions when the host reports our own offset %i',
  offset => {
    const {state} = trackSelection(createStateAfterCommit(), {
      start: offset,
      end: offset,
    });

    expect(state.predictions).toBe(PREDICTIONS);
  },
);

test.each([
  [3, 3],
  [15, 15],
  [12, 14],
])('clears the predictions when the user selects %i to %i', (start, end) => {
  const {state} = trackSelection(createStateAfterCommit(), {start, end});

  expect(state.predictions).toEqual([]);
});

test('keeps the composition when the cursor moves', () => {
  const composition = {keyRuns: []};

  const {state} = trackSelection(
    {...createStateAfterCommit(), composition},
    {start: 0, end: 0},
  );

  expect(state.composition).toBe(composition);
});
