import {createStore} from 'zustand/vanilla';
import {createCheckpoint, forEachChunk} from '../database/chunks.js';
import {isCorruptionError} from '../database/sqliteErrors.js';
import {
  BIGRAM_TABLE,
  countRows,
  insertRows,
  mapPages,
  USER_WORD_TABLE,
} from '../database/tables.js';
import {MAX_FREQUENCY, MAX_WORD_COUNT} from './limits.js';
import {UserDataError} from './userDataError.js';
import {createUserLexiconLoader} from './userLexiconLoader.js';
import {
  deleteOrphanedBigrams,
  deleteUnusedWordRows,
  deleteWordRow,
  incrementBigram,
  insertOrIncrementWord,
  insertOrPromoteWord,
  updateWordRow,
  WORD_COLUMNS,
} from './wordQueries.js';
import {toWordRow, validateHanzi} from './wordSchema.js';
import {searchWords} from './wordSearch.js';

function isLearnable(hanzi) {
  return Boolean(hanzi) && validateHanzi(hanzi) === null;
}

/**
 * The user's words and bigrams. Each change is written to `userDatabase` and
 * then applied to `userLexicon`, which the converter reads. `store.revision`
 * grows with each change.
 */
export function createUserDictionary({
  userDatabase,
  userLexicon,
  converter,
  notices,
}) {
  const store = createStore(() => ({revision: 0}));
  const loadUserLexicon = createUserLexiconLoader({
    userDatabase,
    userLexicon,
    notices,
  });
  let loadPromise = loadUserLexicon();

  function applyChanges({deletedWords = [], words = [], bigrams = []}) {
    deletedWords.forEach(word => userLexicon.deleteWord(word));
    words.forEach(word => userLexicon.setWord(word));
    bigrams.forEach(bigram => userLexicon.setBigram(bigram));
    store.setState(({revision}) => ({revision: revision + 1}));
  }

  /** Call after the tables were replaced. */
  function reload() {
    loadPromise = loadUserLexicon();
    applyChanges({});
  }

  /** Wraps a write of the keyboard, which must not interrupt typing. */
  function withFailureNotice(write) {
    return argument => {
      try {
        write(argument);
      } catch (error) {
        // userDatabase reports corruption itself.
        if (!isCorruptionError(error)) {
          notices.show('saveFailed');
        }
      }
    };
  }

  /** A word without a freq starts first among its homophones. */
  function createWord({hanzi, zhuyin, freq}, source, createdAt) {
    const initialFrequency =
      freq ?? converter?.getTopRankFrequency({hanzi, zhuyin}) ?? 1;
    return {
      hanzi,
      zhuyin,
      freq: Math.min(initialFrequency, MAX_FREQUENCY),
      source,
      createdAt: createdAt ?? new Date().toISOString(),
    };
  }

  const commitListeners = new Set();

  function recordCommit(commit) {
    const {words, previousWord, phrase} = commit;
    const learnedWords = (phrase ? [...words, phrase] : words)
      .filter(({hanzi}) => isLearnable(hanzi))
      .map(word => createWord({...word, freq: 1}, 'learned'));
    const pairs = words
      .map(({hanzi}, index) => [words[index - 1]?.hanzi ?? previousWord, hanzi])
      .filter(pair => pair.every(isLearnable));
    applyChanges(
      userDatabase.withTransactionSync(() => ({
        words: learnedWords.map(word =>
          insertOrIncrementWord(userDatabase, word),
        ),
        bigrams: pairs.map(pair => incrementBigram(userDatabase, ...pair)),
      })),
    );
    commitListeners.forEach(listener => listener(commit));
  }

  /** Calls `listener` with the argument of each successful recordCommit. */
  function subscribeToCommits(listener) {
    commitListeners.add(listener);
    return () => commitListeners.delete(listener);
  }

  function addWord(word) {
    applyChanges({
      words: [insertOrPromoteWord(userDatabase, createWord(word, 'manual'))],
    });
  }

  /** Returns false, and changes nothing, if `word` duplicates another word. */
  function updateWord(previousWord, word) {
    const row = updateWordRow(
      userDatabase,
      previousWord,
      createWord(word, previousWord.source),
    );
    if (row) {
      applyChanges({deletedWords: [previousWord], words: [row]});
    }
    return Boolean(row);
  }

  /** Deletes a word and its predictions. Returns the argument for undoDeletion. */
  function deleteWord(word) {
    const deletion = userDatabase.withTransactionSync(() => ({
      words: deleteWordRow(userDatabase, word),
      bigrams: deleteOrphanedBigrams(userDatabase, word.hanzi),
    }));
    applyChanges({
      deletedWords: deletion.words,
      bigrams: deletion.bigrams.map(bigram => ({...bigram, count: 0})),
    });
    return deletion;
  }

  function undoDeletion({words, bigrams}) {
    applyChanges(
      userDatabase.withTransactionSync(() => ({
        words: words.map(word => insertOrPromoteWord(userDatabase, word)),
        bigrams: insertRows(
          userDatabase,
          BIGRAM_TABLE,
          bigrams,
          BIGRAM_TABLE.columns,
        ),
      })),
    );
  }

  /**
   * Adds, in chunks, the `words` that the dictionary lacks, and resolves their
   * count. If cancelled or failed, removes them again, except any typed meanwhile.
   */
  async function addWords(words, source, checkpoint) {
    const createdAt = new Date().toISOString();
    const freeRowCount = MAX_WORD_COUNT - countWords();
    const addedRows = [];
    try {
      await forEachChunk(words, checkpoint, chunk => {
        const rows = insertRows(
          userDatabase,
          USER_WORD_TABLE,
          chunk.map(word => toWordRow(createWord(word, source, createdAt))),
          WORD_COLUMNS,
        );
        addedRows.push(...rows);
        rows.forEach(row => userLexicon.setWord(row));
        if (addedRows.length > freeRowCount) {
          throw new UserDataError('dictionaryFull', {
            maxWordCount: MAX_WORD_COUNT,
          });
        }
      });
      return addedRows.length;
    } catch (error) {
      await removeUnusedWords(addedRows);
      throw error;
    } finally {
      applyChanges({});
    }
  }

  function removeUnusedWords(rows) {
    const checkpoint = createCheckpoint(userDatabase.yieldToEvents);
    return forEachChunk(rows, checkpoint, chunk =>
      deleteUnusedWordRows(userDatabase, chunk).forEach(row =>
        userLexicon.deleteWord(row),
      ),
    );
  }

  function countWords() {
    return countRows(userDatabase, USER_WORD_TABLE);
  }

  userDatabase.subscribeToReset(reload);

  return {
    store,
    recordCommit: withFailureNotice(recordCommit),
    forgetWord: withFailureNotice(deleteWord),
    subscribeToCommits,
    addWord,
    addWords,
    updateWord,
    deleteWord,
    undoDeletion,
    countWords,
    searchWords: (query, limit) => searchWords(userDatabase, query, limit),
    mapWordPages: (checkpoint, mapPage) =>
      mapPages(userDatabase, USER_WORD_TABLE, checkpoint, mapPage),
    yieldToEvents: userDatabase.yieldToEvents,
    reload,
    waitUntilLoaded: () => loadPromise,
  };
}
