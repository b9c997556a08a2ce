import fs from 'node:fs';
import {openConversionData} from '../../engine/conversion/conversionData.js';
import {createConverter} from '../../engine/conversion/converter.js';
import {createUserLexicon} from '../../engine/conversion/userLexicon.js';
import {cycleLastKeyRun} from '../../engine/input/multiTap.js';
import {createKeyRun} from '../../engine/zhuyin/keyRun.js';
import {
  findLayoutKey,
  findSymbolKey,
  getLayout,
} from '../../engine/zhuyin/layouts.js';
import {FIRST_TONE} from '../../engine/zhuyin/symbols.js';

const LAYOUT = getLayout('dachen26');
const DEFAULT_OPTIONS = {
  abbrevOn: true,
  toneOptional: true,
  singleTapOn: false,
};

export const conversionBytes = new Uint8Array(
  fs.readFileSync('assets/generated/conversion.bin'),
);

/** Each word of `runs` is one key run: 'r uuu' is R once, then U three times. */
export function parseKeyRuns(runs) {
  return runs.split(' ').flatMap(([letter, ...repeats]) => {
    const keyRun = createKeyRun(findLayoutKey(LAYOUT, letter).symbols);
    return repeats.reduce(cycleLastKeyRun, [keyRun]);
  });
}

/** The key runs of `symbols`, typed with a pause after each. */
export function spellKeyRuns(symbols) {
  return [...symbols].flatMap(symbol => {
    if (symbol === FIRST_TONE) {
      return createKeyRun([FIRST_TONE]);
    }
    const {letter, pressCount} = findSymbolKey(LAYOUT, symbol);
    return parseKeyRuns(letter.repeat(pressCount));
  });
}

/** The converter over the real lexicon. `input` is Zhuyin symbols or key runs. */
export function createTestConverter(settings) {
  const userLexicon = createUserLexicon();
  const conversionData = openConversionData(conversionBytes);
  const converter = createConverter({conversionData, userLexicon});

  function convert(input, options) {
    const keyRuns = typeof input === 'string' ? spellKeyRuns(input) : input;
    return converter.convert(keyRuns, {
      ...DEFAULT_OPTIONS,
      ...settings,
      ...options,
    });
  }

  function getAllCandidates(input, options) {
    const conversion = convert(input, options);
    return conversion.getCandidates(0, conversion.candidateCount);
  }

  const getAllTexts = (input, options) =>
    getAllCandidates(input, options).map(({text}) => text);

  return {
    ...converter,
    userLexicon,
    convert,
    getAllCandidates,
    getAllTexts,
    getFirstPage: (input, options) => getAllTexts(input, options).slice(0, 5),
    getFirstText: (input, options) => getAllTexts(input, options)[0],
  };
}
