import {MAX_FREQUENCY} from './limits.js';
import {toWordRow} from './wordSchema.js';

/** The columns that the user lexicon and the word list read. */
export const WORD_COLUMNS = ['id', 'hanzi', 'zhuyin', 'freq', 'source'];

const RETURNING_WORD = `RETURNING ${WORD_COLUMNS.join()}`;

function upsertWord(database, word, assignments) {
  const {hanzi, zhuyin, pinyin, initials, freq, source, createdAt} =
    toWordRow(word);
  // A word keeps the id that it brings, and so its list position, if that id is free.
  const [row] = database.getAllSync(
    `INSERT INTO UserWord (id, hanzi, zhuyin, pinyin, initials, freq, source, createdAt)
     VALUES (nullif(?1, (SELECT id FROM UserWord WHERE id = ?1)), ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (hanzi, zhuyin) DO UPDATE SET ${assignments}
     ${RETURNING_WORD}`,
    [word.id ?? null, hanzi, zhuyin, pinyin, initials, freq, source, createdAt],
  );
  return row;
}

/** Inserts `word`, or adds its freq to the stored word's. Returns the row. */
export function insertOrIncrementWord(database, word) {
  return upsertWord(
    database,
    word,
    `freq = min(freq + excluded.freq, ${MAX_FREQUENCY})`,
  );
}

/** Inserts `word`, or gives the stored word its source and the higher freq. Returns the row. */
export function insertOrPromoteWord(database, word) {
  return upsertWord(
    database,
    word,
    'freq = max(freq, excluded.freq), source = excluded.source',
  );
}

/** Returns the updated row, or undefined if another row has this hanzi and zhuyin. */
export function updateWordRow(database, previousWord, word) {
  const {hanzi, zhuyin, pinyin, initials, freq} = toWordRow(word);
  const [row] = database.getAllSync(
    `UPDATE OR IGNORE UserWord
     SET hanzi = ?, zhuyin = ?, pinyin = ?, initials = ?, freq = ?
     WHERE hanzi = ? AND zhuyin = ? ${RETURNING_WORD}`,
    [
      hanzi,
      zhuyin,
      pinyin,
      initials,
      freq,
      previousWord.hanzi,
      previousWord.zhuyin,
    ],
  );
  return row;
}

/** Returns the deleted rows: one, or none. */
export function deleteWordRow(database, {hanzi, zhuyin}) {
  return database.getAllSync(
    `DELETE FROM UserWord WHERE hanzi = ? AND zhuyin = ?
     ${RETURNING_WORD}, createdAt`,
    [hanzi, zhuyin],
  );
}

/** Deletes those of `rows` whose freq is unchanged, and returns them. */
export function deleteUnusedWordRows(database, rows) {
  return database.getAllSync(
    `DELETE FROM UserWord
     WHERE (hanzi, zhuyin, freq) IN (
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))
     ${RETURNING_WORD}`,
    [
      JSON.stringify(
        rows.map(({hanzi, zhuyin, freq}) => [hanzi, zhuyin, freq]),
      ),
    ],
  );
}

export function incrementBigram(database, prev, next) {
  const [row] = database.getAllSync(
    `INSERT INTO Bigram (prev, next, count) VALUES (?, ?, 1)
     ON CONFLICT (prev, next) DO UPDATE SET count = min(count + 1, ${MAX_FREQUENCY})
     RETURNING prev, next, count`,
    [prev, next],
  );
  return row;
}

/** Deletes and returns the bigrams of `hanzi`, unless it remains under another reading. */
export function deleteOrphanedBigrams(database, hanzi) {
  return database.getAllSync(
    `DELETE FROM Bigram
     WHERE ?1 IN (prev, next) AND NOT EXISTS (SELECT 1 FROM UserWord WHERE hanzi = ?1)
     RETURNING prev, next, count`,
    [hanzi],
  );
}
