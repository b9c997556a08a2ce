// The layout of assets/generated/conversion.bin. docs/conversion.md describes it.

export const ROOT_NODE = 0;
/** A stored reading cost counts steps of this size. */
export const READING_COST_STEP = 10;

export const CONVERSION_DATA_FORMAT = {
  name: 'conversion data',
  signature: 0x44435042, // "BPCD"
  version: 1,
  sectionTypes: {
    // By trie node, in breadth-first order.
    nodeSymbols: Uint8Array,
    childStarts: Uint32Array,
    entryStarts: Uint32Array,
    // By entry: one reading of a word. A node's entries are cheapest first.
    rhymeKeys: Int32Array,
    wordIds: Int32Array,
    frequencies: Uint8Array,
    readingCosts: Uint8Array,
    // An entry of n syllables starts at syllableBases[n] + n × its index.
    syllables: Uint16Array,
    syllableBases: Int32Array,
    // By word id.
    mainEntries: Uint32Array,
    textStarts: Uint32Array,
    text: Uint16Array,
    languageModel: Uint8Array,
  },
};
