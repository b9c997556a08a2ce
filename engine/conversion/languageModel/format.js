// The layout of data/language-model.bin. docs/language-model.md describes it.

/** Starts and ends a clause. */
export const BOUNDARY_TOKEN = 0;
/** Stands for every word or character that has no token of its own. */
export const RARE_TOKEN = 1;
/** Stands for a run of Latin letters or digits in the training text. */
export const FOREIGN_TOKEN = 2;

export const WORD_ORDER = 3;
export const CHARACTER_ORDER = 4;

/** A stored cost is -ln(probability) in these steps. */
export const STEPS_PER_NAT = 10;

export const LANGUAGE_MODEL_FORMAT = {
  name: 'language model',
  signature: 0x4d4c5042, // "BPLM"
  version: 1,
  sectionTypes: {
    wordTokens: Uint16Array,
    wordCosts: Uint8Array,
    unigramCosts: Uint8Array,
    spellingStarts: Uint32Array,
    spellings: Uint16Array,
    tokenWordIds: Uint32Array,
    predictionFlags: Uint8Array,
    wordTable: Uint8Array,
    characterTable: Uint8Array,
  },
};

export const NGRAM_TABLE_FORMAT = {
  name: 'n-gram table',
  signature: 0x474e5042, // "BPNG"
  version: 1,
  sectionTypes: {
    tokens: Uint16Array,
    costs: Uint8Array,
    backoffs: Uint8Array,
    childStarts: Uint32Array,
  },
};
