import {createStore} from 'zustand/vanilla';
import {describeField} from '../../engine/input/field.js';
import {createClipTable} from './clipTable.js';
import {validateClipText} from './clipText.js';
import {MAX_FAVOURITE_COUNT} from './limits.js';

/**
 * Clipboard history and favourites. Each text is stored once, in one of the two.
 * A function that changes them returns null, or else an error code (a key of the
 * `clipboard` error strings) and changes nothing.
 */
export function createClipboard({
  userDatabase,
  imeBridge,
  settings,
  systemClipboard,
  notices,
}) {
  const table = createClipTable(userDatabase);
  const store = createStore(() => ({
    history: [],
    favourites: [],
    hasLoadFailed: false,
  }));
  let lastTime = 0;

  function reload() {
    try {
      store.setState({
        history: table.selectHistory(),
        favourites: table.selectFavourites(),
        hasLoadFailed: false,
      });
    } catch {
      store.setState({hasLoadFailed: true});
    }
  }

  function runWrite(write) {
    try {
      userDatabase.withTransactionSync(write);
    } catch {
      notices.show('saveFailed');
      return 'saveFailed';
    }
    reload();
    return null;
  }

  function findEntry(predicate) {
    const {history, favourites} = store.getState();
    return history.find(predicate) ?? favourites.find(predicate);
  }

  const findById = id => findEntry(entry => entry.id === id);
  const findByText = text => findEntry(entry => entry.text === text);

  /** Strictly increasing, even if the clock was set back. */
  function createTimestamp() {
    const [newestEntry] = store.getState().history;
    const newestTime = Date.parse(newestEntry?.createdAt) || 0;
    lastTime = Math.max(Date.now(), newestTime + 1, lastTime + 1);
    return new Date(lastTime).toISOString();
  }

  function saveEntry(entry) {
    const isNewFavourite = entry.pinned && !findById(entry.id)?.pinned;
    const favouriteCount = store.getState().favourites.length;
    if (isNewFavourite && favouriteCount >= MAX_FAVOURITE_COUNT) {
      return 'tooManyFavourites';
    }
    return runWrite(() => table.saveEntry(entry));
  }

  function saveFirstInHistory({id, text}) {
    const createdAt = createTimestamp();
    return saveEntry({id, text, pinned: false, sortOrder: null, createdAt});
  }

  function saveLastInFavourites({id, text, createdAt = createTimestamp()}) {
    const sortOrder = (store.getState().favourites.at(-1)?.sortOrder ?? -1) + 1;
    return saveEntry({id, text, pinned: true, sortOrder, createdAt});
  }

  /** The native module has already discarded clips marked as sensitive. */
  function recordClip({text, editor}) {
    const isRecordable =
      settings.store.getState().clipboardHistoryOn &&
      !describeField(editor).isPrivate &&
      validateClipText(text) === null;
    if (!isRecordable) {
      return;
    }
    if (store.getState().hasLoadFailed) {
      reload();
    }
    // Without the stored entries, a duplicate could not be recognized.
    const entry = findByText(text) ?? {text};
    if (!store.getState().hasLoadFailed && !entry.pinned) {
      saveFirstInHistory(entry);
    }
  }

  function addFavourite(text) {
    const entry = findByText(text) ?? {text};
    if (entry.pinned) {
      return 'duplicate';
    }
    return validateClipText(text) ?? saveLastInFavourites(entry);
  }

  function updateText(id, text) {
    const entry = findById(id);
    if (!entry) {
      return 'notFound';
    }
    if (text !== entry.text && findByText(text)) {
      return 'duplicate';
    }
    return validateClipText(text) ?? saveEntry({...entry, text});
  }

  /** An unpinned entry becomes the newest, so that it does not expire at once. */
  function setPinned(id, pinned) {
    const entry = findById(id);
    if (!entry) {
      return 'notFound';
    }
    if (entry.pinned === pinned) {
      return null;
    }
    return pinned ? saveLastInFavourites(entry) : saveFirstInHistory(entry);
  }

  function moveFavourite(id, targetIndex) {
    const ids = store.getState().favourites.map(entry => entry.id);
    if (!ids.includes(id)) {
      return 'notFound';
    }
    ids.splice(ids.indexOf(id), 1);
    ids.splice(Math.max(targetIndex, 0), 0, id);
    return runWrite(() => table.saveSortOrder(ids));
  }

  /** Undoes `deleteEntry`, unless the text has been stored again since. */
  function restoreEntry({text, pinned, sortOrder, createdAt}) {
    return findByText(text)
      ? null
      : saveEntry({text, pinned, sortOrder, createdAt});
  }

  reload();
  userDatabase.subscribeToReset(reload);
  imeBridge.subscribeToClips(recordClip);

  return {
    store,
    reload,
    addFavourite,
    updateText,
    setPinned,
    moveFavourite,
    restoreEntry,
    deleteEntry: id => runWrite(() => table.deleteEntry(id)),
    clearHistory: () => runWrite(table.deleteHistory),
    copyText: text => systemClipboard.writeText(text),
  };
}
