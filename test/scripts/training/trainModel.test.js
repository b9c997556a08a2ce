import {
  createSource,
  trainTinyFiles,
  trainTinyModel,
} from '../../support/trainingFixtures.js';

test('gives identical files for the same corpus', () => {
  const sources = [createSource('我在家，明天再來。'.repeat(5))];

  expect(trainTinyFiles(sources)).toEqual(trainTinyFiles(sources));
});

test('gives freq 5, the rounded logarithm, to a word that occurs 150 times', () => {
  expect(
    trainTinyModel([createSource('明天。'.repeat(150))]).getFreq('明天'),
  ).toBe(5);
});

test('multiplies counts by the weight of their source', () => {
  const source = createSource('明天。'.repeat(15), {weight: 10});

  expect(trainTinyModel([source]).getFreq('明天')).toBe(5);
});

test('gives a low freq to a word that only the forum uses', () => {
  const {getFreq} = trainTinyModel([
    createSource('明天。'.repeat(10)),
    createSource('笨。'.repeat(100), {weight: 100, isForum: true}),
  ]);

  expect(getFreq('笨')).toBeLessThan(getFreq('明天'));
});

test('keeps a dictionary word that the corpus lacks', () => {
  expect(trainTinyModel([createSource('明天。')]).getFreq('鯨魚')).toBe(0);
});
