import {createTextEditor} from '../../../dev/fakes/ime/createTextEditor.js';
import {MAX_CLIP_LENGTH} from '../../../services/clipboard/limits.js';
import {createTestClipboard, createTexts} from './createTestClipboard.js';

afterEach(() => jest.restoreAllMocks());

describe('order and expiry', () => {
  test('lists the newest copy first', async () => {
    const {copyTexts, getHistory} = await createTestClipboard();

    await copyTexts(['一', '二', '三']);

    expect(getHistory()).toEqual(['三', '二', '一']);
  });

  test('moves a duplicate to the top', async () => {
    const {copyTexts, getHistory} = await createTestClipboard();

    await copyTexts(['一', '二', '一']);

    expect(getHistory()).toEqual(['一', '二']);
  });

  test('lists a new copy first after the clock is set back', async () => {
    const {copyTexts, getHistory} = await createTestClipboard();
    await copyTexts(['一']);

    jest.spyOn(Date, 'now').mockReturnValue(0);
    await copyTexts(['二']);

    expect(getHistory()).toEqual(['二', '一']);
  });

  test('keeps the newest 100 entries besides an older pinned one', async () => {
    const {clipboard, copyTexts, getFavourites, getHistory} =
      await createTestClipboard();
    clipboard.addFavourite('地址');

    await copyTexts(createTexts(105));

    expect(getHistory()).toEqual(createTexts(105).slice(5).reverse());
    expect(getFavourites()).toEqual(['地址']);
  });

  test('does not add the text of a favourite to the history', async () => {
    const {clipboard, copyTexts, getHistory} = await createTestClipboard();
    clipboard.addFavourite('地址');

    await copyTexts(['地址']);

    expect(getHistory()).toEqual([]);
  });

  test('clearHistory keeps only the favourites', async () => {
    const {clipboard, copyTexts, getStoredTexts} = await createTestClipboard();
    clipboard.addFavourite('地址');
    await copyTexts(['一', '二']);

    clipboard.clearHistory();

    expect(getStoredTexts()).toEqual(['地址']);
  });
});

describe('privacy', () => {
  test('stores nothing while recording is off', async () => {
    const {copyTexts, getStoredTexts, settings} = await createTestClipboard();
    await settings.update({clipboardHistoryOn: false});

    await copyTexts(['一']);

    expect(getStoredTexts()).toEqual([]);
  });

  test('does not store a clip marked as sensitive', async () => {
    const {getStoredTexts, simulator} = await createTestClipboard();

    simulator.copyText('secret', {isSensitive: true});
    await simulator.waitUntilIdle();

    expect(getStoredTexts()).toEqual([]);
  });

  describe.each(['password', 'incognito'])('in a %s field', fieldType => {
    function copySecretThenPublicText(simulator) {
      simulator.focusEditor(createTextEditor({fieldType}));
      simulator.copyText('secret');
      simulator.focusEditor(createTextEditor({fieldType: 'text'}));
      simulator.copyText('public');
    }

    test('a copy is not stored, even if the focus moves before it is delivered', async () => {
      const {getStoredTexts, simulator} = await createTestClipboard();

      copySecretThenPublicText(simulator);
      await simulator.waitUntilIdle();

      expect(getStoredTexts()).toEqual(['public']);
    });

    test('a copy buffered before JavaScript starts is not stored', async () => {
      const {getStoredTexts} = await createTestClipboard({
        beforeStart: copySecretThenPublicText,
      });

      expect(getStoredTexts()).toEqual(['public']);
    });
  });
});

describe('text', () => {
  test.each([
    ['SQL', "'); DROP TABLE ClipEntry; --"],
    ['surrounding whitespace', '\t第一行\r\n第二行 '],
    ['emoji', '👨‍👩‍👧𠮷'],
    ['leading zeros', '0912345678'],
    ['the maximum length', '字'.repeat(MAX_CLIP_LENGTH)],
  ])('stores text with %s unchanged', async (_, text) => {
    const {copyTexts, getStoredTexts} = await createTestClipboard();

    await copyTexts([text]);

    expect(getStoredTexts()).toEqual([text]);
  });

  test.each([
    ['blank', ' \n\u3000'],
    ['oversized', '字'.repeat(MAX_CLIP_LENGTH + 1)],
    ['binary', 'a\0b'],
  ])('does not store %s text', async (_, text) => {
    const {copyTexts, getStoredTexts} = await createTestClipboard();

    await copyTexts([text]);

    expect(getStoredTexts()).toEqual([]);
  });
});

describe('storage failures', () => {
  test('a copy on a full disk raises a notice and keeps the history', async () => {
    const {copyTexts, getHistory, notices, userDatabaseFile} =
      await createTestClipboard();
    await copyTexts(['一']);

    userDatabaseFile.simulator.fillDisk();
    await copyTexts(['二']);

    expect(notices.store.getState().codes).toEqual(['saveFailed']);
    expect(getHistory()).toEqual(['一']);
  });

  test('recognizes a duplicate after a failed read', async () => {
    const {copyTexts, getStoredTexts, userDatabase} =
      await createTestClipboard();
    jest.spyOn(userDatabase, 'getAllSync').mockImplementationOnce(() => {
      throw new Error('disk I/O error');
    });

    await copyTexts(['一', '一']);

    expect(getStoredTexts()).toEqual(['一']);
  });

  test('records into the new database after a corrupt one is replaced', async () => {
    const {copyTexts, getHistory, userDatabaseFile} =
      await createTestClipboard();
    await copyTexts(['一']);

    userDatabaseFile.simulator.corruptFile();
    await copyTexts(['二', '三']);

    expect(getHistory()).toEqual(['三']);
  });
});
