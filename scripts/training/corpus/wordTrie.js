export const ROOT_NODE = 0;
export const NOT_FOUND = -1;

// A node is a record in an open-addressing hash table keyed by its incoming
// edge, so following an edge touches one cache line.
const PARENT_FIELD = 0;
const CODE_FIELD = 1;
const WORD_FIELD = 2;
const RECORD_LENGTH = 4;

/** A trie of `words` over UTF-16 code units. */
export function createWordTrie(words) {
  const maxNodeCount = words.reduce((sum, word) => sum + word.length, 1);
  const slotBitCount = Math.ceil(Math.log2(2 * maxNodeCount));
  const records = new Int32Array(RECORD_LENGTH << slotBitCount).fill(NOT_FOUND);
  records[ROOT_NODE + CODE_FIELD] = 0;

  function findRecord(parent, code) {
    const hash = Math.imul(parent, 0x9e3779b1) ^ Math.imul(code, 0x85ebca6b);
    let node = (hash >>> (32 - slotBitCount)) * RECORD_LENGTH;
    while (
      records[node + CODE_FIELD] !== NOT_FOUND &&
      (records[node + CODE_FIELD] !== code ||
        records[node + PARENT_FIELD] !== parent)
    ) {
      node = (node + RECORD_LENGTH) % records.length;
    }
    return node;
  }

  words.forEach((word, wordIndex) => {
    let parent = ROOT_NODE;
    for (let index = 0; index < word.length; index++) {
      const node = findRecord(parent, word.charCodeAt(index));
      records[node + PARENT_FIELD] = parent;
      records[node + CODE_FIELD] = word.charCodeAt(index);
      parent = node;
    }
    records[parent + WORD_FIELD] = wordIndex;
  });

  return {
    followEdge(parent, code) {
      const node = findRecord(parent, code);
      return records[node + CODE_FIELD] === NOT_FOUND ? NOT_FOUND : node;
    },
    getWordIndex: node => records[node + WORD_FIELD],
  };
}
