import {forEachChunk} from '../database/chunks.js';
import {
  isJsonObject,
  parseChewingEntries,
  readChewingEntry,
} from './formats/chewingJsonFormat.js';
import {decodeText, splitLines} from './formats/delimitedText.js';
import {parseImportedReading, toFrequency} from './formats/fields.js';
import {createGboardReader, GBOARD_ENTRY_NAME} from './formats/gboardFormat.js';
import {createRimeReader} from './formats/rimeFormat.js';
import {createTableReader} from './formats/tableFormat.js';
import {isZipArchive, unpackArchive} from './formats/zipArchive.js';
import {assertFileSize, MAX_WORD_COUNT} from './limits.js';
import {addTones, suggestReadingForPinyin} from './readingSuggestions.js';
import {UserDataError} from './userDataError.js';
import {validateHanzi} from './wordSchema.js';

/** McBopomofo and vChewing list words to hide in the format of words to add. */
const EXCLUSION_FILE_NAME = /exclude-phrases[^/\\]*$/i;
/** What Big5, UTF-16 without a byte order mark, or binary data decodes to. */
const UNDECODED_CHARACTER = /[\0\ufffd]/;
const PREVIEW = /^.{0,60}/su;

async function readText(bytes, checkpoint) {
  if (!isZipArchive(bytes)) {
    return decodeText(bytes);
  }
  const files = await unpackArchive(bytes, () => checkpoint(0));
  if (!files.has(GBOARD_ENTRY_NAME)) {
    throw new UserDataError('unsupportedArchive');
  }
  return decodeText(files.get(GBOARD_ENTRY_NAME));
}

/**
 * Returns the records of `text` and their reader. `readRecord(record, index)`
 * returns null for a comment or a header, `{skipReason}` for a bad record, or
 * `{hanzi, reading, count?, isForeign?, isReadingOptional?, isToneless?}`, where
 * `isForeign` marks a count on another product's scale.
 */
function detectFormat(text) {
  if (isJsonObject(text)) {
    return {records: parseChewingEntries(text), readRecord: readChewingEntry};
  }
  const lines = splitLines(text, MAX_WORD_COUNT);
  return {
    records: lines,
    readRecord:
      createGboardReader(lines) ??
      createRimeReader(lines) ??
      createTableReader(lines),
  };
}

/** Resolves the reading of a row whose `parsedReading` is null or toneless. */
function deriveReading({hanzi, reading}, parsedReading, lexicon) {
  if (!lexicon) {
    throw new UserDataError('lexiconUnavailable');
  }
  return parsedReading
    ? addTones(lexicon, hanzi, parsedReading)
    : suggestReadingForPinyin(lexicon, hanzi, reading);
}

/** Resolves `{hanzi, zhuyin, freq}` or `{skipReason}`. */
async function parseRow(row, lexicon) {
  const {skipReason, hanzi, reading, isReadingOptional, isToneless} = row;
  const wordError = skipReason ?? validateHanzi(hanzi);
  if (wordError) {
    return {skipReason: wordError};
  }
  const parsedReading = parseImportedReading(reading, hanzi);
  if (!parsedReading && !isReadingOptional) {
    return {skipReason: 'invalidReading'};
  }
  const zhuyin =
    parsedReading && !isToneless
      ? parsedReading
      : await deriveReading(row, parsedReading, lexicon);
  return zhuyin
    ? {hanzi, zhuyin, freq: toFrequency(row)}
    : {skipReason: 'unknownCharacter'};
}

function isUndecodedLine(record) {
  return typeof record === 'string' && UNDECODED_CHARACTER.test(record);
}

function getPreview(record) {
  const text = typeof record === 'string' ? record : JSON.stringify(record);
  return text.match(PREVIEW)[0].replace(/[\s\p{Cc}]+/gu, ' ');
}

/**
 * Parses a dictionary file in any supported format. Resolves `{words,
 * skippedLines}`, where a skipped line is `{lineNumber, text, reason}` and
 * `reason` is a key of the `wordErrors` strings.
 */
export async function parseDictionaryFile({name, bytes}, lexicon, checkpoint) {
  assertFileSize(bytes.length);
  if (EXCLUSION_FILE_NAME.test(name)) {
    throw new UserDataError('exclusionList');
  }
  const text = await readText(bytes, checkpoint);
  const {records, readRecord} = detectFormat(text);
  const words = [];
  const skippedLines = [];
  let undecodedLineCount = 0;

  await forEachChunk(records, checkpoint, async (chunk, startIndex) => {
    const results = await Promise.all(
      chunk
        .map((record, offset) => readRecord(record, startIndex + offset))
        .map(row => row && parseRow(row, lexicon)),
    );
    results.forEach((result, offset) => {
      if (result?.skipReason) {
        undecodedLineCount += Number(isUndecodedLine(chunk[offset]));
        skippedLines.push({
          lineNumber: startIndex + offset + 1,
          text: getPreview(chunk[offset]),
          reason: result.skipReason,
        });
      } else if (result) {
        words.push(result);
      }
    });
  });

  // Some lines of a Big5 or GBK file are valid UTF-8 by chance.
  if (undecodedLineCount > words.length) {
    throw new UserDataError('unsupportedEncoding');
  }
  return {words, skippedLines};
}
