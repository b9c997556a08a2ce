import {COST_PER_NAT} from '../../../engine/conversion/languageModel/languageModel.js';
import {normalizeVariants} from '../corpus/variants.js';
import {createReadingEstimator} from './readings.js';

/** How often a variant spelling (臺灣) is meant, relative to the usual one. */
const VARIANT_SHARE = 0.01;

/**
 * Lists the lexicon's words in code-unit order, which defines their ids, as
 * `{hanzi, wordIndex, share, count, readings}`. `wordIndex` is the corpus word
 * in its usual spelling, and `share` this spelling's part of its occurrences.
 */
export function buildLexicon({corpus, newWords}, {chewing, terra}) {
  const {words, counts} = corpus;
  const wordIndexes = new Map(words.map((word, index) => [word, index]));
  const estimateReadings = createReadingEstimator({
    chewing,
    terra,
    newWords,
    wordCounts: new Map(words.map((word, index) => [word, counts[index]])),
  });
  return [...new Set([...chewing.keys(), ...words])].sort().map(hanzi => {
    const wordIndex = wordIndexes.get(normalizeVariants(hanzi));
    const share = words[wordIndex] === hanzi ? 1 : VARIANT_SHARE;
    const count = counts[wordIndex] * share;
    return {hanzi, wordIndex, share, count, readings: estimateReadings(hanzi)};
  });
}

/** Returns the text of data/lexicon.tsv: hanzi, zhuyin, freq, reading cost. */
export function formatLexicon(lexicon) {
  return lexicon
    .flatMap(({hanzi, count, readings}) =>
      [...readings].map(([zhuyin, probability]) => {
        const freq = Math.round(Math.log1p(count * probability));
        const readingCost = Math.round(-Math.log(probability) * COST_PER_NAT);
        return `${hanzi}\t${zhuyin}\t${freq}\t${readingCost}\n`;
      }),
    )
    .join('');
}
