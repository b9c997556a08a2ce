// The layout of data/language-model.bin. docs/language-model.md describes it.

/** Starts and ends a clause. */
export const BOUNDARY_TOKEN = 0;
/** Stands for every word or character that has no token of its own. */
export const RARE_TOKEN = 1;
/** Stands for a run of Latin letters or digits. */
export const FOREIGN_TOKEN = 2;

/** The per-word sections start with rows for a boundary, foreign text and an unknown word. */
export const BOUNDARY_ROW = 0;
export const FIRST_WORD_ROW = 3;

export const NGRAM_ORDER = 3;

/** A stored cost is -ln(probability) in these steps. */
export const STEPS_PER_NAT = 10;

/** Contexts are numbered within blocks of 2 ** this many nodes. */
export const CONTEXT_BLOCK_BITS = 7;

export const NETWORK_DIMENSION = 64;
/** A stored vector element is the real one times this. */
export const VECTOR_SCALE = 32;
/** The hidden layer divides a negative sum by 2 ** this. */
export const LEAK_BITS = 2;

export const LANGUAGE_MODEL_FORMAT = {
  name: 'language model',
  signature: 0x4d4c5042, // "BPLM"
  version: 1,
  sectionTypes: {
    // Words
    wordTokens: Uint16Array,
    wordCosts: Uint8Array,
    unigramCosts: Uint8Array,
    firstCharacters: Uint16Array,
    lastCharacters: Uint16Array,
    tokenWordIds: Uint32Array,
    // N-grams
    tokens: Uint16Array,
    costs: Uint8Array,
    contextRanks: Uint8Array,
    blockContexts: Uint32Array,
    backoffs: Uint8Array,
    childStarts: Uint32Array,
    // Predictions
    predictionStarts: Uint32Array,
    predictionTokens: Uint16Array,
    completionCosts: Uint8Array,
    // Network
    tableStarts: Uint32Array,
    wordVectorCounts: Uint32Array,
    vectors: Int8Array,
  },
};
