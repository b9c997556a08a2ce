import {parseHeader, readTableRow} from './tableRow.js';

const HEADER_SEARCH_LINE_COUNT = 30;
/** Bounds the time that the row patterns take on one line. */
const MAX_LINE_LENGTH = 1000;

const BLANK_ROW = /^[\s,;|"]*$/;
const COMMENT = /^\s*"?#/;
/** KeyKey's first line, and Excel's delimiter hint. */
const PRODUCT_HEADER = /^"?(MJSR version|sep=)/;
/** vChewing's first line is written in mathematical monospace letters. */
const VCHEWING_MARKER = /^#.*[\u{1d670}-\u{1d6a3}]/u;
/** The first line of chewing-cli's CSV, and of its history dump. */
const CHEWING_MARKER = /^詞\(phrase\)|^#[ =]*(params|unigrams)/;
/** KeyKey's encrypted block, and the sections of a Chewing history that follow its words. */
const NON_WORD_SECTION_START =
  /^(<database>|#[ =]*(bigrams|corrections)[ =]*$)/;
const NON_WORD_SECTION_END = /<\/database>|^#[ =]*unigrams/;

/**
 * The reader of our own format, of spreadsheets, and of the exports of
 * McBopomofo, vChewing, Chewing, Microsoft Bopomofo and KeyKey.
 */
export function createTableReader(lines) {
  const headerIndex = lines
    .slice(0, HEADER_SEARCH_LINE_COUNT)
    .findIndex(
      line =>
        line.length <= MAX_LINE_LENGTH &&
        !COMMENT.test(line) &&
        parseHeader(line),
    );
  const isVChewing = VCHEWING_MARKER.test(lines[0]);
  const isChewing = CHEWING_MARKER.test(lines[0]);
  let header = null;
  let isInNonWordSection = false;

  function isIgnored(line) {
    if (isInNonWordSection || NON_WORD_SECTION_START.test(line)) {
      isInNonWordSection = !NON_WORD_SECTION_END.test(line);
      return true;
    }
    return (
      BLANK_ROW.test(line) ||
      COMMENT.test(line) ||
      PRODUCT_HEADER.test(line) ||
      (isVChewing && line.startsWith(' '))
    );
  }

  return function readLine(line, index) {
    if (isIgnored(line)) {
      return null;
    }
    if (line.length > MAX_LINE_LENGTH) {
      return {skipReason: 'lineTooLong'};
    }
    const row = readTableRow(line, header);
    if (row) {
      return isChewing ? {...row, isForeign: true} : row;
    }
    const nextHeader = parseHeader(line);
    header = nextHeader ?? header;
    const isTitle = index < headerIndex;
    return nextHeader || isTitle ? null : {skipReason: 'noReadingFound'};
  };
}
