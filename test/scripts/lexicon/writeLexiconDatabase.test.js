import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {createSqlJsDatabase} from '../../../dev/fakes/createSqlJsDatabase.js';
import {writeLexiconDatabase} from '../../../scripts/lexicon/writeLexiconDatabase.js';

let database;

beforeAll(async () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lexicon-'));
  const outputPath = path.join(directory, 'lexicon.db');
  await writeLexiconDatabase(
    [{hanzi: '情況', zhuyin: 'ㄑㄧㄥˊ ㄎㄨㄤˋ', freq: 9}],
    outputPath,
  );
  database = createSqlJsDatabase(
    await initSqlJs(),
    fs.readFileSync(outputPath),
  );
  fs.rmSync(directory, {recursive: true});
});

test('writes an entry as a LexiconEntry row', () => {
  expect(database.getAllSync('SELECT * FROM LexiconEntry')).toEqual([
    {
      id: 1,
      hanzi: '情況',
      pinyin: 'qing kuang',
      tones: '24',
      initials: 'q k',
      freq: 9,
    },
  ]);
});

test('answers a query by hanzi without a table scan', () => {
  const [{detail}] = database.getAllSync(
    "EXPLAIN QUERY PLAN SELECT * FROM LexiconEntry WHERE hanzi = '情況'",
  );

  expect(detail).toMatch(/^SEARCH/);
});
