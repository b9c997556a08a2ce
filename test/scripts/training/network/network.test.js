import {
  createNetworkScorer,
  NETWORK_STATE_LENGTH,
  SCORE_PER_NAT,
} from '../../../../engine/conversion/languageModel/networkScorer.js';
import {segmentCorpus} from '../../../../scripts/training/corpus/segmentCorpus.js';
import {CLAUSE_END} from '../../../../scripts/training/corpus/segmenter.js';
import {assignTokens} from '../../../../scripts/training/corpus/tokenStreams.js';
import {exportNetwork} from '../../../../scripts/training/network/exportNetwork.js';
import {
  describeLabels,
  getLabel,
} from '../../../../scripts/training/network/labels.js';
import {createOptimizer} from '../../../../scripts/training/network/network.js';
import {trainNetwork} from '../../../../scripts/training/network/trainNetwork.js';
import {
  createSource,
  TINY_NETWORK_SETTINGS,
} from '../../../support/trainingFixtures.js';

const WORDS = ['紅茶', '烏龍茶', '好喝', '公車', '誤點'];
const priorCounts = WORDS.map(() => 0.1);
const corpus = segmentCorpus(
  [createSource('紅茶好喝\n公車誤點\n'.repeat(50))],
  {words: WORDS, initialCounts: priorCounts, priorCounts},
);
const labels = describeLabels(
  corpus,
  assignTokens(corpus.counts),
  TINY_NETWORK_SETTINGS.characterRowCount,
);
const network = trainNetwork(
  {sources: corpus.sources, labels},
  TINY_NETWORK_SETTINGS,
);

const BOUNDARY_LABEL = getLabel(CLAUSE_END);
const findLabel = hanzi => getLabel(WORDS.indexOf(hanzi));

/** Scores the second word of a clause with the exported network, in nats. */
function getStoredScore(firstWord, secondWord) {
  const rows = labels.slice(BOUNDARY_LABEL);
  const findRow = hanzi => findLabel(hanzi) - BOUNDARY_LABEL;
  const scorer = createNetworkScorer({
    ...exportNetwork(network, [1]),
    wordTokens: rows.map(row => row.token),
    firstCharacters: rows.map(row => row.firstCharacter),
    lastCharacters: rows.map(row => row.lastCharacter),
  });
  const state = new Int32Array(NETWORK_STATE_LENGTH);
  scorer.writeStartState(state, 0);
  scorer.writeNextState(state, 0, findRow(firstWord), state, 0);
  return scorer.getScore(state, 0, findRow(secondWord)) / SCORE_PER_NAT;
}

test('scores a certain continuation by the inverse of its unigram probability', () => {
  expect(getStoredScore('紅茶', '好喝')).toBeCloseTo(Math.log(6), 0);
});

test('continues an unseen word like a word with the same last character', () => {
  expect(getStoredScore('烏龍茶', '好喝')).toBeGreaterThan(
    getStoredScore('烏龍茶', '誤點') + 1,
  );
});

test('keeps a trained score after export to integers', () => {
  const {setInputs, getScore} = createOptimizer(network);
  setInputs([findLabel('公車'), BOUNDARY_LABEL, BOUNDARY_LABEL, 0]);

  expect(getStoredScore('公車', '好喝')).toBeCloseTo(
    getScore(findLabel('好喝')),
    0,
  );
});
