import AsyncStorage from '@react-native-async-storage/async-storage';
import * as indexedStorage from 'idb-keyval';
import initSqlJs from 'sql.js';
import {createFakePlatform} from '../fakes/createFakePlatform.js';
import {createFakeUserDatabaseFile} from '../fakes/createFakeUserDatabaseFile.js';
import {createFakeImeModule} from '../fakes/ime/createFakeImeModule.js';
import {browserFiles} from './browserFiles.js';

const USER_DATABASE_KEY = 'userDatabase';

const GENERATED_FILE_URLS = {
  'conversion.bin': require('../../assets/generated/conversion.bin'),
  'lexicon.db': require('../../assets/generated/lexicon.db'),
};

async function readGeneratedFile(fileName) {
  const response = await fetch(GENERATED_FILE_URLS[fileName], {
    cache: 'no-store',
  });
  return new Uint8Array(await response.arrayBuffer());
}

/** The fake platform, with settings and the user database kept across reloads. */
export async function createBrowserPlatform({buildInfo}) {
  const SQL = await initSqlJs({
    locateFile: () => require('sql.js/dist/sql-wasm-browser.wasm'),
  });

  return createFakePlatform(
    {SQL, readGeneratedFile},
    {
      imeModule: createFakeImeModule({buildInfo}),
      storage: AsyncStorage,
      userDatabaseFile: createFakeUserDatabaseFile({
        SQL,
        bytes: await indexedStorage.get(USER_DATABASE_KEY),
        onChange: bytes => indexedStorage.set(USER_DATABASE_KEY, bytes),
      }),
      files: browserFiles,
    },
  );
}
