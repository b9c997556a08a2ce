import initSqlJs from 'sql.js';
import {createFakeUserDatabaseFile} from '../../../dev/fakes/createFakeUserDatabaseFile.js';
import {createSqlJsDatabase} from '../../../dev/fakes/createSqlJsDatabase.js';
import {
  migrateDatabase,
  SCHEMA_VERSION,
} from '../../../services/database/migrations.js';
import {openUserDatabase} from '../../../services/database/userDatabase.js';
import {createNotices} from '../../../services/notices.js';

const INSERT_BIGRAM = "INSERT INTO Bigram VALUES ('文旦', '好吃', 1)";

let SQL;

beforeAll(async () => {
  SQL = await initSqlJs();
});

async function openDatabase(
  userDatabaseFile = createFakeUserDatabaseFile({SQL}),
) {
  const notices = createNotices();
  const database = await openUserDatabase({userDatabaseFile, notices});
  return {
    database,
    userDatabaseFile,
    simulator: userDatabaseFile.simulator,
    getNoticeCodes: () => notices.store.getState().codes,
  };
}

function getSchemaVersion(database) {
  return database.getAllSync('PRAGMA user_version')[0].user_version;
}

test('gives a new file the current schema version', async () => {
  const {database} = await openDatabase();

  expect(getSchemaVersion(database)).toBe(SCHEMA_VERSION);
});

test('keeps the rows when the file is opened again', async () => {
  const {database, userDatabaseFile} = await openDatabase();
  database.runSync(INSERT_BIGRAM);
  database.closeSync();

  const reopened = await openDatabase(userDatabaseFile);

  expect(reopened.database.getAllSync('SELECT * FROM Bigram')).toHaveLength(1);
});

test('stays at the last complete version when a migration fails', () => {
  const database = createSqlJsDatabase(SQL);
  const migrations = ['CREATE TABLE a (x)', 'CREATE TABLE b (x); NOT SQL'];

  expect(() => migrateDatabase(database, migrations)).toThrow('syntax error');

  expect(getSchemaVersion(database)).toBe(1);
  expect(database.getAllSync('SELECT name FROM sqlite_schema')).toEqual([
    {name: 'a'},
  ]);
});

test('leaves the file of a newer schema version alone and uses memory', async () => {
  const userDatabaseFile = createFakeUserDatabaseFile({SQL});
  userDatabaseFile.open().execSync('PRAGMA user_version = 99');

  const {getNoticeCodes} = await openDatabase(userDatabaseFile);

  expect(getNoticeCodes()).toEqual(['userDatabaseUnavailable']);
  expect(getSchemaVersion(userDatabaseFile.open())).toBe(99);
});

test('quarantines a file that is not a database, with its bytes unchanged', async () => {
  const createBytes = () => new Uint8Array(4096).fill(7);

  const {simulator, getNoticeCodes} = await openDatabase(
    createFakeUserDatabaseFile({SQL, bytes: createBytes()}),
  );

  expect(simulator.quarantinedFiles).toEqual([createBytes()]);
  expect(getNoticeCodes()).toEqual(['userDatabaseReset']);
});

test('continues on a new file when a statement meets a damaged page', async () => {
  const original = await openDatabase();
  const pageByteCount = 4096;
  const bytes = original.simulator.readBytes().fill(0xff, pageByteCount);
  const {database, simulator, getNoticeCodes} = await openDatabase(
    createFakeUserDatabaseFile({SQL, bytes}),
  );

  expect(() =>
    database.withTransactionSync(() => database.runSync(INSERT_BIGRAM)),
  ).toThrow('malformed');

  expect(database.runSync(INSERT_BIGRAM).changes).toBe(1);
  expect(simulator.quarantinedFiles).toHaveLength(1);
  expect(getNoticeCodes()).toEqual(['userDatabaseReset']);
});

test('uses memory when each new file is corrupt too', async () => {
  const {database, simulator} = await openDatabase();

  for (let attempt = 0; attempt < 3; attempt++) {
    simulator.corruptFile();
    expect(() => database.runSync(INSERT_BIGRAM)).toThrow('malformed');
  }

  expect(database.isPersistent()).toBe(false);
});

test('uses memory and quarantines nothing when the disk is full at first run', async () => {
  const userDatabaseFile = createFakeUserDatabaseFile({SQL});
  userDatabaseFile.simulator.fillDisk();

  const {database, simulator} = await openDatabase(userDatabaseFile);

  expect(database.runSync(INSERT_BIGRAM).changes).toBe(1);
  expect(database.isPersistent()).toBe(false);
  expect(simulator.quarantinedFiles).toEqual([]);
});

test('throws the original error when SQLite has already rolled back', async () => {
  const {database} = await openDatabase();
  database.execSync('PRAGMA max_page_count = 1');

  expect(() =>
    database.withTransactionSync(() =>
      database.runSync('INSERT INTO RestoreJournal VALUES (zeroblob(100000))'),
    ),
  ).toThrow('disk is full');
});
