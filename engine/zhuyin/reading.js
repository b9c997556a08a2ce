/**
 * Readings as text. A canonical reading is syllables joined by one space, with
 * the first tone unmarked and ˙ last: `ㄨㄛˇ ㄇㄣ˙`.
 */

import {
  findSpelling,
  formatSyllable,
  getPinyin,
  getPinyinInitial,
  isSpelling,
  MAX_SPELLING_LENGTH,
  splitSyllable,
} from './syllables.js';
import {getToneNumber, NEUTRAL_TONE} from './symbols.js';

/** Bounds the work on malformed text; ten padded syllables take 49. */
const MAX_READING_LENGTH = 120;

const SEPARATORS = /[\s,'-]+/g;

/** Microsoft's form: initial, medial, final and tone, with U+3000 for a gap. */
const PADDED_READING =
  /^ *([ㄅ-ㄙ\u3000]?[ㄧㄨㄩ\u3000]?[ㄚ-ㄦ\u3000][ˉˊˇˋ˙]( +|$))+$/;

/** The syllables that can start at `text[start]`, longest first. */
function readSyllables(text, start) {
  const hasLeadingMark = text[start] === NEUTRAL_TONE;
  const spellingStart = hasLeadingMark ? start + 1 : start;
  const lastEnd = Math.min(spellingStart + MAX_SPELLING_LENGTH, text.length);
  const syllables = [];
  for (let end = lastEnd; end > spellingStart; end--) {
    const spelling = text.slice(spellingStart, end);
    if (isSpelling(spelling)) {
      const tone = getToneNumber(text[hasLeadingMark ? start : end]);
      const markEnd = tone > 0 && !hasLeadingMark ? end + 1 : end;
      syllables.push({
        syllable: formatSyllable({spelling, tone: tone || 1}),
        nextStart: text[markEnd] === ' ' ? markEnd + 1 : markEnd,
      });
    }
  }
  return syllables;
}

/** Longest match first, with memoized backtracking. Returns null on failure. */
function segmentSyllables(text, syllableCount) {
  const failedStates = new Set();

  function segmentFrom(start, syllableIndex) {
    if (start === text.length) {
      return syllableIndex === (syllableCount ?? syllableIndex) ? [] : null;
    }
    const state = syllableIndex * text.length + start;
    if (failedStates.has(state)) {
      return null;
    }
    for (const {syllable, nextStart} of readSyllables(text, start)) {
      const rest = segmentFrom(nextStart, syllableIndex + 1);
      if (rest) {
        return [syllable, ...rest];
      }
    }
    failedStates.add(state);
    return null;
  }

  return text === '' ? null : segmentFrom(0, 0);
}

function parseSeparatedReading(text, syllableCount) {
  const spacedText = text.replace(SEPARATORS, ' ').trim();
  return segmentSyllables(spacedText, syllableCount)?.join(' ') ?? null;
}

/**
 * Returns the canonical form of Zhuyin `text`, or null if it does not parse.
 * Separators are optional, ˉ may mark the first tone, and ˙ may lead its
 * syllable. With `syllableCount`, the result has exactly that many syllables:
 * ㄒㄧㄢ is 先 with 1, and 西安 with 2.
 */
export function parseReading(text, syllableCount) {
  if (text.length > MAX_READING_LENGTH) {
    return null;
  }
  const paddedReading = PADDED_READING.test(text)
    ? parseSeparatedReading(text.replace(/\u3000/g, ''), syllableCount)
    : null;
  return paddedReading ?? parseSeparatedReading(text, syllableCount);
}

function parsePinyinSyllable(token) {
  const [, letters, digit] = token.match(/^(\D+)([0-5])$/) ?? [];
  const pinyin = letters
    ?.replace(/v|u:/, 'ü')
    .replace(/^([jqxy])ü/, '$1u')
    .replace(/^([ln])ue$/, '$1üe')
    .replace(/^eh$/, 'ê');
  const spelling = findSpelling(pinyin);
  return spelling && formatSyllable({spelling, tone: Number(digit) || 5});
}

/**
 * Returns the canonical reading of Pinyin such as `lve4 shi4`, or null. Every
 * syllable needs its tone digit; the neutral tone is 5 or 0.
 */
export function parseNumberedPinyin(text) {
  const syllables = text
    .toLowerCase()
    .replace(/\d/g, '$& ')
    .replace(SEPARATORS, ' ')
    .trim()
    .split(' ')
    .map(parsePinyinSyllable);
  return syllables.every(Boolean) ? syllables.join(' ') : null;
}

/** ㄑㄧㄥˊ ㄎㄨㄤˋ gives `{pinyin: 'qing kuang', tones: '24', initials: 'q k'}`. */
export function describeReading(zhuyin) {
  const syllables = zhuyin.split(' ').map(splitSyllable);
  const spellings = syllables.map(({spelling}) => spelling);
  return {
    pinyin: spellings.map(getPinyin).join(' '),
    tones: syllables.map(({tone}) => tone).join(''),
    initials: spellings.map(getPinyinInitial).join(' '),
  };
}
