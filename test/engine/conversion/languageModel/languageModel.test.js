import {
  FOREIGN_WORD_ID,
  STATE_LENGTH,
} from '../../../../engine/conversion/languageModel/languageModel.js';
import {
  createSource,
  trainTinyModel,
} from '../../../support/trainingFixtures.js';

const {model, findWordId, createState, getCost, predictWords} = trainTinyModel([
  createSource('我在家，我在家，你在臺南，明天再來，來我家，3 家。'.repeat(20)),
  createSource('你笨！'.repeat(400), {isForum: true}),
]);

test('prefers 在 to its homophone 再 after 我', () => {
  expect(getCost(['我'], '在')).toBeLessThan(getCost(['我'], '再'));
});

test('prefers the rarer 再 to 在 after 明天', () => {
  expect(getCost(['明天'], '再')).toBeLessThan(getCost(['明天'], '在'));
});

test('uses the word before the last one', () => {
  expect(getCost(['我', '在'], '家')).toBeLessThan(getCost(['你', '在'], '家'));
});

test('prefers a measure word after digits to one that starts a clause', () => {
  const state = createState([]);
  model.appendWord(state, 0, FOREIGN_WORD_ID, state, 0);

  const cost = model.appendWord(state, 0, findWordId('家'), state, 0);

  expect(cost).toBeLessThan(getCost([], '家'));
});

test('estimates a lower cost for the word that fits the context', () => {
  const state = createState(['明天']);

  expect(model.estimateCost(state, 0, findWordId('再'))).toBeLessThan(
    model.estimateCost(state, 0, findWordId('在')),
  );
});

test('gives a lower unigram cost to the more frequent word', () => {
  expect(model.getUnigramCost(findWordId('在'))).toBeLessThan(
    model.getUnigramCost(findWordId('再')),
  );
});

test('charges less to end a complete clause than a fragment', () => {
  expect(model.getEndCost(createState(['我', '在', '家']), 0)).toBeLessThan(
    model.getEndCost(createState(['我', '在']), 0),
  );
});

test('charges more for the variant spelling 臺南 than for 台南', () => {
  expect(getCost(['在'], '臺南')).toBeGreaterThan(getCost(['在'], '台南'));
});

test.each([
  ['the corpus', '鯨魚'],
  ['the lexicon', '柚子'],
])('charges more for a word outside %s than for a seen word', (_, hanzi) => {
  expect(getCost(['在'], hanzi)).toBeGreaterThan(getCost(['在'], '家'));
});

test('scores from a state at an offset as from one updated in place', () => {
  const states = new Int32Array(2 * STATE_LENGTH).fill(7);
  model.appendWord(
    createState(['我']),
    0,
    findWordId('在'),
    states,
    STATE_LENGTH,
  );

  const cost = model.appendWord(
    states,
    STATE_LENGTH,
    findWordId('家'),
    states,
    0,
  );

  expect(cost).toBe(getCost(['我', '在'], '家'));
});

test('ranks predictions by more than the last word', () => {
  expect(predictWords(['你', '在'])).toEqual(['台南', '家']);
});

test('predicts the rest of a longer word', () => {
  expect(predictWords(['我'])).toEqual(['在', '家']);
});

test('does not predict a word that follows almost only in forum text', () => {
  const forumModel = trainTinyModel([
    createSource('你笨，你笨。'),
    createSource('你笨！', {weight: 500, isForum: true}),
  ]);

  expect(forumModel.predictWords(['你'])).toEqual([]);
});

test('does not predict a word that follows only in forum text', () => {
  expect(predictWords(['你'])).toEqual(['在']);
});
