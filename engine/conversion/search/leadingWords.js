// The words that start at the first press: the candidates that are one word.

import {UNLIMITED_COST} from '../lattice/wordLookup.js';
import {getJointCost} from './hypothesis.js';
import {sortByCost} from './sortByCost.js';

/** An abbreviation lists this many words. Typing more of it finds the rest. */
const PARTIAL_MATCH_LIMITS = {maxCount: 45, maxUserCount: 10};
const NO_LIMITS = {maxCount: Infinity, maxUserCount: Infinity};
/** It leaves out a word whose look-ahead cost is this far above the best word. */
const PARTIAL_MATCH_WIDTH = 600;
/** The rarer words of a span are ordered by their unigram cost plus a back-off. */
const CONTEXT_MATCH_COUNT = 16;
const BACKOFF_COST = 100;

/**
 * Returns `findLeadingWords(spans)`. For the spans of one column, that lists the
 * words from column `origin` as `{match, cost}`, cheapest first after the
 * hypothesis `start`. A full spelling lists all of its words.
 */
export function createLeadingWordLookup(wordLookup, scorer, start, origin) {
  const {findMatches, getMinWordCost} = wordLookup;
  const leadingWordsBySpans = new WeakMap();

  function listLeadingWords(spans) {
    const bestCost = Math.min(
      ...spans.map(span => getJointCost(start, span) + getMinWordCost(span)),
    );
    const leadingWords = [];
    for (const span of spans) {
      const maxCost =
        bestCost + PARTIAL_MATCH_WIDTH - getJointCost(start, span);
      const matches = span.isPartial
        ? findMatches(span, maxCost, PARTIAL_MATCH_LIMITS)
        : findMatches(span, UNLIMITED_COST, NO_LIMITS);
      for (let index = 0; index < matches.length; index++) {
        const match = matches[index];
        const wordCost =
          index < CONTEXT_MATCH_COUNT
            ? scorer.estimateWordCost(start, match.word)
            : match.word.unigramCost + BACKOFF_COST;
        leadingWords.push({match, cost: getJointCost(start, match) + wordCost});
      }
    }
    return sortByCost(leadingWords);
  }

  return function findLeadingWords(spans) {
    if (!leadingWordsBySpans.has(spans)) {
      const leadingSpans = spans.filter(span => span.start === origin);
      leadingWordsBySpans.set(spans, listLeadingWords(leadingSpans));
    }
    return leadingWordsBySpans.get(spans);
  };
}
