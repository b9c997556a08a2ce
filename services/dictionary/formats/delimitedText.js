import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import {assertRowCount} from '../limits.js';

// A written field that would be read as a spreadsheet formula or as a comment
// gets one more leading apostrophe, which reading removes.
const FORMULA_PREFIX = /^'*[=+\-@#]/;
const ESCAPE_APOSTROPHE = /^'(?='*[=+\-@#])/;

/** Decodes UTF-8, or UTF-16 with a byte order mark. Invalid bytes give U+FFFD. */
export function decodeText(bytes) {
  return legacyHookDecode(bytes);
}

export function encodeText(text) {
  return new TextEncoder().encode(text);
}

export function concatenateBytes(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Throws if `text` has more than `maxLineCount` lines, without splitting the rest. */
export function splitLines(text, maxLineCount) {
  const lines = text
    .trimEnd()
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .split('\n', maxLineCount + 1);
  assertRowCount(lines.length, maxLineCount);
  return lines;
}

export function isComment(line) {
  return /^\s*"?#/.test(line);
}

export function isBlankRow(line) {
  return /^[\s,;|"]*$/.test(line);
}

/** Returns a tab, or what a spreadsheet replaced the tabs of `lines` with. */
export function detectDelimiter(lines) {
  return (
    ['\t', ';', ','].find(delimiter =>
      lines.some(line => line.includes(delimiter) && !isComment(line)),
    ) ?? '\t'
  );
}

/** Papa.parse needs a quote to start its field, and the last quote to end the line. */
function trimQuotedFields(line, delimiter) {
  return line
    .replace(new RegExp(`(^|[${delimiter}]) +"`, 'g'), '$1"')
    .replace(/" +$/, '"');
}

/** Returns the trimmed fields of one line. */
export function splitFields(line, delimiter) {
  // Papa.parse is many times slower than split.
  const fields = line.includes('"')
    ? Papa.parse(trimQuotedFields(line, delimiter), {delimiter}).data[0]
    : line.split(delimiter);
  return fields.map(field => field.trim().replace(ESCAPE_APOSTROPHE, ''));
}

/** Returns `columns` of `rows` as UTF-8 lines of tab-separated fields. */
export function encodeRows(rows, columns) {
  const text = Papa.unparse(rows, {
    columns,
    header: false,
    delimiter: '\t',
    newline: '\n',
    escapeFormulae: FORMULA_PREFIX,
  });
  return encodeText(`${text}\n`);
}
