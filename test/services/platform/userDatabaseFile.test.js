import {Directory, File} from 'expo-file-system';
import {createUserDatabaseFile} from '../../../services/platform/userDatabaseFile.js';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/files/SQLite',
}));

test('renames the database together with its write-ahead log', () => {
  const directory = new Directory('file:///data/files/SQLite');
  directory.create({intermediates: true});
  new File(directory, 'user.db').write('pages');
  new File(directory, 'user.db-wal').write('frames');

  createUserDatabaseFile().quarantine();

  expect(
    directory
      .list()
      .map(file => file.name)
      .sort(),
  ).toEqual([
    expect.stringMatching(/^user-corrupt-\d+\.db$/),
    expect.stringMatching(/^user-corrupt-\d+\.db-wal$/),
  ]);
});
