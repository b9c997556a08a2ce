import {splitFields} from './delimitedText.js';
import {isReadingField, isZhuyinField, parseCount} from './fields.js';

const DELIMITERS = ['\t', ',', ';', '，', '|'];

const COLUMN_NAMES = {
  wordIndex: /^(hanzi|word|phrase|詞|詞語|詞彙|漢字)(\W|$)/i,
  readingIndex: /^(zhuyin|bopomofo|reading|注音|讀音)(\W|$)/i,
  countIndex: /^(freq|frequency|count|weight|詞頻|頻率|次數)(\W|$)/i,
};

const TRAILING_COUNT = /\s(-?[\d.]+)$/;
const TRAILING_READING = /\s([ㄅ-ㄩ˙][ㄅ-ㄩˉˊˇˋ˙\s-]*)$/;
/** Keeps the start of a damaged reading from being taken for part of the word. */
const SEVERAL_FIELDS = /[,;|].|[\s，].*[ㄅ-ㄩ]/;

/** Returns the first non-null `readFields(fields)` among the delimiters in `line`. */
function tryDelimiters(line, delimiters, readFields) {
  for (const delimiter of delimiters) {
    const result =
      line.includes(delimiter) && readFields(splitFields(line, delimiter));
    if (result) {
      return result;
    }
  }
  return null;
}

/** Returns `{wordIndex, readingIndex, countIndex}` if `line` names the columns, else null. */
export function parseHeader(line) {
  return tryDelimiters(line, [...DELIMITERS, ' '], fields => {
    const header = Object.fromEntries(
      Object.entries(COLUMN_NAMES).map(([key, pattern]) => [
        key,
        fields.findIndex(field => pattern.test(field)),
      ]),
    );
    return header.wordIndex >= 0 && header.readingIndex >= 0 ? header : null;
  });
}

function createRow({hanzi = '', reading, countField = '', isCountFirst}) {
  const count = parseCount(countField);
  if (countField !== '' && Number.isNaN(count)) {
    return {skipReason: 'invalidFrequency'};
  }
  // Chewing writes the count before the reading, and Rime writes Pinyin.
  const isForeign = isCountFirst || !isZhuyinField(reading);
  return {hanzi, reading, count, isForeign};
}

function readNamedFields(fields, {wordIndex, readingIndex, countIndex}) {
  return createRow({
    hanzi: fields[wordIndex],
    reading: fields[readingIndex],
    countField: fields[countIndex],
  });
}

function isCountField(field) {
  return !Number.isNaN(parseCount(field));
}

/** Finds the word, the reading and an optional count, whatever their order. */
function readUnnamedFields(allFields) {
  const fields = allFields.filter(field => field !== '');
  // A word can look like a reading or a count, so our own order goes first.
  if (isZhuyinField(allFields[1] ?? '') && isCountField(allFields[2] ?? '')) {
    const [hanzi, reading, countField] = allFields;
    return createRow({hanzi, reading, countField});
  }
  const readingIndex = fields.findLastIndex(isReadingField);
  if (readingIndex < 0) {
    return null;
  }
  const [reading] = fields.splice(readingIndex, 1);
  if (fields.length > 1 && fields.some(isZhuyinField)) {
    // The delimiter split the reading itself.
    return null;
  }
  const wordIndex = Math.max(
    fields.findIndex(field => !isCountField(field)),
    0,
  );
  const [hanzi] = fields.splice(wordIndex, 1);
  return createRow({
    hanzi,
    reading,
    countField: fields.findLast(isCountField) ?? fields[0],
    isCountFirst: readingIndex > fields.length,
  });
}

/** Reads `word reading [weight]` or Chewing's `word count reading`. A word may contain spaces. */
function readSpacedLine(line) {
  const [wordAndReading, trailingCount] = line.trim().split(TRAILING_COUNT);
  const [prefix, reading] = wordAndReading.split(TRAILING_READING);
  if (reading === undefined || SEVERAL_FIELDS.test(prefix.trim())) {
    return null;
  }
  // Chewing never joins syllables with hyphens.
  const [hanzi, leadingCount] =
    trailingCount || reading.includes('-')
      ? [prefix]
      : prefix.trim().split(TRAILING_COUNT);
  return createRow({
    hanzi: hanzi.trim(),
    reading,
    countField: trailingCount ?? leadingCount,
    isCountFirst: leadingCount !== undefined,
  });
}

/** Returns the row in `line`, or null if it has no reading. `header` is from parseHeader, or null. */
export function readTableRow(line, header) {
  const delimitedRow = tryDelimiters(line, DELIMITERS, fields =>
    header && isReadingField(fields[header.readingIndex])
      ? readNamedFields(fields, header)
      : readUnnamedFields(fields),
  );
  return delimitedRow ?? readSpacedLine(line);
}
