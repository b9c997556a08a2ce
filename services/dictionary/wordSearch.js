import {WORD_COLUMNS} from './wordQueries.js';

const PHONETIC_QUERY = /^[a-zㄅ-ㄩ ]+$/;

/**
 * Returns the substring of UserWord.searchText that matches `query`. Zhuyin and
 * Pinyin match from the start of a syllable, whatever their tones.
 */
function toSearchTerm(query) {
  const text = query.trim().replace(/[A-Z]/g, letter => letter.toLowerCase());
  const tonelessText = text
    .normalize('NFD')
    .replace(/u\u0308/g, 'v')
    .replace(/[ˉˊˇˋ˙\u0300-\u030c]/g, '')
    .replace(/([a-z])[1-5](?!\d)/g, '$1')
    .replace(/\s+/g, ' ');
  return PHONETIC_QUERY.test(tonelessText) ? ` ${tonelessText}` : text;
}

/** Returns the `limit` most used words that match `query` by word, Zhuyin or Pinyin. */
export function searchWords(database, query, limit) {
  // The subquery reads only the (freq, id, searchText) index.
  return database.getAllSync(
    `SELECT ${WORD_COLUMNS.join()} FROM UserWord
     WHERE id IN (
       SELECT id FROM UserWord WHERE instr(searchText, ?)
       ORDER BY freq DESC, id DESC LIMIT ?
     )
     ORDER BY freq DESC, id DESC`,
    [toSearchTerm(query), limit],
  );
}
