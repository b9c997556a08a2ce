import {MAX_HISTORY_COUNT} from './limits.js';

const HISTORY_ORDER = 'createdAt DESC, id DESC';

/** The SQL of the ClipEntry table. History is the unpinned rows, and favourites the pinned ones. */
export function createClipTable(database) {
  function selectEntries(pinned, order) {
    return database
      .getAllSync(
        `SELECT id, text, sortOrder, createdAt FROM ClipEntry
         WHERE pinned = ? ORDER BY ${order}`,
        [Number(pinned)],
      )
      .map(row => ({...row, pinned}));
  }

  /** Replaces the row `id`, or inserts a row if `id` is absent. */
  function saveEntry({id = null, text, pinned, sortOrder, createdAt}) {
    database.runSync(
      `INSERT OR REPLACE INTO ClipEntry (id, text, pinned, sortOrder, createdAt)
       VALUES (?, ?, ?, ?, ?)`,
      [id, text, Number(pinned), sortOrder, createdAt],
    );
    database.runSync(
      `DELETE FROM ClipEntry WHERE id IN (
         SELECT id FROM ClipEntry WHERE pinned = 0
         ORDER BY ${HISTORY_ORDER} LIMIT -1 OFFSET ?)`,
      [MAX_HISTORY_COUNT],
    );
  }

  function saveSortOrder(ids) {
    ids.forEach((id, sortOrder) =>
      database.runSync('UPDATE ClipEntry SET sortOrder = ? WHERE id = ?', [
        sortOrder,
        id,
      ]),
    );
  }

  return {
    saveEntry,
    saveSortOrder,
    selectHistory: () => selectEntries(false, HISTORY_ORDER),
    selectFavourites: () => selectEntries(true, 'sortOrder, id'),
    deleteEntry: id =>
      database.runSync('DELETE FROM ClipEntry WHERE id = ?', [id]),
    deleteHistory: () =>
      database.runSync('DELETE FROM ClipEntry WHERE pinned = 0'),
  };
}
