import {createNodePlatform} from '../../dev/fakes/createNodePlatform.js';
import {openLexicon} from '../../services/lexicon.js';

let lexiconFiles;
let lexicon;

beforeAll(async () => {
  ({lexiconFiles} = await createNodePlatform());
  lexicon = await openLexicon(lexiconFiles);
});

afterEach(() => jest.restoreAllMocks());

async function readTruncatedBytes() {
  return (await lexiconFiles.readConversionBytes()).subarray(0, 1000);
}

describe('openLexicon', () => {
  test('reinstalls a truncated copy', async () => {
    const truncatedBytes = await readTruncatedBytes();
    jest
      .spyOn(lexiconFiles, 'readConversionBytes')
      .mockResolvedValueOnce(truncatedBytes);
    jest.spyOn(lexiconFiles, 'deleteInstalledFiles');

    await openLexicon(lexiconFiles);

    expect(lexiconFiles.deleteInstalledFiles).toHaveBeenCalledTimes(1);
  });

  test('rejects when the reinstalled copy is truncated too', async () => {
    const truncatedBytes = await readTruncatedBytes();
    jest
      .spyOn(lexiconFiles, 'readConversionBytes')
      .mockResolvedValue(truncatedBytes);

    await expect(openLexicon(lexiconFiles)).rejects.toThrow('truncated');
  });

  test('does not open the database', async () => {
    jest.spyOn(lexiconFiles, 'openLexiconDatabase');

    await openLexicon(lexiconFiles);

    expect(lexiconFiles.openLexiconDatabase).not.toHaveBeenCalled();
  });

  test('opens the database again after a failure', async () => {
    jest
      .spyOn(lexiconFiles, 'openLexiconDatabase')
      .mockRejectedValueOnce(new Error('ENOSPC'));
    const {suggestReading} = await openLexicon(lexiconFiles);
    await expect(suggestReading('好')).rejects.toThrow('ENOSPC');

    expect(await suggestReading('好')).toBe('ㄏㄠˇ');
  });
});

describe('suggestReading', () => {
  test.each([
    ['銀行', 'ㄧㄣˊ ㄏㄤˊ'],
    ['行動銀行', 'ㄒㄧㄥˊ ㄉㄨㄥˋ ㄧㄣˊ ㄏㄤˊ'],
    ['綠的', 'ㄌㄩˋ ㄉㄜ˙'],
  ])('reads %s word by word as %s', async (hanzi, expected) => {
    expect(await lexicon.suggestReading(hanzi)).toBe(expected);
  });

  test.each([
    ['empty text', ''],
    ['a character outside the lexicon', "好'A好"],
    ['oversized text', '好'.repeat(1000)],
  ])('resolves null for %s', async (_, hanzi) => {
    expect(await lexicon.suggestReading(hanzi)).toBeNull();
  });
});

describe('getCharacterReadings', () => {
  test('lists the most probable syllable first', async () => {
    expect(await lexicon.getCharacterReadings('都')).toEqual(['ㄉㄡ', 'ㄉㄨ']);
  });

  test('lists nothing for a character outside the lexicon', async () => {
    expect(await lexicon.getCharacterReadings('A')).toEqual([]);
  });
});
