import {buildVocabulary} from '../../../../scripts/training/lexicon/buildVocabulary.js';
import {TRAINING_SETTINGS} from '../../../../scripts/training/settings.js';
import {
  createDictionary,
  createSource,
} from '../../../support/trainingFixtures.js';

const chewing = createDictionary({
  手: {ㄕㄡˇ: 1},
  搖: {ㄧㄠˊ: 1},
  飲: {ㄧㄣˇ: 1},
  好: {ㄏㄠˇ: 1},
});

function findNewWords(source, essayWords = []) {
  const essay = new Map(essayWords.map(word => [word, 1]));
  const {newWords} = buildVocabulary(
    [source, createSource('好\n'.repeat(5000))],
    {chewing, terra: createDictionary(), essay},
    TRAINING_SETTINGS.newWordCriteria,
  );
  return [...newWords.keys()];
}

test('adds a frequent run of characters, and not its fragments', () => {
  expect(findNewWords(createSource('手搖飲\n'.repeat(30)))).toEqual(['手搖飲']);
});

test('rejects a run that occurs five times', () => {
  expect(findNewWords(createSource('手搖飲\n'.repeat(5)))).toEqual([]);
});

test('adds a run that occurs five times when a dictionary lists it', () => {
  expect(findNewWords(createSource('手搖飲\n'.repeat(5)), ['手搖飲'])).toEqual([
    '手搖飲',
  ]);
});

test('rejects a listed word that only forum text attests', () => {
  const source = createSource('手搖飲\n'.repeat(30), {isForum: true});

  expect(findNewWords(source, ['手搖飲'])).toEqual([]);
});

test('rejects a run that a frequent word forms by chance', () => {
  expect(findNewWords(createSource('好手\n'.repeat(30)))).toEqual([]);
});
