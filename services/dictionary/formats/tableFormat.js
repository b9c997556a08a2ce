import {isBlankRow, isComment} from './delimitedText.js';
import {parseHeader, readTableRow} from './tableRow.js';

const HEADER_SEARCH_LINE_COUNT = 30;
/** Bounds the time that the row patterns take on one line. */
const MAX_LINE_LENGTH = 1000;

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

const MAX_ROW_LINE_COUNT = 20;
const UNCLOSED_QUOTED_FIELD = /(^|[\t,;])"([^"]|"")*$/;
const QUOTED_FIELD_END = /^([^"]|"")*"([\t,;]|$)/;

function hasUnpairedQuote(text) {
  return text.includes('"') && text.split('"').length % 2 === 0;
}

/** Returns the lines of the row at `index`: more than one if a quoted field holds line breaks. */
function getRowLines(lines, index) {
  const line = lines[index];
  if (!hasUnpairedQuote(line) || !UNCLOSED_QUOTED_FIELD.test(line)) {
    return [line];
  }
  const nextLines = lines.slice(index + 1, index + MAX_ROW_LINE_COUNT);
  const lastIndex = nextLines.findIndex(hasUnpairedQuote);
  return QUOTED_FIELD_END.test(
    nextLines[lastIndex]?.slice(0, MAX_LINE_LENGTH) ?? '',
  )
    ? [line, ...nextLines.slice(0, lastIndex + 1)]
    : [line];
}

/**
 * The reader of our own format, of spreadsheets, and of the exports of
 * McBopomofo, vChewing, Chewing, Microsoft Bopomofo and KeyKey.
 */
export function createTableReader(lines) {
  const headerIndex = lines
    .slice(0, HEADER_SEARCH_LINE_COUNT)
    .findIndex(
      line =>
        line.length <= MAX_LINE_LENGTH && !isComment(line) && parseHeader(line),
    );
  const isVChewing = VCHEWING_MARKER.test(lines[0]);
  const isChewing = CHEWING_MARKER.test(lines[0]);
  let header = null;
  let nextRowIndex = 0;
  let isInNonWordSection = false;

  function isIgnored(line) {
    if (isInNonWordSection || NON_WORD_SECTION_START.test(line)) {
      isInNonWordSection = !NON_WORD_SECTION_END.test(line);
      return true;
    }
    return (
      isBlankRow(line) ||
      isComment(line) ||
      PRODUCT_HEADER.test(line) ||
      (isVChewing && line.startsWith(' '))
    );
  }

  return function readLine(line, index) {
    if (index < nextRowIndex || isIgnored(line)) {
      return null;
    }
    const rowLines =
      line.length > MAX_LINE_LENGTH ? [line] : getRowLines(lines, index);
    const text = rowLines.join(' ');
    nextRowIndex = index + rowLines.length;
    if (text.length > MAX_LINE_LENGTH) {
      return {skipReason: 'lineTooLong'};
    }
    const row = readTableRow(text, header);
    if (row) {
      return isChewing ? {...row, isForeign: true} : row;
    }
    const nextHeader = parseHeader(line);
    header = nextHeader ?? header;
    const isTitle = index < headerIndex;
    return nextHeader || isTitle ? null : {skipReason: 'noReadingFound'};
  };
}
