import {createKeyboardDriver} from '../../dev/replay/createKeyboardDriver.js';
import {parseKeyScript} from '../../dev/replay/keyScript.js';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 50;
const KEY_EVENT_INTERVAL_MS = 20;

/**
 * The replay driver, with more ways to type. Every option other than
 * `fieldType` and `platformOverrides` is a setting.
 */
export async function createTestKeyboard({
  fieldType,
  platformOverrides,
  ...settings
} = {}) {
  const driver = await createKeyboardDriver({
    settings,
    fieldType,
    platformOverrides,
  });
  const {inputController, userDatabase} = driver.services;

  async function pressSoftKeys(script) {
    for (const {intervalMs, keyNames} of parseKeyScript(script)) {
      const eventTime = driver.advanceClock(intervalMs);
      inputController.pressSoftKey({key: keyNames[0], eventTime});
    }
    await driver.waitUntilIdle();
  }

  /** Sends separate key events, as in 'Alt:down w:down Alt:up w:up'. */
  async function sendKeyEvents(script) {
    for (const token of script.split(' ')) {
      driver.advanceClock(KEY_EVENT_INTERVAL_MS);
      driver.dispatchKey(...token.split(':'));
    }
    await driver.waitUntilIdle();
  }

  /** Holds `keyName` until it has auto-repeated `repeatCount` times. */
  async function holdKey(keyName, repeatCount) {
    await sendKeyEvents(`${keyName}:down`);
    driver.advanceClock(REPEAT_DELAY_MS);
    for (let count = 1; count <= repeatCount; count++) {
      driver.dispatchKey(keyName, 'down', {repeatCount: count});
      driver.advanceClock(REPEAT_INTERVAL_MS);
    }
    await sendKeyEvents(`${keyName}:up`);
  }

  return {
    ...driver,
    simulator: driver.platform.imeModule.simulator,
    controller: inputController,
    pressSoftKeys,
    sendKeyEvents,
    holdKey,
    getSettings: driver.services.settings.store.getState,
    getUserWords: () =>
      userDatabase.getAllSync('SELECT hanzi, freq FROM UserWord ORDER BY id'),
    getBigrams: () =>
      userDatabase.getAllSync('SELECT prev, next, count FROM Bigram'),
  };
}
