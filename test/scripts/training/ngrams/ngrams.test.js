import * as fc from 'fast-check';
import {
  BOUNDARY_TOKEN,
  NGRAM_ORDER,
  STEPS_PER_NAT,
} from '../../../../engine/conversion/languageModel/format.js';
import {
  createNgramScorer,
  findChild,
  NGRAM_STATE_LENGTH,
  NO_NODE,
} from '../../../../engine/conversion/languageModel/ngramTable.js';
import {buildNgramTable} from '../../../../scripts/training/ngrams/buildNgramTable.js';
import {countNgrams} from '../../../../scripts/training/ngrams/countNgrams.js';

const TOKEN_COUNT = 20;

function countClauses(clauses, weight = 1) {
  const tokens = Uint16Array.from(
    [[], ...clauses].flatMap(clause => [...clause, BOUNDARY_TOKEN]),
  );
  const weights = new Float32Array(tokens.length).fill(weight);
  return countNgrams({tokens, weights, tokenCount: TOKEN_COUNT}, NGRAM_ORDER);
}

function findNode({tokens, childStarts}, ngram) {
  return ngram.reduce((parent, token) =>
    findChild(tokens, childStarts, parent, token),
  );
}

function listProbabilities(table, previousTokens) {
  const {writeStartState, appendToken} = createNgramScorer(table);
  const state = new Int32Array(NGRAM_STATE_LENGTH);
  writeStartState(state, 0);
  previousTokens.forEach(token => appendToken(state, 0, token, state, 0));
  return Array.from({length: TOKEN_COUNT}, (_, token) =>
    Math.exp(-appendToken(state, 0, token, null, 0) / STEPS_PER_NAT),
  );
}

describe('countNgrams', () => {
  test('counts each occurrence of a trigram', () => {
    const trie = countClauses([
      [3, 4, 5],
      [6, 3, 4, 5],
      [3, 4, 6],
    ]);

    expect(trie.counts[findNode(trie, [3, 4, 5])]).toBe(2);
  });

  test('sums the weights of the occurrences', () => {
    const trie = countClauses(
      [
        [3, 4],
        [3, 4],
      ],
      1.5,
    );

    expect(trie.weights[findNode(trie, [3, 4])]).toBe(3);
  });

  test('counts nothing across a clause boundary', () => {
    expect(findNode(countClauses([[3], [4]]), [3, BOUNDARY_TOKEN, 4])).toBe(
      NO_NODE,
    );
  });
});

describe('buildNgramTable', () => {
  test('gives probabilities that sum to 1, within rounding, at any size', () => {
    const clause = fc.array(fc.integer({min: 3, max: TOKEN_COUNT - 1}), {
      minLength: 2,
    });
    const corpus = fc.array(clause, {minLength: 1, maxLength: 80, size: 'max'});
    const size = fc.integer({min: TOKEN_COUNT, max: 700});

    fc.assert(
      fc.property(corpus, size, (clauses, ngramCount) => {
        const table = buildNgramTable(countClauses(clauses), {ngramCount});
        const probabilities = listProbabilities(table, clauses[0].slice(0, 2));
        const total = probabilities.reduce((sum, value) => sum + value);

        expect(Math.abs(Math.log(total))).toBeLessThan(1.5 / STEPS_PER_NAT);
      }),
      {seed: 1},
    );
  });

  test('backs off to the token with more distinct predecessors', () => {
    const clauses = [
      ...Array(9).fill([3, 4]),
      ...[5, 6, 7, 8].map(token => [token, 9]),
    ];
    const table = buildNgramTable(countClauses(clauses), {ngramCount: 100});

    const probabilities = listProbabilities(table, [10]);

    expect(probabilities[9]).toBeGreaterThan(probabilities[4]);
  });

  test('prunes a bigram seen once before a frequent one', () => {
    const trie = countClauses([...Array(30).fill([3, 4]), [3, 5]]);

    const {tokens, childStarts} = buildNgramTable(trie, {
      ngramCount: TOKEN_COUNT + 5,
    });

    expect(tokens.slice(childStarts[3], childStarts[4])).toEqual([4]);
  });
});
