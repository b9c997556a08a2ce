import {createCheckpoint} from '../database/chunks.js';
import {isCorruptionError} from '../database/sqliteErrors.js';
import {BIGRAM_TABLE, readPages, USER_WORD_TABLE} from '../database/tables.js';
import {WORD_COLUMNS} from './wordQueries.js';

/** Small, because start-up waits for the first page of each table. */
const PAGE_ROW_COUNT = 50;

/**
 * Returns `loadUserLexicon()`, which refills `userLexicon` from the tables: the
 * most used words and bigrams before it returns, and the rest in chunks. Its
 * promise never rejects. A later call stops an earlier one.
 */
export function createUserLexiconLoader({userDatabase, userLexicon, notices}) {
  let latestLoadId = 0;

  // Pages are read synchronously: an asynchronous page could arrive after one
  // of its words was deleted or counted again.
  function readByUsage(table, columns) {
    return readPages(userDatabase, table, {
      columns,
      key: table.usageKey,
      isDescending: true,
      pageRowCount: PAGE_ROW_COUNT,
    });
  }

  return async function loadUserLexicon() {
    const loadId = ++latestLoadId;
    const checkpoint = createCheckpoint(userDatabase.yieldToEvents);
    const wordPages = readByUsage(USER_WORD_TABLE, WORD_COLUMNS);
    const bigramPages = readByUsage(BIGRAM_TABLE, BIGRAM_TABLE.columns);
    userLexicon.clear();
    try {
      while (loadId === latestLoadId) {
        const words = wordPages.next().value ?? [];
        const bigrams = bigramPages.next().value ?? [];
        words.forEach(word => userLexicon.setWord(word));
        bigrams.forEach(bigram => userLexicon.setBigram(bigram));
        if (Math.max(words.length, bigrams.length) < PAGE_ROW_COUNT) {
          return;
        }
        await checkpoint(0);
      }
    } catch (error) {
      // userDatabase reports corruption itself.
      if (!isCorruptionError(error)) {
        notices.show('userDatabaseUnavailable');
      }
    }
  };
}
