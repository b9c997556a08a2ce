import {runTransaction} from './transaction.js';

/**
 * MIGRATIONS[n] upgrades schema version n to n + 1. Never edit a released entry.
 *
 * Declare an index as a UNIQUE constraint: a restore fills copies of the tables
 * and renames them, and only such an index follows its table.
 */
const MIGRATIONS = [
  `CREATE TABLE UserWord (
    id INTEGER PRIMARY KEY,
    hanzi TEXT NOT NULL,
    zhuyin TEXT NOT NULL,
    pinyin TEXT NOT NULL,
    initials TEXT NOT NULL,
    freq INTEGER NOT NULL,
    source TEXT NOT NULL,
    createdAt DATETIME NOT NULL,
    tonelessZhuyin TEXT AS (
      replace(replace(replace(replace(zhuyin, 'ˊ', ''), 'ˇ', ''), 'ˋ', ''), '˙', '')
    ),
    zhuyinSearchText TEXT AS (
      hanzi || ' ' || tonelessZhuyin || ' ' || replace(tonelessZhuyin, ' ', '')
    ),
    pinyinSearchText TEXT AS (
      lower(hanzi) || ' ' || replace(
        pinyin || ' ' || replace(pinyin, ' ', '') || ' ' || replace(initials, ' ', ''),
        'ü', 'v'
      )
    ),
    -- SQLite does not seek an index by a row value that contains the rowid.
    insertionOrder INTEGER AS (id),
    UNIQUE (hanzi, zhuyin),
    UNIQUE (freq, insertionOrder, pinyinSearchText, zhuyinSearchText)
  );
  CREATE TABLE Bigram (
    prev TEXT NOT NULL,
    next TEXT NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (prev, next),
    UNIQUE (count, prev, next)
  ) WITHOUT ROWID;
  CREATE TABLE ClipEntry (
    id INTEGER PRIMARY KEY,
    text TEXT NOT NULL,
    pinned INTEGER NOT NULL DEFAULT 0,
    sortOrder INTEGER,
    createdAt DATETIME NOT NULL
  );
  CREATE TABLE RestoreJournal (previousSettings TEXT NOT NULL);`,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the pending migrations, each in one transaction with its version number. */
export function migrateDatabase(connection, migrations = MIGRATIONS) {
  const [{user_version: storedVersion}] = connection.getAllSync(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    runTransaction(connection, () => {
      connection.execSync(migrations[version]);
      connection.execSync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
