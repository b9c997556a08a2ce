import {DISK_FULL_MESSAGE} from '../../../dev/fakes/createFakeUserDatabaseFile.js';
import {
  createLargeFile,
  createUserData,
  MADOU,
  POMELO,
} from '../../support/userData.js';

let backupFile;

beforeAll(async () => {
  const source = await createUserData({settings: {multiTapMs: 900}});
  await source.dictionaryTransfer.importBytes(createLargeFile(300));
  source.userDictionary.recordCommit({words: [POMELO], previousWord: '新'});
  source.insertClip('new clip');
  backupFile = await source.exportBackup();
});

async function createOldData() {
  const userData = await createUserData({settings: {script: 'simp'}});
  userData.userDictionary.recordCommit({words: [MADOU], previousWord: '舊'});
  userData.insertClip('old clip');
  return {...userData, expected: userData.getSnapshot()};
}

/** The number of SQL statements that a restore runs, up to its COMMIT. */
async function countRestoreStatements() {
  const {databaseSimulator, restoreBackup} = await createOldData();
  const statements = [];
  databaseSimulator.injectFault(({sql}) => {
    statements.push(sql);
    return null;
  });
  await restoreBackup(backupFile);
  expect(statements).toContain('COMMIT');
  return statements.indexOf('COMMIT') + 1;
}

test('keeps the old data when any one statement of a restore fails', async () => {
  const statementCount = await countRestoreStatements();

  for (let failingIndex = 0; failingIndex < statementCount; failingIndex++) {
    const {databaseSimulator, restoreBackup, getSnapshot, expected} =
      await createOldData();
    let index = 0;
    databaseSimulator.injectFault(() =>
      index++ === failingIndex ? DISK_FULL_MESSAGE : null,
    );

    await expect(restoreBackup(backupFile)).rejects.toThrow();

    expect(getSnapshot()).toEqual(expected);
  }
});

test('starts with the old data when the process died at any statement of a restore', async () => {
  const statementCount = await countRestoreStatements();

  for (let fatalIndex = 0; fatalIndex < statementCount; fatalIndex++) {
    const userData = await createOldData();
    const {storage} = userData.platform;
    const {multiSet} = storage;
    let index = 0;
    // After its death the process writes nothing, and SQLite discards the open transaction.
    userData.databaseSimulator.injectFault(({sql}) =>
      index++ >= fatalIndex && sql !== 'ROLLBACK' ? 'terminated' : null,
    );
    storage.multiSet = async entries => index > fatalIndex || multiSet(entries);
    await expect(userData.restoreBackup(backupFile)).rejects.toThrow();
    userData.databaseSimulator.clearFault();
    storage.multiSet = multiSet;

    const restarted = await userData.restartProcess();

    expect(restarted.getSnapshot()).toEqual(userData.expected);
  }
});

test('keeps the old data when the settings cannot be written', async () => {
  const {platform, restoreBackup, getSnapshot, expected} =
    await createOldData();
  jest
    .spyOn(platform.storage, 'multiSet')
    .mockRejectedValue(new Error(DISK_FULL_MESSAGE));

  await expect(restoreBackup(backupFile)).rejects.toMatchObject({
    code: 'diskFull',
  });

  expect(getSnapshot()).toEqual(expected);
});

test('keeps a setting that is changed after a restore failed to write the settings', async () => {
  const {platform, restoreBackup, settings, restartProcess} =
    await createOldData();
  const multiSet = jest
    .spyOn(platform.storage, 'multiSet')
    .mockRejectedValue(new Error(DISK_FULL_MESSAGE));
  await expect(restoreBackup(backupFile)).rejects.toThrow();
  multiSet.mockRestore();

  await settings.update({theme: 'dark'});
  const restarted = await restartProcess();

  expect(restarted.settings.store.getState().theme).toBe('dark');
});

test('keeps the old data and no staging table when a restore is cancelled', async () => {
  const {userDatabase, restoreBackup, getSnapshot, expected} =
    await createOldData();
  const controller = new AbortController();

  const result = restoreBackup(backupFile, {
    signal: controller.signal,
    onProgress: progress => progress > 0.4 && controller.abort(),
  });

  await expect(result).rejects.toMatchObject({code: 'cancelled'});
  expect(getSnapshot()).toEqual(expected);
  expect(
    userDatabase.getAllSync(
      "SELECT name FROM sqlite_schema WHERE name LIKE 'Staging%'",
    ),
  ).toEqual([]);
});

test('keeps a commit that is typed during a restore', async () => {
  const {userDictionary, restoreBackup, getWords} = await createOldData();
  const typedWord = {hanzi: '柚子', zhuyin: 'ㄧㄡˋ ㄗ˙'};
  const onProgress = jest
    .fn()
    .mockImplementationOnce(() =>
      userDictionary.recordCommit({words: [typedWord]}),
    );

  await restoreBackup(backupFile, {onProgress});

  expect(getWords()).toContainEqual(typedWord);
});

test('refuses to back up the in-memory fallback', async () => {
  const userData = await createOldData();
  userData.databaseSimulator.injectFault(() => 'unable to open database file');

  const restarted = await userData.restartProcess();

  await expect(restarted.exportBackup()).rejects.toMatchObject({
    code: 'storageUnavailable',
  });
});
