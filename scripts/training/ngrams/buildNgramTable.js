import {CONTEXT_BLOCK_BITS} from '../../../engine/conversion/languageModel/format.js';
import {quantizeProbability} from '../quantize.js';
import {estimateKneserNey} from './kneserNey.js';
import {selectNgrams} from './pruneNgrams.js';

const CONTEXT_BLOCK_SIZE = 2 ** CONTEXT_BLOCK_BITS;

/** Numbers the unigrams and the longer kept n-grams that have kept children. */
function indexContexts({levelStarts, parents}, keptNodes, backoffWeights) {
  const tokenCount = levelStarts[1];
  const childCounts = new Uint32Array(backoffWeights.length);
  for (const node of keptNodes.slice(tokenCount)) {
    childCounts[parents[node]]++;
  }
  const contextRanks = [];
  const blockContexts = [];
  const backoffs = [];
  const childStarts = [tokenCount];
  for (const node of keptNodes.filter(each => each < childCounts.length)) {
    if (contextRanks.length % CONTEXT_BLOCK_SIZE === 0) {
      blockContexts.push(backoffs.length);
    }
    const isContext = node < tokenCount || childCounts[node] > 0;
    if (isContext) {
      backoffs.push(quantizeProbability(backoffWeights[node]));
      childStarts.push(childStarts.at(-1) + childCounts[node]);
    }
    contextRanks.push(isContext ? backoffs.length - blockContexts.at(-1) : 0);
  }
  return {contextRanks, blockContexts, backoffs, childStarts};
}

/** Smooths, prunes and quantizes counted n-grams into the sections of a table. */
export function buildNgramTable(trie, {ngramCount}) {
  const allNodes = new Uint8Array(trie.tokens.length).fill(1);
  const isKept = selectNgrams(
    trie,
    estimateKneserNey(trie, allNodes),
    ngramCount,
  );
  const {probabilities, backoffs} = estimateKneserNey(trie, isKept);

  const keptNodes = [];
  for (let node = 0; node < isKept.length; node++) {
    if (isKept[node]) {
      keptNodes.push(node);
    }
  }
  return {
    tokens: keptNodes.map(node => trie.tokens[node]),
    costs: keptNodes.map(node => quantizeProbability(probabilities[node])),
    ...indexContexts(trie, keptNodes, backoffs),
  };
}
