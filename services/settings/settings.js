import * as v from 'valibot';
import {createStore} from 'zustand/vanilla';
import {
  DEFAULT_SETTINGS,
  parseSettings,
  SETTING_KEYS,
  SETTING_SCHEMAS,
} from './schema.js';

const changesSchema = v.partial(v.strictObject(SETTING_SCHEMAS));

function parseStoredValue(json) {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

async function readSettings(storage, notices) {
  try {
    const entries = await storage.multiGet(SETTING_KEYS);
    return parseSettings(
      Object.fromEntries(
        entries.map(([key, json]) => [key, parseStoredValue(json)]),
      ),
    );
  } catch {
    notices.show('settingsUnreadable');
    return DEFAULT_SETTINGS;
  }
}

/** Loads the settings from `storage` (AsyncStorage): one JSON value a key. */
export async function openSettings({storage, notices}) {
  const storedSettings = await readSettings(storage, notices);
  const store = createStore(() => storedSettings);

  // On Android, multiSet is one SQLite transaction.
  function writeSettings(values) {
    return storage.multiSet(
      Object.entries(values).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    );
  }

  /** Applies `changes` at once, then stores them. Resolves false if the write fails. */
  async function update(changes) {
    store.setState(v.parse(changesSchema, changes));
    try {
      await writeSettings(changes);
      return true;
    } catch {
      notices.show('saveFailed');
      return false;
    }
  }

  /** Replaces every setting. If the write fails, rejects and changes nothing. */
  async function replaceAll(values) {
    const nextSettings = parseSettings(values);
    await writeSettings(nextSettings);
    store.setState(nextSettings);
  }

  return {store, update, replaceAll};
}
