import {openConversionData} from '../engine/conversion/conversionData.js';
import {parseNumberedPinyin} from '../engine/zhuyin/reading.js';

/** Keeps the substrings of a text within SQLite's 999 parameters. */
const MAX_SUGGESTION_LENGTH = 40;
/** ln(the corpus's word count): a word's log probability is its freq minus this. */
const TOTAL_FREQ = 17;

async function loadConversionData(lexiconFiles) {
  try {
    return openConversionData(await lexiconFiles.readConversionBytes());
  } catch {
    await lexiconFiles.deleteInstalledFiles();
    return openConversionData(await lexiconFiles.readConversionBytes());
  }
}

function getReading({pinyin, tones}) {
  const syllables = pinyin.split(' ');
  return parseNumberedPinyin(
    syllables.map((syllable, index) => syllable + tones[index]).join(' '),
  );
}

function listSubstrings(characters) {
  return characters.flatMap((_, start) =>
    Array.from({length: characters.length - start}, (__, index) =>
      characters.slice(start, start + index + 1).join(''),
    ),
  );
}

/** Returns the most probable sequence of `entries` that spells `text`, if any. */
function segmentText(text, entries) {
  const paths = [{score: 0, entries: []}];
  for (let start = 0; start < text.length; start++) {
    for (const entry of paths[start] ? entries : []) {
      const end = start + entry.hanzi.length;
      const score = paths[start].score + entry.freq - TOTAL_FREQ;
      const isBetter = !paths[end] || score > paths[end].score;
      if (isBetter && text.startsWith(entry.hanzi, start)) {
        paths[end] = {score, entries: [...paths[start].entries, entry]};
      }
    }
  }
  return paths[text.length]?.entries;
}

/**
 * Opens the bundled lexicon, reinstalling it once if its copy is damaged.
 * Typing needs only `conversionData`, so the database opens on first use.
 */
export async function openLexicon(lexiconFiles) {
  const conversionData = await loadConversionData(lexiconFiles);
  let databasePromise = null;

  /** Resolves the entries of `words`; a word's most probable reading is first. */
  async function findEntries(words) {
    databasePromise ??= lexiconFiles.openLexiconDatabase().catch(error => {
      databasePromise = null;
      throw error;
    });
    const database = await databasePromise;
    return database.getAllAsync(
      `SELECT hanzi, pinyin, tones, freq FROM LexiconEntry
       WHERE hanzi IN (${words.map(() => '?').join(', ')}) ORDER BY id`,
      words,
    );
  }

  /** Resolves the most probable reading, or null if a character is unknown. */
  async function suggestReading(hanzi) {
    const characters = [...hanzi];
    if (characters.length === 0 || characters.length > MAX_SUGGESTION_LENGTH) {
      return null;
    }
    const entries = await findEntries(listSubstrings(characters));
    return segmentText(hanzi, entries)?.map(getReading).join(' ') ?? null;
  }

  /** Resolves the syllables of `character`, most probable first. */
  async function getCharacterReadings(character) {
    return (await findEntries([character])).map(getReading);
  }

  return {conversionData, suggestReading, getCharacterReadings};
}
