import {
  detectDelimiter,
  isBlankRow,
  isComment,
  splitFields,
} from './delimitedText.js';

export const GBOARD_ENTRY_NAME = 'dictionary.txt';

const HEADER = /^"?# Gboard Dictionary version:/i;
/** Initials alone abbreviate a word, although ㄘㄕ also parses as two syllables. */
const ABBREVIATION = /^[ㄅ-ㄙ\s]+$/;
const TONELESS_ZHUYIN = /^[ㄅ-ㄩ\s]+$/;

/** Returns the reader of a Gboard dictionary, or null for any other file. */
export function createGboardReader(lines) {
  if (!HEADER.test(lines[0])) {
    return null;
  }
  const delimiter = detectDelimiter(lines);

  return function readLine(line) {
    if (isComment(line) || isBlankRow(line)) {
      return null;
    }
    const [shortcut, hanzi = ''] = splitFields(line, delimiter);
    const reading = ABBREVIATION.test(shortcut) ? '' : shortcut;
    return {
      hanzi,
      reading,
      isReadingOptional: true,
      isToneless: TONELESS_ZHUYIN.test(reading),
    };
  };
}
