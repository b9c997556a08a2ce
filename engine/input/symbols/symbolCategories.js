import emojiTable from '../../../assets/data/emoji.json' with {type: 'json'};
import symbolTable from '../../../assets/data/symbols.json' with {type: 'json'};

const catalogueByApiLevel = new Map();

function buildCatalogue(apiLevel) {
  const unsupportedEmoji = new Set(
    Object.entries(emojiTable.addedByApiLevel)
      .filter(([firstApiLevel]) => Number(firstApiLevel) > apiLevel)
      .flatMap(([, items]) => items.split(' ')),
  );
  const isSupported = item => !unsupportedEmoji.has(item);
  const categories = Object.entries({
    ...symbolTable,
    ...emojiTable.categories,
  }).map(([id, items]) => ({id, items: items.split(' ').filter(isSupported)}));
  return {categories, isSupported};
}

/**
 * Returns the symbol panel's tabs as `{id, items}`, without the emoji that
 * `apiLevel` cannot draw. The 'recent' tab is first, and is omitted when empty.
 */
export function getSymbolCategories({apiLevel, recentSymbols}) {
  if (!catalogueByApiLevel.has(apiLevel)) {
    catalogueByApiLevel.set(apiLevel, buildCatalogue(apiLevel));
  }
  const {categories, isSupported} = catalogueByApiLevel.get(apiLevel);
  // A restored backup can hold recent emoji from a newer phone.
  const recentItems = recentSymbols.filter(isSupported);
  return recentItems.length > 0
    ? [{id: 'recent', items: recentItems}, ...categories]
    : categories;
}
