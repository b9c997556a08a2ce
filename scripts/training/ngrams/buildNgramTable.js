import {quantizeProbability} from '../quantize.js';
import {indexChildren} from './countNgrams.js';
import {estimateKneserNey} from './kneserNey.js';
import {selectNgrams} from './pruneNgrams.js';

/** Smooths, prunes and quantizes counted n-grams into the arrays of a table. */
export function buildNgramTable(trie, {ngramCount, discountScale}) {
  const fullEstimate = estimateKneserNey(trie, {
    isKept: new Uint8Array(trie.tokens.length).fill(1),
    discountScale,
  });
  const isKept = selectNgrams(trie, fullEstimate, ngramCount);
  const {probabilities, backoffs} = estimateKneserNey(trie, {
    isKept,
    discountScale,
  });

  const newNodes = new Uint32Array(isKept.length + 1);
  for (let node = 0; node < isKept.length; node++) {
    newNodes[node + 1] = newNodes[node] + isKept[node];
  }
  const filterKept = values => values.filter((_, node) => isKept[node]);
  return {
    tokens: filterKept(trie.tokens),
    costs: Uint8Array.from(filterKept(probabilities).map(quantizeProbability)),
    backoffs: Uint8Array.from(filterKept(backoffs).map(quantizeProbability)),
    childStarts: indexChildren(
      filterKept(trie.parents).map(parent => newNodes[parent]),
      trie.levelStarts.map(start => newNodes[start]),
    ),
  };
}
