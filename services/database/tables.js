import {CHUNK_ROW_COUNT} from './chunks.js';

// `columns` are those that an insert sets. `primaryKey` orders rows stably
// while the user types, and `usageKey` orders them by use.

export const USER_WORD_TABLE = {
  name: 'UserWord',
  columns: [
    'hanzi',
    'zhuyin',
    'pinyin',
    'initials',
    'freq',
    'source',
    'createdAt',
  ],
  primaryKey: ['id'],
  usageKey: ['freq', 'insertionOrder'],
};

export const BIGRAM_TABLE = {
  name: 'Bigram',
  columns: ['prev', 'next', 'count'],
  primaryKey: ['prev', 'next'],
  usageKey: ['count', 'prev', 'next'],
};

export const CLIP_ENTRY_TABLE = {
  name: 'ClipEntry',
  columns: ['text', 'pinned', 'sortOrder', 'createdAt'],
  primaryKey: ['id'],
};

export function countRows(database, table) {
  const [{rowCount}] = database.getAllSync(
    `SELECT count(*) AS rowCount FROM ${table.name}`,
  );
  return rowCount;
}

/**
 * Inserts the `rows` that the table lacks, and returns their `resultColumns`.
 * The rows cross the native boundary as one JSON parameter.
 */
export function insertRows(database, table, rows, resultColumns = []) {
  const {name, columns} = table;
  return database.getAllSync(
    `INSERT OR IGNORE INTO ${name} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()}
     FROM json_each(?)
     ${resultColumns.length > 0 ? `RETURNING ${resultColumns.join()}` : ''}`,
    [JSON.stringify(rows.map(row => columns.map(column => row[column])))],
  );
}

/**
 * Yields a table's rows in pages ordered by `key`. Each page is its own query
 * (keyset pagination), so the table may be written between pages.
 */
export function* readPages(
  database,
  table,
  {
    columns = table.columns,
    key = table.primaryKey,
    isDescending = false,
    pageRowCount = CHUNK_ROW_COUNT,
  },
) {
  const select = `SELECT ${[...new Set([...columns, ...key])].join()} FROM ${table.name}`;
  const afterLastRow = `WHERE (${key.join()}) ${isDescending ? '<' : '>'} (${key.map(() => '?').join()})`;
  const order = `ORDER BY ${key.map(column => `${column} ${isDescending ? 'DESC' : 'ASC'}`).join()} LIMIT ${pageRowCount}`;

  let rows = database.getAllSync(`${select} ${order}`);
  while (rows.length > 0) {
    yield rows;
    const lastRow = rows.at(-1);
    rows = database.getAllSync(
      `${select} ${afterLastRow} ${order}`,
      key.map(column => lastRow[column]),
    );
  }
}

/** Returns `mapPage(rows)` for each page of a table, in primary key order. */
export async function mapPages(database, table, checkpoint, mapPage) {
  const pageCount = Math.ceil(countRows(database, table) / CHUNK_ROW_COUNT);
  const results = [];
  for (const rows of readPages(database, table, {})) {
    results.push(mapPage(rows));
    await checkpoint(results.length / pageCount);
  }
  return results;
}
