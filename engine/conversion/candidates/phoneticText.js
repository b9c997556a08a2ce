// The text of the phonetic box, from the syllable arcs of its symbols.

import {getPinyin, getPinyinInitial} from '../../zhuyin/syllables.js';
import {TONE_MARKS} from '../../zhuyin/symbols.js';
import {isOneSyllable, traceLiteralArcs} from '../lattice/literalParse.js';
import {NO_TONE} from '../lattice/syllableGraph.js';
import {getPathArcs} from './candidate.js';

/**
 * The box divides its symbols as `firstPath`, candidate 1, does. It takes the
 * longest syllables instead when the input is one syllable (ㄓㄨㄞ is [zhuai] even
 * for 之外), and when tones are required, since a syllable has few or no words
 * until its tone is typed.
 */
export function getDisplayedArcs(
  lattice,
  firstPath,
  {singleTapOn, toneOptional},
) {
  const isPathShown = singleTapOn || (toneOptional && !isOneSyllable(lattice));
  return traceLiteralArcs(lattice, isPathShown ? getPathArcs(firstPath) : []);
}

export function formatPinyin(arcs) {
  return arcs
    .map(({spelling, isPartial}) =>
      isPartial && spelling.length === 1
        ? getPinyinInitial(spelling)
        : getPinyin(spelling),
    )
    .join(' ');
}

export function listSymbols(arcs) {
  return arcs
    .map(({spelling, tone}) =>
      tone === NO_TONE ? spelling : spelling + TONE_MARKS[tone - 1],
    )
    .join('')
    .split('');
}
