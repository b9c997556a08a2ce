import {createBackup} from './backup/backup.js';
import {createBluetooth} from './bluetooth/bluetooth.js';
import {createTaskRunner} from './database/taskRunner.js';
import {createDictionaryTransfer} from './dictionary/dictionaryTransfer.js';

/**
 * Adds the services that only screens use. They are separate so that the
 * keyboard starts without evaluating the zip and text-file libraries.
 */
export function createAppServices(
  services,
  {files, contacts, subscribeToAppFocus},
) {
  return {
    ...services,
    backup: createBackup({...services, files}),
    bluetooth: createBluetooth(services),
    dictionaryTransfer: createDictionaryTransfer({
      ...services,
      files,
      contacts,
    }),
    subscribeToAppFocus,
    taskRunner: createTaskRunner(),
  };
}
