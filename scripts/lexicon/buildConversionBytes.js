// Packs the lexicon's search index and the language model into conversion.bin.

import {openLanguageModel} from '../../engine/conversion/languageModel/languageModel.js';
import {packSections} from '../../engine/conversion/languageModel/sections.js';
import {
  CONVERSION_DATA_FORMAT,
  READING_COST_STEP,
} from '../../engine/conversion/lexicon/format.js';
import {
  encodeReading,
  getFirstSymbol,
  getRhymeKey,
} from '../../engine/conversion/lexicon/syllableCode.js';

const MAX_BYTE = 255;

function createTrieNode(symbol) {
  return {symbol, children: new Map(), entries: []};
}

/** Returns the nodes of the first-symbol trie in breadth-first order. */
function buildTrie(entries) {
  const root = createTrieNode(0);
  for (const entry of entries) {
    let node = root;
    for (const symbol of entry.syllables.map(getFirstSymbol)) {
      if (!node.children.has(symbol)) {
        node.children.set(symbol, createTrieNode(symbol));
      }
      node = node.children.get(symbol);
    }
    node.entries.push(entry);
  }
  const nodes = [root];
  for (const node of nodes) {
    node.entries.sort((first, second) => first.cost - second.cost);
    const children = [...node.children.values()];
    nodes.push(
      ...children.sort((first, second) => first.symbol - second.symbol),
    );
  }
  return nodes;
}

/** [2, 3] from 1 gives [1, 3, 6]. */
function getPrefixSums(counts, initialSum) {
  const sums = [initialSum];
  counts.forEach((count, index) => sums.push(sums[index] + count));
  return sums;
}

/** Breadth-first order keeps the entries of each syllable count together. */
function getSyllableBases(entries) {
  const bases = [];
  let offset = 0;
  entries.forEach(({syllables: {length}}, entryIndex) => {
    bases[length] = offset - entryIndex * length;
    offset += length;
  });
  return bases;
}

function getMainEntries(entries) {
  const mainEntries = new Map();
  entries.forEach(({wordId, cost}, entryIndex) => {
    const mainEntry = entries[mainEntries.get(wordId)];
    if (!mainEntry || cost < mainEntry.cost) {
      mainEntries.set(wordId, entryIndex);
    }
  });
  return Array.from({length: mainEntries.size}, (_, id) => mainEntries.get(id));
}

/** `entries` come from `parseLexicon`. */
export function buildConversionBytes({entries, languageModelBytes}) {
  const model = openLanguageModel(new Uint8Array(languageModelBytes));
  const words = [...new Set(entries.map(entry => entry.hanzi))];
  if (words.length !== model.wordCount) {
    throw new Error(
      `The lexicon has ${words.length} words, but the language model has ${model.wordCount}`,
    );
  }
  const nodes = buildTrie(
    entries.map(({hanzi, zhuyin, wordId, freq, readingCost}) => ({
      wordId,
      freq,
      readingCost,
      syllables: encodeReading({hanzi, zhuyin}),
      cost: model.getUnigramCost(wordId) + readingCost,
    })),
  );
  const trieEntries = nodes.flatMap(node => node.entries);
  const text = words.join('');
  return packSections(
    {
      nodeSymbols: nodes.map(node => node.symbol),
      childStarts: getPrefixSums(
        nodes.map(node => node.children.size),
        1,
      ),
      entryStarts: getPrefixSums(
        nodes.map(node => node.entries.length),
        0,
      ),
      rhymeKeys: trieEntries.map(entry => getRhymeKey(entry.syllables)),
      wordIds: trieEntries.map(entry => entry.wordId),
      frequencies: trieEntries.map(entry => entry.freq),
      readingCosts: trieEntries.map(entry =>
        Math.min(Math.round(entry.readingCost / READING_COST_STEP), MAX_BYTE),
      ),
      syllables: trieEntries.flatMap(entry => entry.syllables),
      syllableBases: getSyllableBases(trieEntries),
      mainEntries: getMainEntries(trieEntries),
      textStarts: getPrefixSums(
        words.map(word => word.length),
        0,
      ),
      text: text.split('').map(codeUnit => codeUnit.charCodeAt(0)),
      languageModel: languageModelBytes,
    },
    CONVERSION_DATA_FORMAT,
  );
}
