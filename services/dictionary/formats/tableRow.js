import {parseReading} from '../../../engine/zhuyin/reading.js';
import {splitFields} from './delimitedText.js';
import {isReadingField, isZhuyinField, parseCount} from './fields.js';

const DELIMITERS = ['\t', ',', ';', '，', '|'];

/** A name may have a note after it, as in `詞(phrase)`, but no further letter, as in 詞性. */
const COLUMN_NAMES = {
  wordIndex: /^(hanzi|word|phrase|詞[語彙條組]?|[單字]詞|[漢單]字)(?!\p{L})/iu,
  readingIndex: /^(zhuyin|bopomofo|reading|注音(符號|一式)?|讀音)(?!\p{L})/iu,
  countIndex:
    /^(freq|frequency|count|weight|詞頻|(使用)?(頻率|次數))(?!\p{L})/iu,
};

/** vChewing marks some rows with a comment after the reading or its weight. */
const TRAILING_COMMENT = /([ㄅ-ㄩˉˊˇˋ˙](\s+-?[\d.]+)?)\s+#.*/;
const TRAILING_COUNT = /\s(-?[\d.]+)$/;
const TRAILING_READING = /\s([ㄅ-ㄩ˙][ㄅ-ㄩˉˊˇˋ˙\s,-]*)$/;
/** Keeps the start of a damaged reading from being taken for part of the word. */
const SEVERAL_FIELDS = /[,;|].|[\s，].*[ㄅ-ㄩ]/;
const TRAILING_ZHUYIN = /[ㄅ-ㄩˉˊˇˋ˙]$/;
const HAN_CHARACTERS = /\p{Script=Han}/gu;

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

/** Returns the index of the shortest match, so `word` wins over `word id`, or -1. */
function findColumnIndex(fields, namePattern) {
  const [name] = fields
    .filter(field => namePattern.test(field))
    .sort((first, second) => first.length - second.length);
  return fields.indexOf(name);
}

/** Returns `{wordIndex, readingIndex, countIndex}` if `line` names the columns, else null. */
export function parseHeader(line) {
  return tryDelimiters(line, [...DELIMITERS, ' '], fields => {
    const header = Object.fromEntries(
      Object.entries(COLUMN_NAMES).map(([key, pattern]) => [
        key,
        findColumnIndex(fields, pattern),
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

/** True for 文旦：ㄨㄣˊ with the reading ㄉㄢˋ, and false for 好ㄉ with ㄏㄠˇ ㄉㄜ˙. */
function includesStartOfReading(hanzi, reading) {
  return (
    TRAILING_ZHUYIN.test(hanzi) &&
    parseReading(reading)?.split(' ').length <
      hanzi.match(HAN_CHARACTERS)?.length
  );
}

/** Zhuyin wins over a Pinyin column beside it. */
function findReadingIndex(fields) {
  const zhuyinIndex = fields.findLastIndex(isZhuyinField);
  return zhuyinIndex > 0 ? zhuyinIndex : fields.findLastIndex(isReadingField);
}

/** Finds the word, the reading and an optional count, whatever their order. */
function readUnnamedFields(allFields) {
  const fields = allFields.filter(field => field !== '');
  // A word can look like a reading or a count, so our own order goes first.
  if (isZhuyinField(allFields[1] ?? '') && isCountField(allFields[2] ?? '')) {
    const [hanzi, reading, countField] = allFields;
    return createRow({hanzi, reading, countField});
  }
  const readingIndex = findReadingIndex(fields);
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
  const [hanzi = ''] = fields.splice(wordIndex, 1);
  if (includesStartOfReading(hanzi, reading)) {
    return null;
  }
  return createRow({
    hanzi,
    reading,
    countField:
      fields.findLast(isCountField) ??
      fields.find(field => !isReadingField(field)),
    isCountFirst: readingIndex > fields.length,
  });
}

/** Reads `word reading [weight]` or Chewing's `word count reading`. A word may contain spaces. */
function readSpacedLine(line) {
  const [wordAndReading, trailingCount] = line
    .replace(TRAILING_COMMENT, '$1')
    .trim()
    .split(TRAILING_COUNT);
  const [prefix, reading] = wordAndReading.split(TRAILING_READING);
  if (
    reading === undefined ||
    SEVERAL_FIELDS.test(prefix.trim()) ||
    includesStartOfReading(prefix.trim(), reading)
  ) {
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
