import {createReadingEstimator} from '../../../../scripts/training/lexicon/wordReadings.js';
import {createDictionary} from '../../../support/trainingFixtures.js';

const estimateReadings = createReadingEstimator(
  {
    chewing: createDictionary({
      他: {ㄊㄚ: 9000, ㄊㄨㄛ: 1},
      都: {ㄉㄡ: 1, ㄉㄨ: 9000},
      會: {ㄏㄨㄟˋ: 9},
      倒: {ㄉㄠˇ: 9, ㄉㄠˋ: 9},
      星: {ㄒㄧㄥ: 9},
      期: {ㄑㄧˊ: 9},
      星期: {'ㄒㄧㄥ ㄑㄧˊ': 9},
      星星: {'ㄒㄧㄥ ㄒㄧㄥ': 9},
      都會: {'ㄉㄨ ㄏㄨㄟˋ': 9},
      他們: {'ㄊㄚ ㄇㄣˊ': 9},
    }),
    terra: createDictionary({
      他: {ㄊㄚ: 100},
      星期: {'ㄒㄧㄥ ㄑㄧ': 100},
      星星: {'ㄒㄧㄥ ㄒㄧㄥ˙': 100},
    }),
  },
  {
    newWords: new Map([['他會', {parts: ['他', '會']}]]),
    wordCounts: new Map([['都會', 100]]),
  },
);

function listReadings(hanzi) {
  return [...estimateReadings(hanzi).keys()];
}

test('makes a reading that no source favours very improbable', () => {
  expect(estimateReadings('他').get('ㄊㄨㄛ')).toBeLessThan(0.001);
});

test('ranks a labelled reading above the dictionary counts', () => {
  expect(listReadings('都')).toEqual(['ㄉㄡ', 'ㄉㄨ']);
});

test('does not split the probability between two tones of one sound', () => {
  expect([...estimateReadings('倒').values()]).toEqual([1, 1]);
});

test('rejects a mainland reading from Terra Pinyin', () => {
  expect(listReadings('星期')).toEqual(['ㄒㄧㄥ ㄑㄧˊ']);
});

test('adds a neutral tone from Terra Pinyin', () => {
  expect(listReadings('星星')).toEqual(['ㄒㄧㄥ ㄒㄧㄥ', 'ㄒㄧㄥ ㄒㄧㄥ˙']);
});

test('adds the usual syllables of a word after its listed reading', () => {
  expect(listReadings('都會')).toEqual(['ㄉㄨ ㄏㄨㄟˋ', 'ㄉㄡ ㄏㄨㄟˋ']);
});

test('ranks the current reading above an outdated one', () => {
  expect(listReadings('他們')).toEqual(['ㄊㄚ ㄇㄣ˙', 'ㄊㄚ ㄇㄣˊ']);
});

test('reads a new word by the probable readings of its parts', () => {
  expect(listReadings('他會')).toEqual(['ㄊㄚ ㄏㄨㄟˋ']);
});
