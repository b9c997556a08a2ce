import {COST_PER_NAT} from '../../../engine/conversion/languageModel/languageModel.js';
import {countWords, limitForumCount} from '../corpus/segmentCorpus.js';
import {getSpellingShare, normalizeVariants} from '../corpus/variants.js';
import {createReadingEstimator} from './wordReadings.js';

/**
 * People spell names and new words character by character, so a character's
 * freq includes this share of its occurrences inside longer words.
 */
const COMPOUND_SHARE = 0.15;

/**
 * Lists the lexicon's words in code-unit order, which defines their ids, as
 * `{hanzi, wordIndex, count, generalCount, readings}`. `wordIndex` is the corpus
 * word in its usual spelling. `generalCount` limits the forum's part.
 */
export function buildLexicon({corpus, newWords}, dictionaries) {
  const {words, counts} = corpus;
  const wordIndexes = new Map(words.map((word, index) => [word, index]));
  const estimateReadings = createReadingEstimator(dictionaries, {
    newWords,
    wordCounts: new Map(words.map((word, index) => [word, counts[index]])),
  });
  const forumCounts = countWords(
    corpus.sources.filter(source => source.isForum),
    words.map(() => 0),
  );
  const spellings = new Set([...dictionaries.chewing.keys(), ...words]);
  return [...spellings].sort().map(hanzi => {
    const wordIndex = wordIndexes.get(normalizeVariants(hanzi));
    const share = getSpellingShare(hanzi);
    const count = counts[wordIndex] * share;
    const editedCount = count - forumCounts[wordIndex] * share;
    const generalCount = limitForumCount(count, editedCount);
    const readings = estimateReadings(hanzi);
    return {hanzi, wordIndex, count, generalCount, readings};
  });
}

/** Returns character + syllable -> occurrences inside longer words. */
function countCompoundOccurrences(lexicon) {
  const counts = new Map();
  for (const {hanzi, generalCount, readings} of lexicon) {
    const [mainReading] = readings.keys();
    const syllables = mainReading.split(' ');
    if (syllables.length > 1) {
      [...hanzi].forEach((character, index) => {
        const key = character + syllables[index];
        counts.set(key, (counts.get(key) ?? 0) + generalCount);
      });
    }
  }
  return counts;
}

/** Returns the text of data/lexicon.tsv: hanzi, zhuyin, freq, reading cost. */
export function formatLexicon(lexicon) {
  const compoundCounts = countCompoundOccurrences(lexicon);
  return lexicon
    .flatMap(({hanzi, generalCount, readings}) =>
      [...readings].map(([zhuyin, probability]) => {
        const compoundCount = compoundCounts.get(hanzi + zhuyin) ?? 0;
        const freq = Math.round(
          Math.log1p(
            generalCount * probability + COMPOUND_SHARE * compoundCount,
          ),
        );
        const readingCost = Math.round(-Math.log(probability) * COST_PER_NAT);
        return `${hanzi}\t${zhuyin}\t${freq}\t${readingCost}\n`;
      }),
    )
    .join('');
}
