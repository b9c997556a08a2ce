import {createStore} from 'zustand/vanilla';
import {createFakeAccessibilityModule} from './createFakeAccessibilityModule.js';
import {createFakeBluetoothModule} from './createFakeBluetoothModule.js';
import {createFakeContacts} from './createFakeContacts.js';
import {createFakeFiles} from './createFakeFiles.js';
import {createFakePermissions} from './createFakePermissions.js';
import {createFakeStorage} from './createFakeStorage.js';
import {createFakeUserDatabaseFile} from './createFakeUserDatabaseFile.js';
import {createSqlJsDatabase} from './createSqlJsDatabase.js';
import {createFakeImeModule} from './ime/createFakeImeModule.js';
import {createFakeSystemClipboard} from './ime/createFakeSystemClipboard.js';

/**
 * Stands in for services/platform/createPlatform.js. `SQL` is sql.js, and
 * `readGeneratedFile(fileName)` resolves the bytes of a file in assets/generated/.
 */
export function createFakePlatform({SQL, readGeneratedFile}, overrides = {}) {
  const imeModule = overrides.imeModule ?? createFakeImeModule();
  const appFocus = createStore(() => true);

  return {
    imeModule,
    accessibilityModule: createFakeAccessibilityModule(),
    bluetoothModule: createFakeBluetoothModule(),
    storage: createFakeStorage(),
    lexiconFiles: {
      readConversionBytes: () => readGeneratedFile('conversion.bin'),
      openLexiconDatabase: async () =>
        createSqlJsDatabase(SQL, await readGeneratedFile('lexicon.db')),
      // The files are read in place, so there is no copy to delete.
      deleteInstalledFiles: async () => {},
    },
    userDatabaseFile: createFakeUserDatabaseFile({SQL}),
    files: createFakeFiles(),
    contacts: createFakeContacts(),
    permissions: createFakePermissions(),
    systemClipboard: createFakeSystemClipboard(imeModule),
    subscribeToAppFocus: listener =>
      appFocus.subscribe(isFocused => listener(isFocused)),
    simulator: {setAppFocus: isFocused => appFocus.setState(isFocused)},
    ...overrides,
  };
}
