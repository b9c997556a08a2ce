import {WORD_COLUMNS} from './wordQueries.js';

const ZHUYIN_QUERY = /^[ㄅ-ㄩ ]+$/;
const PINYIN_QUERY = /^[a-z ]+$/;

/** Removes tone marks, accents and tone digits, and writes ü as v. */
function removeTones(text) {
  return text
    .normalize('NFD')
    .replace(/u\u0308/g, 'v')
    .replace(/[ˉˊˇˋ˙\u0300-\u030c]/g, '')
    .replace(/([a-z])[1-5](?!\d)/g, '$1')
    .replace(/\s+/g, ' ');
}

/** Returns the column of UserWord to search for `query`, and the text to find in it. */
function parseQuery(query) {
  // SQLite's lower() changes only ASCII letters.
  const text = query.trim().replace(/[A-Z]/g, letter => letter.toLowerCase());
  const tonelessText = removeTones(text);
  const isZhuyin = ZHUYIN_QUERY.test(tonelessText);
  const isReading = isZhuyin || PINYIN_QUERY.test(tonelessText);
  return {
    column: isZhuyin ? 'zhuyinSearchText' : 'pinyinSearchText',
    term: isReading ? tonelessText : text,
    isReading,
  };
}

/**
 * Returns the `limit` most used words that contain `query`, or whose Zhuyin or
 * Pinyin has it at the start of a syllable, whatever the tones.
 */
export function searchWords(database, query, limit) {
  const {column, term, isReading} = parseQuery(query);
  // A search column is the word, then each form of its reading after a space.
  // The filter names no other column, so it reads only the index.
  const startsSyllable = `instr(${column}, ' ' || ?1)`;
  const isInWord = `instr(${column}, ?1) < instr(${column}, ' ')`;
  return database.getAllSync(
    `SELECT ${WORD_COLUMNS.join()} FROM UserWord
     WHERE instr(${column}, ?1)
       ${isReading ? `AND (${startsSyllable} OR ${isInWord})` : ''}
     ORDER BY freq DESC, insertionOrder DESC LIMIT ?2`,
    [term, limit],
  );
}
