// Chooses the words that may be predicted after each token.

import {findChild} from '../../engine/conversion/languageModel/ngramTable.js';
import {limitForumCount} from './corpus/segmentCorpus.js';
import {createWordStream, FIRST_WORD_TOKEN} from './corpus/tokenStreams.js';
import {countNgrams} from './ngrams/countNgrams.js';
import {quantizeProbability} from './quantize.js';

// Text from outside the forum must attest a prediction this well, so that the
// keyboard does not volunteer the forum's abuse.
const MIN_EDITED_COUNT = 2;
const MIN_EDITED_SHARE = 0.03;
/** People seldom commit a word without its last character. */
const LAST_CHARACTER_SHARE = 0.3;
const MAX_PREDICTIONS_PER_TOKEN = 16;

/** Lists each pair of tokens that spells `word`, with its share of the word's count. */
function listSplits(word, tokensByWord) {
  return Array.from({length: word.length - 1}, (_, index) => index + 1)
    .map(tailLength => ({
      head: tokensByWord.get(word.slice(0, -tailLength)),
      tail: tokensByWord.get(word.slice(-tailLength)),
      share: tailLength === 1 ? LAST_CHARACTER_SHARE : 1,
    }))
    .filter(
      ({head, tail}) => head >= FIRST_WORD_TOKEN && tail >= FIRST_WORD_TOKEN,
    );
}

/**
 * Counts what comes after each token, and each token's total. A continuation
 * either follows as a word or completes a longer word: segmentation keeps
 * 生日快樂 whole, so no bigram leads from 生日 to 快樂.
 */
function countContinuations({words, sources}, wordTokens) {
  const countBigrams = selectedSources =>
    countNgrams(createWordStream(selectedSources, wordTokens), 2);
  const all = countBigrams(sources);
  const edited = countBigrams(sources.filter(source => !source.isForum));
  const isAttested = (node, nodeInAll) =>
    edited.counts[node] >= MIN_EDITED_COUNT &&
    edited.weights[node] >= MIN_EDITED_SHARE * all.weights[nodeInAll] &&
    edited.tokens[node] >= FIRST_WORD_TOKEN;
  const tokensByWord = new Map(
    words.map((word, index) => [word, wordTokens.tokens[index]]),
  );
  const continuations = Array.from(wordTokens.indexes, () => new Map());
  const totals = all.weights.slice(0, continuations.length);

  function getContinuation(token, nextToken) {
    if (!continuations[token].has(nextToken)) {
      continuations[token].set(nextToken, {
        nextToken,
        count: 0,
        completionCount: 0,
      });
    }
    return continuations[token].get(nextToken);
  }

  wordTokens.indexes.forEach((wordIndex, token) => {
    const end = edited.childStarts[token + 1];
    for (let node = edited.childStarts[token]; node < end; node++) {
      const nextToken = edited.tokens[node];
      const bigram = findChild(all.tokens, all.childStarts, token, nextToken);
      if (isAttested(node, bigram)) {
        getContinuation(token, nextToken).count += limitForumCount(
          all.weights[bigram],
          edited.weights[node],
        );
      }
    }
    if (isAttested(token, token)) {
      const count = limitForumCount(all.weights[token], edited.weights[token]);
      for (const {head, tail, share} of listSplits(
        words[wordIndex],
        tokensByWord,
      )) {
        const continuation = getContinuation(head, tail);
        continuation.count += count * share;
        continuation.completionCount = count * share;
        totals[head] += count * share;
      }
    }
  });
  return {continuations, totals};
}

/** Returns the model's prediction sections. */
export function buildPredictions(corpus, wordTokens) {
  const {continuations, totals} = countContinuations(corpus, wordTokens);
  const predictionStarts = [0];
  const predictionTokens = [];
  const completionCosts = [];
  continuations.forEach((candidates, token) => {
    const predictions = [...candidates.values()]
      .sort((first, second) => second.count - first.count)
      .slice(0, MAX_PREDICTIONS_PER_TOKEN);
    for (const {nextToken, completionCount} of predictions) {
      predictionTokens.push(nextToken);
      completionCosts.push(
        quantizeProbability(completionCount / totals[token]),
      );
    }
    predictionStarts.push(predictionTokens.length);
  });
  return {predictionStarts, predictionTokens, completionCosts};
}
