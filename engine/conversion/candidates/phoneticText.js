// The text of the phonetic box, from the syllable arcs of its symbols.

import {getPinyin, getPinyinInitial} from '../../zhuyin/syllables.js';
import {TONE_MARKS} from '../../zhuyin/symbols.js';
import {NO_TONE} from '../lattice/syllableGraph.js';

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
