import {CHUNK_ROW_COUNT} from '../../../services/database/chunks.js';
import {createUserLexicon} from '../../../engine/conversion/userLexicon.js';
import {createUserDictionary} from '../../../services/dictionary/userDictionary.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';
import {
  createLargeFile,
  createUserData,
  MADOU,
  POMELO,
} from '../../support/userData.js';

const HOMOPHONE = {hanzi: '擬郝', zhuyin: 'ㄋㄧˇ ㄏㄠˇ'};
const HOMOPHONE_KEYS = 's u c l';

describe('recordCommit', () => {
  test('adds 1 to the frequency of a word at each commit', async () => {
    const {userDictionary, getWords} = await createUserData();

    userDictionary.recordCommit({words: [POMELO], previousWord: null});
    userDictionary.recordCommit({words: [POMELO], previousWord: null});

    expect(getWords('hanzi, pinyin, initials, freq, source')).toEqual([
      {
        hanzi: '文旦',
        pinyin: 'wen dan',
        initials: 'w d',
        freq: 2,
        source: 'learned',
      },
    ]);
  });

  test('counts each word pair of a sentence, from the previous word on', async () => {
    const {userDictionary, getBigrams} = await createUserData();

    userDictionary.recordCommit({words: [MADOU, POMELO], previousWord: '買'});

    expect(getBigrams()).toEqual([
      {prev: '買', next: '麻豆', count: 1},
      {prev: '麻豆', next: '文旦', count: 1},
    ]);
  });

  test('learns an assembled phrase as a word', async () => {
    const {userDictionary, getWords} = await createUserData();
    const phrase = {hanzi: '麻豆文旦', zhuyin: 'ㄇㄚˊ ㄉㄡˋ ㄨㄣˊ ㄉㄢˋ'};

    userDictionary.recordCommit({
      words: [POMELO],
      previousWord: '麻豆',
      phrase,
    });

    expect(getWords()).toEqual([POMELO, phrase]);
  });

  test('writes no word when the bigram write fails', async () => {
    const {userDictionary, databaseSimulator, getWords} =
      await createUserData();
    databaseSimulator.injectFault(({sql}) =>
      sql.includes('Bigram') ? 'disk I/O error' : null,
    );

    userDictionary.recordCommit({words: [POMELO], previousWord: '麻豆'});

    expect(getWords()).toEqual([]);
  });
});

describe('editing', () => {
  test('offers an added word first among its homophones', async () => {
    const keyboard = await createTestKeyboard();

    keyboard.services.userDictionary.addWord(HOMOPHONE);
    await keyboard.pressKeys(HOMOPHONE_KEYS);

    expect(keyboard.getCandidates()[0]).toBe('擬郝');
  });

  test('stops offering a deleted word at the next key', async () => {
    const keyboard = await createTestKeyboard();
    keyboard.services.userDictionary.addWord(HOMOPHONE);
    await keyboard.pressKeys('s u c');

    keyboard.services.userDictionary.deleteWord(HOMOPHONE);
    await keyboard.pressKeys('l');

    expect(keyboard.getCandidates()).not.toContain('擬郝');
  });

  test('offers only the new form of an edited word', async () => {
    const keyboard = await createTestKeyboard();
    const {userDictionary} = keyboard.services;
    userDictionary.addWord(HOMOPHONE);

    userDictionary.updateWord(HOMOPHONE, {...HOMOPHONE, hanzi: '旎郝'});
    await keyboard.pressKeys(HOMOPHONE_KEYS);

    expect(keyboard.getCandidates()[0]).toBe('旎郝');
    expect(keyboard.getCandidates()).not.toContain('擬郝');
  });

  test('turns a learned word into a manual one when it is added', async () => {
    const {userDictionary, getWords} = await createUserData();
    userDictionary.recordCommit({words: [POMELO], previousWord: null});

    userDictionary.addWord({...POMELO, freq: 9});

    expect(getWords('freq, source')).toEqual([{freq: 9, source: 'manual'}]);
  });

  test('stops predicting a deleted word', async () => {
    const {userDictionary, converter} = await createUserData();
    userDictionary.recordCommit({words: [HOMOPHONE], previousWord: '麻豆'});

    userDictionary.deleteWord(HOMOPHONE);

    expect(converter.predict(['麻豆'], 5).map(({text}) => text)).not.toContain(
      '擬郝',
    );
  });

  test('restores the word and its bigrams on undo', async () => {
    const {userDictionary, getSnapshot} = await createUserData();
    userDictionary.recordCommit({words: [MADOU, POMELO], previousWord: '買'});
    const expected = getSnapshot();

    userDictionary.undoDeletion(userDictionary.deleteWord(MADOU));

    expect(getSnapshot()).toEqual(expected);
  });

  test('restores a word on undo after another word took its id', async () => {
    const {userDictionary, getWords} = await createUserData();
    userDictionary.addWord(MADOU);
    const deletion = userDictionary.deleteWord(MADOU);
    userDictionary.addWord(POMELO);

    userDictionary.undoDeletion(deletion);

    expect(getWords()).toEqual([POMELO, MADOU]);
  });
});

describe('start-up', () => {
  const WORD_COUNT = CHUNK_ROW_COUNT * 3;

  async function startWithManyWords() {
    const userData = await createUserData();
    userData.userDictionary.addWord({...POMELO, freq: 50});
    userData.userDictionary.addWord({...MADOU, freq: 1});
    await userData.dictionaryTransfer.importBytes(createLargeFile(WORD_COUNT));
    const userLexicon = createUserLexicon();
    const userDictionary = createUserDictionary({...userData, userLexicon});
    return {userDictionary, userLexicon};
  }

  test('loads the most used words before the rest', async () => {
    const {userLexicon} = await startWithManyWords();

    expect(userLexicon.getWordsByHanzi('文旦')).toHaveLength(1);
    expect(userLexicon.getWordsByHanzi('麻豆')).toHaveLength(0);
  });

  test('loads every word while timers are stopped', async () => {
    const {userDictionary, userLexicon} = await startWithManyWords();

    jest.useFakeTimers();
    await userDictionary.waitUntilLoaded().finally(jest.useRealTimers);

    const loadedWords = userDictionary
      .searchWords('', 1000)
      .flatMap(({hanzi}) => userLexicon.getWordsByHanzi(hanzi));
    expect(loadedWords).toHaveLength(WORD_COUNT + 2);
  });

  test('does not load a word that was deleted during loading', async () => {
    const {userDictionary, userLexicon} = await startWithManyWords();

    userDictionary.deleteWord(MADOU);
    await userDictionary.waitUntilLoaded();

    expect(userLexicon.getWordsByHanzi('麻豆')).toHaveLength(0);
  });
});
