import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

const COMMIT_KEYS = 'j i a p Space';

async function createPredictingKeyboard(options) {
  const keyboard = await createTestKeyboard(options);
  await keyboard.pressKeys(COMMIT_KEYS);
  return keyboard;
}

test('shows five predictions after the first commit of a new user', async () => {
  const keyboard = await createPredictingKeyboard();

  expect(keyboard.getView().isPredicting).toBe(true);
  expect(keyboard.getCandidates()).toHaveLength(5);
});

test('predicts first the word that the user typed after it before', async () => {
  const keyboard = await createPredictingKeyboard();

  await keyboard.pressKeys(`x k d d n k d d , ${COMMIT_KEYS}`);

  expect(keyboard.getCandidates()[0]).toBe('垃圾');
});

test('shows no prediction when predictOn is false', async () => {
  const keyboard = await createPredictingKeyboard({predictOn: false});

  expect(keyboard.getCandidates()).toEqual([]);
});

test.each([
  ['Space', '我們 '],
  ['0', '我們0'],
  ['Left 1', '我1們'],
  ['Backspace', '我'],
])(
  '"%s" acts on the host and dismisses the predictions',
  async (keys, expectedText) => {
    const keyboard = await createPredictingKeyboard();

    await keyboard.pressKeys(keys);

    expect(keyboard.getHostText()).toBe(expectedText);
    expect(keyboard.getCandidates()).toEqual([]);
  },
);

test('Enter reaches the host while predictions are shown', async () => {
  const keyboard = await createPredictingKeyboard({fieldType: 'chat'});

  await keyboard.pressKeys('Enter');

  expect(keyboard.getSentMessages()).toEqual(['我們']);
});

test.each([
  ['Sym+Space', 1, false],
  ['Sym+h', 2, false],
  ['Sym+l', 5, false],
  ['Space', 1, true],
  ['Down', 3, true],
])(
  '%s commits prediction %i when predictionKeysOn is %s',
  async (key, slotNumber, predictionKeysOn) => {
    const keyboard = await createPredictingKeyboard({predictionKeysOn});
    const prediction = keyboard.getCandidates()[slotNumber - 1];

    await keyboard.pressKeys(key);

    expect(keyboard.getHostText()).toBe(`我們${prediction}`);
  },
);

test.each(['Sym+Space', 'Sym+h', 'Sym+l'])(
  '%s types nothing when there are no predictions',
  async key => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys(key);

    expect(keyboard.getPhoneticText()).toBe('');
    expect(keyboard.getHostText()).toBe('');
  },
);

test('a tapped prediction is recorded as a bigram', async () => {
  const keyboard = await createPredictingKeyboard();
  const [, next] = keyboard.getCandidates();

  await keyboard.controller.selectCandidate(1);

  expect(keyboard.getBigrams()).toEqual([{prev: '我們', next, count: 1}]);
});
