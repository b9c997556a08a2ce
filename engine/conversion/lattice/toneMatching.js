// Compares the typed syllables of a span with the reading of a word.

import {
  RHYME_MASK,
  TONE_BITS,
  TONE_MASK,
  TONE_SANDHI_RULES,
} from '../lexicon/syllableCode.js';
import {NO_TONE} from './syllableGraph.js';

/** The lookup order. A word is in the highest tier of any of its syllables. */
const EXACT_TIER = 0;
const NEUTRAL_TONE_TIER = 1;
export const TONELESS_TIER = 2;
export const INITIALS_TIER = 3;

const FIRST_TONE_NUMBER = 1;
const NEUTRAL_TONE_NUMBER = 5;

const SAME_TONE = {tier: EXACT_TIER, cost: 0};
const SPOKEN_TONE = {tier: EXACT_TIER, cost: 100};
const NEUTRAL_VARIANT = {tier: NEUTRAL_TONE_TIER, cost: 400};
/** 的 for ㄉㄜˊ: the frequent particles would otherwise replace 得 or 馬. */
const LEADING_NEUTRAL_VARIANT = {tier: NEUTRAL_TONE_TIER, cost: 700};
const OTHER_TONE = {tier: TONELESS_TIER, cost: 1100};

function compareTones(typedTone, toneCode) {
  const rule = TONE_SANDHI_RULES.find(each => each.toneCode === toneCode);
  const [citationTone, ...spokenTones] = rule?.tones ?? [toneCode];
  if (typedTone === citationTone) {
    return SAME_TONE;
  }
  if (spokenTones.includes(typedTone)) {
    return SPOKEN_TONE;
  }
  return typedTone === NEUTRAL_TONE_NUMBER || toneCode === NEUTRAL_TONE_NUMBER
    ? NEUTRAL_VARIANT
    : OTHER_TONE;
}

/** `compareTones` at index `typedTone << TONE_BITS | toneCode`. */
const TONE_TABLE = Array.from({length: 1 << (2 * TONE_BITS)}, (_, index) =>
  compareTones(index >> TONE_BITS, index & TONE_MASK),
);

/**
 * Compares `span` with the syllable codes that start at `syllables[offset]`.
 * Returns `{tier, cost, omittedToneCount}`, or null if they do not match.
 */
export function matchReading(span, syllables, offset, toneOptional) {
  let tier = EXACT_TIER;
  let cost = 0;
  let omittedToneCount = 0;
  for (let part = span; part.length > 0; part = part.previous) {
    const {arc} = part;
    const code = syllables[offset + part.length - 1];
    const rhymeDifference = ((code >> TONE_BITS) ^ arc.rhyme) & RHYME_MASK;
    if ((rhymeDifference & arc.rhymeMask) !== 0) {
      return null;
    }
    const typedTone = arc.tone || FIRST_TONE_NUMBER;
    let toneMatch = TONE_TABLE[(typedTone << TONE_BITS) | (code & TONE_MASK)];

    if (arc.isPartial) {
      // A syllable that is spelled out belongs to the full arc, unless that
      // arc implies the first tone and this one is an initial.
      if (rhymeDifference === 0 && (toneOptional || arc.rhymeMask !== 0)) {
        return null;
      }
      tier = INITIALS_TIER;
    } else if (arc.tone === NO_TONE && toneOptional) {
      omittedToneCount += toneMatch === SAME_TONE ? 0 : 1;
    } else if (toneMatch === OTHER_TONE && !toneOptional) {
      return null;
    } else {
      if (toneMatch === NEUTRAL_VARIANT && part.length === 1) {
        toneMatch = LEADING_NEUTRAL_VARIANT;
      }
      tier = toneMatch.tier > tier ? toneMatch.tier : tier;
      cost += toneMatch.cost;
    }
  }
  return {tier, cost, omittedToneCount};
}
