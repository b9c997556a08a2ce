// The words that cover a prefix of the input, most useful first.

import {isToneMark} from '../../zhuyin/symbols.js';

/** For a word that ends inside a word of the best path, or inside a syllable. */
const INSIDE_WORD_COST = 200;
const INSIDE_SYLLABLE_COST = 700;
/** No word has more syllables. */
const MAX_WORD_LENGTH = 11;

/**
 * Returns `{words, costOffset}` for each column that a word can reach from the
 * origin. The offset makes the costs of words of different lengths comparable.
 * `bestArcs` are the syllables of the best path.
 */
export function listPrefixGroups(lattice, bestArcs) {
  const {columns, origin, end, bestPath, findLeadingWords} = lattice;
  const groups = [];
  const columnLimit = bestArcs[MAX_WORD_LENGTH]?.end ?? end;
  for (let index = origin + 1; index < columnLimit; index++) {
    const words = findLeadingWords(columns[index].spans);
    if (words.length === 0) {
      continue;
    }
    const syllableEnd = bestArcs.find(arc => arc.end >= index)?.end ?? index;
    const [best] = columns[syllableEnd].beam;
    const costOffset = best ? columns[origin].beam[0].cost - best.cost : 0;
    if (bestPath.some(match => match.span.arc.end === index)) {
      groups.push({words, costOffset});
    } else if (syllableEnd === index) {
      groups.push({words, costOffset: costOffset + INSIDE_WORD_COST});
    } else if (!columns[index + 1].press.keySymbols.some(isToneMark)) {
      groups.push({words, costOffset: costOffset + INSIDE_SYLLABLE_COST});
    }
  }
  return groups;
}

/** A lazy k-way merge that yields the match of every word of `groups`. */
export function* mergePrefixGroups(groups) {
  let cursors = groups.map(group => ({...group, index: 0}));
  const getCost = ({words, index, costOffset}) =>
    words[index].cost + costOffset;
  while (cursors.length > 0) {
    const best = cursors.reduce((first, second) =>
      getCost(second) < getCost(first) ? second : first,
    );
    yield best.words[best.index++].match;
    cursors = cursors.filter(({words, index}) => index < words.length);
  }
}
