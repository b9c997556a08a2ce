import AsyncStorage from '@react-native-async-storage/async-storage';
import {requireNativeModule} from 'expo';
import {subscribeToAppFocus} from './appFocus.js';
import {systemClipboard} from './clipboard.js';
import {createContacts} from './contacts.js';
import {createFiles} from './files.js';
import {createLexiconFiles} from './lexiconFiles.js';
import {createPermissions} from './permissions.js';
import {createUserDatabaseFile} from './userDatabaseFile.js';

/** Everything that the services need from the phone. */
export function createPlatform() {
  return {
    imeModule: requireNativeModule('BopomeloIme'),
    accessibilityModule: requireNativeModule('BopomeloAccessibility'),
    bluetoothModule: requireNativeModule('BopomeloBluetooth'),
    storage: AsyncStorage,
    lexiconFiles: createLexiconFiles(),
    userDatabaseFile: createUserDatabaseFile(),
    files: createFiles(),
    contacts: createContacts(),
    permissions: createPermissions(),
    systemClipboard,
    subscribeToAppFocus,
  };
}
