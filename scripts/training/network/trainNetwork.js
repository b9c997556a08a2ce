import {CLAUSE_END} from '../corpus/segmenter.js';
import {getLabel} from './labels.js';
import {createNetwork, createOptimizer} from './network.js';
import {createNoiseSampler} from './noise.js';
import {createRandom, shuffleArray} from './random.js';

const SEED = 1;
/** The learning rate falls linearly to zero over this last share of training. */
const DECAY_SHARE = 0.6;

function getSigmoid(logit) {
  return 1 / (1 + Math.exp(-logit));
}

/**
 * Lists each clause `passCount` times in random order, encoded as its first
 * position times the source count, plus its source index.
 */
function scheduleClauses(sources, getRandom) {
  const clauses = [];
  sources.forEach(({wordIndexes, passCount}, sourceIndex) => {
    for (let start = 0; start < wordIndexes.length;) {
      for (let pass = 0; pass < passCount; pass++) {
        clauses.push(start * sources.length + sourceIndex);
      }
      start = wordIndexes.indexOf(CLAUSE_END, start) + 1;
    }
  });
  return shuffleArray(Uint32Array.from(clauses), getRandom);
}

/**
 * Trains a word's score towards ln(P(word | context) / P(word)) by
 * noise-contrastive estimation, which makes a softmax unnecessary at run time.
 */
export function trainNetwork({sources, labels}, settings) {
  const {noiseCount} = settings;
  const getRandom = createRandom(SEED);
  const network = createNetwork(
    {labels, sourceCount: sources.length},
    settings,
    getRandom,
  );
  const {setInputs, getScore, updateOutput, updateInputs} =
    createOptimizer(network);
  const {logRatios, sampleNoise} = createNoiseSampler(labels, getRandom);
  const contextLength = network.contextTables.length;
  const inputs = new Int32Array(contextLength + 1);
  const logNoiseCount = Math.log(noiseCount);
  const getLogit = label => getScore(label) + logRatios[label] - logNoiseCount;

  function trainPosition(label, learningRate) {
    setInputs(inputs);
    updateOutput(label, getSigmoid(-getLogit(label)), learningRate);
    for (let sample = 0; sample < noiseCount; sample++) {
      const noise = sampleNoise();
      updateOutput(noise, -getSigmoid(getLogit(noise)), learningRate);
    }
    updateInputs(inputs, learningRate);
  }

  function trainClause(sourceIndex, start, learningRate) {
    const {wordIndexes} = sources[sourceIndex];
    const end = wordIndexes.indexOf(CLAUSE_END, start);
    inputs.fill(getLabel(CLAUSE_END));
    inputs[contextLength] = sourceIndex;
    for (let position = start; position <= end; position++) {
      const label = getLabel(wordIndexes[position]);
      trainPosition(label, learningRate);
      for (let index = contextLength - 1; index > 0; index--) {
        inputs[index] = inputs[index - 1];
      }
      inputs[0] = label;
    }
  }

  const clauses = scheduleClauses(sources, getRandom);
  clauses.forEach((clause, index) => {
    const remainingShare = 1 - index / clauses.length;
    trainClause(
      clause % sources.length,
      Math.floor(clause / sources.length),
      settings.learningRate * Math.min(1, remainingShare / DECAY_SHARE),
    );
  });
  return network;
}
