// SQLite and AsyncStorage share no transaction. A restore therefore fills
// staging tables, saves the old settings in RestoreJournal, writes the new
// settings, and then swaps the tables and clears the journal in one
// transaction. A journal row that is still there marks an unfinished restore.
//
// The keyboard's start-up imports this module, so it imports no parser.

import {
  BIGRAM_TABLE,
  CLIP_ENTRY_TABLE,
  USER_WORD_TABLE,
} from '../database/tables.js';
import {parseSettings} from '../settings/schema.js';

const RESTORED_TABLES = [USER_WORD_TABLE, BIGRAM_TABLE, CLIP_ENTRY_TABLE];

function getStagingName(table) {
  return `Staging${table.name}`;
}

/** Creates an empty table with the definition of `table`, and returns its descriptor. */
export function createStagingTable(userDatabase, table) {
  const name = getStagingName(table);
  const [{sql}] = userDatabase.getAllSync(
    'SELECT sql FROM sqlite_schema WHERE name = ?',
    [table.name],
  );
  userDatabase.execSync(sql.replace(table.name, name));
  return {...table, name};
}

/** Replaces the settings with `nextSettings`, and each table with its staging table. */
export async function commitRestore({userDatabase, settings}, nextSettings) {
  userDatabase.runSync('INSERT INTO RestoreJournal VALUES (?)', [
    JSON.stringify(settings.store.getState()),
  ]);
  await settings.replaceAll(nextSettings);
  userDatabase.withTransactionSync(() => {
    for (const table of RESTORED_TABLES) {
      userDatabase.execSync(`DROP TABLE ${table.name}`);
      userDatabase.execSync(
        `ALTER TABLE ${getStagingName(table)} RENAME TO ${table.name}`,
      );
    }
    userDatabase.execSync('DELETE FROM RestoreJournal');
  });
}

async function revertSettings(settings, previousJson) {
  const isReverted =
    previousJson === JSON.stringify(settings.store.getState()) ||
    (await settings.update(parseSettings(JSON.parse(previousJson))));
  if (!isReverted) {
    throw new Error('Could not write the settings of RestoreJournal');
  }
}

/** Puts back the journal's settings, if any, and drops the staging tables. */
export async function discardUnfinishedRestore({userDatabase, settings}) {
  const [journal] = userDatabase.getAllSync('SELECT * FROM RestoreJournal');
  if (journal) {
    await revertSettings(settings, journal.previousSettings);
    userDatabase.execSync('DELETE FROM RestoreJournal');
  }
  for (const table of RESTORED_TABLES) {
    userDatabase.execSync(`DROP TABLE IF EXISTS ${getStagingName(table)}`);
  }
}

/**
 * Undoes a restore that failed or whose process died. Never rejects: what it
 * cannot undo stays in the journal for the next start.
 */
export async function rollBackRestore(stores) {
  await Promise.allSettled([discardUnfinishedRestore(stores)]);
}
