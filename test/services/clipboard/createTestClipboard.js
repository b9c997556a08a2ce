import {createNodePlatform} from '../../../dev/fakes/createNodePlatform.js';
import {createClipboard} from '../../../services/clipboard/clipboard.js';
import {openUserDatabase} from '../../../services/database/userDatabase.js';
import {createImeBridge} from '../../../services/imeBridge/imeBridge.js';
import {createNotices} from '../../../services/notices.js';
import {openSettings} from '../../../services/settings/settings.js';

/** The clipboard service on real SQL. `beforeStart(simulator)` runs before JavaScript listens for clips. */
export async function createTestClipboard({beforeStart} = {}) {
  const platform = await createNodePlatform();
  const {imeModule, storage, systemClipboard, userDatabaseFile} = platform;
  const {simulator} = imeModule;
  beforeStart?.(simulator);

  const notices = createNotices();
  const settings = await openSettings({storage, notices});
  const userDatabase = await openUserDatabase({userDatabaseFile, notices});
  const imeBridge = createImeBridge(platform);
  const clipboard = createClipboard({
    userDatabase,
    imeBridge,
    settings,
    systemClipboard,
    notices,
  });
  await simulator.waitUntilIdle();

  async function copyTexts(texts) {
    for (const text of texts) {
      simulator.copyText(text);
      await simulator.waitUntilIdle();
    }
  }

  function getEntry(text) {
    const {history, favourites} = clipboard.store.getState();
    return [...history, ...favourites].find(entry => entry.text === text);
  }

  const getTexts = entries => entries.map(entry => entry.text);

  return {
    clipboard,
    notices,
    settings,
    simulator,
    userDatabase,
    userDatabaseFile,
    copyTexts,
    getEntry,
    getHistory: () => getTexts(clipboard.store.getState().history),
    getFavourites: () => getTexts(clipboard.store.getState().favourites),
    getStoredTexts: () =>
      getTexts(userDatabase.getAllSync('SELECT text FROM ClipEntry')),
  };
}

/** Returns 'clip 1' to 'clip <textCount>'. */
export function createTexts(textCount) {
  return Array.from({length: textCount}, (_, index) => `clip ${index + 1}`);
}
