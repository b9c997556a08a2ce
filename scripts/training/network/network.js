import {
  LEAK_BITS,
  NETWORK_DIMENSION,
} from '../../../engine/conversion/languageModel/format.js';
import {
  addVector,
  createEmbeddingTable,
  multiplyVector,
  updateVector,
} from './embeddingTable.js';

/** A smaller error is not worth the time of its update. */
const MIN_ERROR = 0.02;
/** The rectifier's slope below zero. With none, half of the units die. */
const LEAK = 2 ** -LEAK_BITS;

/** Written without a branch, which the processor would often mispredict. */
function getSlope(value) {
  return LEAK + (1 - LEAK) * +(value > 0);
}

/**
 * A network with one hidden layer:
 *
 *   hidden = rectify(source vector + the vectors of the preceding words)
 *   score(word) = hidden . output vector of word
 *
 * Each preceding position has its own table. The source vector absorbs the
 * style of each corpus source, so that the model can be set to chat afterwards.
 */
export function createNetwork({labels, sourceCount}, settings, getRandom) {
  const {characterRowCount} = settings;
  const dimension = NETWORK_DIMENSION;
  const createTable = (features, wordRowCount) =>
    createEmbeddingTable(
      features,
      {wordRowCount, characterRowCount, dimension},
      getRandom,
    );
  const tokens = labels.map(label => label.token);
  const firstCharacters = labels.map(label => label.firstCharacter);
  const lastCharacters = labels.map(label => label.lastCharacter);
  const sourceIndexes = [...Array(sourceCount).keys()];
  return {
    dimension,
    contextTables: settings.contextRowCounts.map(rowCount =>
      createTable({tokens, characters: lastCharacters}, rowCount),
    ),
    sourceTable: createTable(
      {tokens: sourceIndexes, characters: sourceIndexes.map(() => 0)},
      sourceCount,
    ),
    outputTable: createTable(
      {tokens, characters: firstCharacters},
      settings.outputRowCount,
    ),
  };
}

/**
 * Stochastic gradient ascent for one position at a time: `setInputs`, then
 * `getScore` and `updateOutput` for some words, then `updateInputs`. `inputs`
 * holds the preceding labels, nearest first, and then the source index.
 */
export function createOptimizer(network) {
  const {dimension, outputTable} = network;
  const inputTables = [...network.contextTables, network.sourceTable];
  const hidden = new Float64Array(dimension);
  const hiddenGradient = new Float64Array(dimension);
  let hiddenMeanSquare = 0;

  function setInputs(inputs) {
    hidden.fill(0);
    hiddenGradient.fill(0);
    for (let index = 0; index < inputTables.length; index++) {
      addVector(inputTables[index], inputs[index], 1, hidden);
    }
    let squareSum = 0;
    for (let index = 0; index < dimension; index++) {
      hidden[index] *= getSlope(hidden[index]);
      squareSum += hidden[index] * hidden[index];
    }
    hiddenMeanSquare = squareSum / dimension;
  }

  function updateOutput(label, error, learningRate) {
    if (Math.abs(error) >= MIN_ERROR) {
      addVector(outputTable, label, error, hiddenGradient);
      const squaredGradient = error * error * hiddenMeanSquare;
      updateVector(
        outputTable,
        label,
        hidden,
        error * learningRate,
        squaredGradient,
      );
    }
  }

  function updateInputs(inputs, learningRate) {
    let squareSum = 0;
    for (let index = 0; index < dimension; index++) {
      hiddenGradient[index] *= getSlope(hidden[index]);
      squareSum += hiddenGradient[index] * hiddenGradient[index];
    }
    for (let index = 0; index < inputTables.length; index++) {
      updateVector(
        inputTables[index],
        inputs[index],
        hiddenGradient,
        learningRate,
        squareSum / dimension,
      );
    }
  }

  return {
    setInputs,
    getScore: label => multiplyVector(outputTable, label, hidden),
    updateOutput,
    updateInputs,
  };
}
