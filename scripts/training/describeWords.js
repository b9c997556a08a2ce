import {RARE_TOKEN} from '../../engine/conversion/languageModel/format.js';
import {CLAUSE_END, NON_WORD} from './corpus/segmenter.js';
import {describeMarker, getLabel} from './network/labels.js';
import {quantizeProbability} from './quantize.js';

/** A word outside the lexicon costs as much as one with this corpus count. */
const UNKNOWN_WORD_COUNT = 5;

/** Returns the model's per-word sections. */
export function describeWords({lexicon, corpus, wordTokens, labels}) {
  const tokenCounts = new Float64Array(wordTokens.indexes.length);
  for (const {token, count} of labels) {
    tokenCounts[token] += count;
  }
  const totalCount = tokenCounts.reduce((sum, count) => sum + count);
  const rows = [
    labels[getLabel(CLAUSE_END)],
    labels[getLabel(NON_WORD)],
    describeMarker(RARE_TOKEN, UNKNOWN_WORD_COUNT),
    ...lexicon.map(({wordIndex, count}) => ({
      ...labels[getLabel(wordIndex)],
      count,
    })),
  ];
  const wordIds = new Map(lexicon.map(({hanzi}, wordId) => [hanzi, wordId]));
  return {
    wordTokens: rows.map(row => row.token),
    wordCosts: rows.map(({token, count}) =>
      quantizeProbability(count / tokenCounts[token]),
    ),
    unigramCosts: rows.map(row => quantizeProbability(row.count / totalCount)),
    firstCharacters: rows.map(row => row.firstCharacter),
    lastCharacters: rows.map(row => row.lastCharacter),
    tokenWordIds: wordTokens.indexes.map(wordIndex =>
      wordIds.get(corpus.words[wordIndex]),
    ),
  };
}
