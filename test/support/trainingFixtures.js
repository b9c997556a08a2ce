import {
  openLanguageModel,
  STATE_LENGTH,
} from '../../engine/conversion/languageModel/languageModel.js';
import {parseLexicon} from '../../scripts/lexicon/parseLexicon.js';
import {TRAINING_SETTINGS} from '../../scripts/training/settings.js';
import {trainModel} from '../../scripts/training/trainModel.js';

/** Turns `{hanzi: {zhuyin: weight}}` into a parsed dictionary. */
export function createDictionary(entries = {}) {
  return new Map(
    Object.entries(entries).map(([hanzi, readings]) => [
      hanzi,
      new Map(Object.entries(readings)),
    ]),
  );
}

const DICTIONARIES = {
  chewing: createDictionary({
    我: {ㄨㄛˇ: 9},
    你: {ㄋㄧˇ: 9},
    在: {ㄗㄞˋ: 9},
    再: {ㄗㄞˋ: 9},
    家: {ㄐㄧㄚ: 9},
    來: {ㄌㄞˊ: 9},
    笨: {ㄅㄣˋ: 9},
    明天: {'ㄇㄧㄥˊ ㄊㄧㄢ': 9},
    臺南: {'ㄊㄞˊ ㄋㄢˊ': 9},
    我家: {'ㄨㄛˇ ㄐㄧㄚ': 9},
    鯨魚: {'ㄐㄧㄥ ㄩˊ': 9},
  }),
  terra: createDictionary(),
  essay: new Map(),
};

export const TINY_NETWORK_SETTINGS = {
  ...TRAINING_SETTINGS.network,
  contextRowCounts: [16, 8, 4],
  outputRowCount: 16,
  characterRowCount: 16,
};

export function createSource(text, overrides) {
  return {text, weight: 1, passCount: 10, styleShare: 0.5, ...overrides};
}

export function trainTinyFiles(sources) {
  const settings = {...TRAINING_SETTINGS, network: TINY_NETWORK_SETTINGS};
  return trainModel({sources, dictionaries: DICTIONARIES, settings});
}

/** Trains on a tiny dictionary and opens the result. */
export function trainTinyModel(sources) {
  const {lexiconText, languageModelBytes} = trainTinyFiles(sources);
  const entries = parseLexicon(lexiconText);
  const model = openLanguageModel(languageModelBytes);
  const findWordId = hanzi => entries.findIndex(entry => entry.hanzi === hanzi);

  function createState(previousWords) {
    const state = new Int32Array(STATE_LENGTH);
    model.writeStartState(state, 0);
    for (const hanzi of previousWords) {
      model.appendWord(state, 0, findWordId(hanzi), state, 0);
    }
    return state;
  }

  return {
    model,
    findWordId,
    createState,
    getFreq: hanzi => entries[findWordId(hanzi)].freq,
    getCost(previousWords, hanzi) {
      const state = createState(previousWords);
      return model.appendWord(state, 0, findWordId(hanzi), state, 0);
    },
    predictWords: previousWords =>
      model
        .getNextWordIds(createState(previousWords), 0, 5)
        .map(wordId => entries[wordId].hanzi),
  };
}
