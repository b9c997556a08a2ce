import emojiEntries from 'emojibase-data/en/data.json' with {type: 'json'};
import englishLabels from '../../../../assets/locales/en/symbols.json' with {type: 'json'};
import {getSymbolCategories} from '../../../../engine/input/symbols/symbolCategories.js';

function getCategories(apiLevel, recentSymbols = []) {
  return getSymbolCategories({apiLevel, recentSymbols});
}

function getItems(categoryId) {
  return getCategories(24).find(({id}) => id === categoryId).items;
}

test('offers every printable ASCII character that is not a letter or space', () => {
  const expectedCharacters = Array.from({length: 94}, (_, index) =>
    String.fromCharCode(33 + index),
  ).filter(character => !/[a-z]/i.test(character));

  expect([...getItems('ascii')].sort()).toEqual(expectedCharacters);
});

test('offers 😊 first among the common emoji', () => {
  expect(getItems('commonEmoji')[0]).toBe('😊');
});

test.each([
  [24, 3],
  [27, 5],
  [28, 11],
  [30, 13],
  [33, 14],
  [36, 16],
])(
  'offers API level %i no emoji newer than version %d',
  (apiLevel, expectedVersion) => {
    const items = new Set(
      getCategories(apiLevel).flatMap(category => category.items),
    );
    const versions = emojiEntries
      .filter(({emoji}) => items.has(emoji))
      .map(({version}) => version);

    expect(Math.max(...versions)).toBe(expectedVersion);
  },
);

test.each([
  [28, false],
  [29, true],
])(
  "on API level %i, offering Kosovo's flag, which Android added late, is %s",
  (apiLevel, isExpected) => {
    const flags = getCategories(apiLevel).find(({id}) => id === 'flags').items;

    expect(flags.includes('🇽🇰')).toBe(isExpected);
  },
);

test('omits the recent tab while nothing was used', () => {
  expect(getCategories(34)[0].id).toBe('punctuation');
});

test('puts the recent symbols in the first tab', () => {
  expect(getCategories(34, ['→', '😊'])[0]).toEqual({
    id: 'recent',
    items: ['→', '😊'],
  });
});

test('omits a recent emoji that this phone cannot draw', () => {
  expect(getCategories(27, ['🫠', '😊'])[0].items).toEqual(['😊']);
});

test('repeats no item within a tab', () => {
  const categories = getCategories(36).filter(
    ({items}) => new Set(items).size < items.length,
  );

  expect(categories).toEqual([]);
});

test('has a label for every tab', () => {
  const categoryIds = getCategories(36, ['→']).map(({id}) => id);

  expect(Object.keys(englishLabels)).toEqual(categoryIds);
});
