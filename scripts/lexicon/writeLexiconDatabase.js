import fs from 'node:fs/promises';
import initSqlJs from 'sql.js';
import {describeReading} from '../../engine/zhuyin/reading.js';

// The table is clustered by hanzi, so a search by hanzi needs no second index.
const CREATE_TABLE = `
  CREATE TABLE LexiconEntry (
    id INTEGER NOT NULL,
    hanzi TEXT NOT NULL,
    pinyin TEXT NOT NULL,
    tones TEXT NOT NULL,
    initials TEXT NOT NULL,
    freq INTEGER NOT NULL,
    PRIMARY KEY (hanzi, id)
  ) WITHOUT ROWID`;

const INSERT_ENTRY = 'INSERT INTO LexiconEntry VALUES (?, ?, ?, ?, ?, ?)';

/** Writes `entries`, each `{hanzi, zhuyin, freq}`, and resolves the file's bytes. */
export async function writeLexiconDatabase(entries, outputPath) {
  const SQL = await initSqlJs();
  const database = new SQL.Database();
  database.run(CREATE_TABLE);
  database.run('BEGIN');
  const statement = database.prepare(INSERT_ENTRY);
  entries.forEach(({hanzi, zhuyin, freq}, index) => {
    const {pinyin, tones, initials} = describeReading(zhuyin);
    statement.run([index + 1, hanzi, pinyin, tones, initials, freq]);
  });
  statement.free();
  database.run('COMMIT; VACUUM');
  const bytes = database.export();
  database.close();
  await fs.writeFile(outputPath, bytes);
  return bytes;
}
