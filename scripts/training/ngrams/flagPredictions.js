import {
  findChild,
  NO_NODE,
} from '../../../engine/conversion/languageModel/ngramTable.js';
import {FIRST_WORD_TOKEN} from '../corpus/tokenStreams.js';

const MIN_PREDICTION_COUNT = 2;
const MAX_PREDICTIONS_PER_CONTEXT = 10;

/**
 * Returns one bit for each node of `table`, set where its last word may be
 * predicted: it is among the most frequent continuations in `editedTrie`,
 * which counts the text from outside the forum.
 */
export function flagPredictions(table, editedTrie) {
  const {levelStarts, tokens, childStarts, counts} = editedTrie;
  const flags = new Uint8Array(Math.ceil(table.tokens.length / 8));

  function flagContinuations(editedContext, context) {
    const continuations = [];
    const end = childStarts[editedContext + 1];
    for (let child = childStarts[editedContext]; child < end; child++) {
      const token = tokens[child];
      const node = findChild(table.tokens, table.childStarts, context, token);
      if (node === NO_NODE || counts[child] < MIN_PREDICTION_COUNT) {
        continue;
      }
      if (token >= FIRST_WORD_TOKEN) {
        continuations.push({node, count: counts[child]});
      }
      if (child < levelStarts.at(-2)) {
        flagContinuations(child, node);
      }
    }
    continuations.sort((first, second) => second.count - first.count);
    for (const {node} of continuations.slice(0, MAX_PREDICTIONS_PER_CONTEXT)) {
      flags[node >> 3] |= 1 << (node & 7);
    }
  }

  for (let token = 0; token < levelStarts[1]; token++) {
    flagContinuations(token, token);
  }
  return flags;
}
