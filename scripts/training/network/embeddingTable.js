import {RARE_TOKEN} from '../../../engine/conversion/languageModel/format.js';

const INITIAL_RANGE = 0.04;
/** Damps the first updates, which are all that a rare word gets. */
const INITIAL_SQUARED_GRADIENT = 5;

/**
 * Trainable vectors. A word's vector is the sum of two rows, its token's and
 * that of one of its characters, so a rare word borrows from similar words.
 * `wordRows` and `characterRows` map a label to those rows.
 */
export function createEmbeddingTable(
  {tokens, characters},
  {wordRowCount, characterRowCount, dimension},
  getRandom,
) {
  const rowCount = wordRowCount + characterRowCount;
  return {
    wordRowCount,
    wordRows: Int32Array.from(tokens, token =>
      token < wordRowCount ? token : RARE_TOKEN,
    ),
    characterRows: Int32Array.from(characters, token => wordRowCount + token),
    values: new Float32Array(rowCount * dimension).map(
      () => (getRandom() - 0.5) * INITIAL_RANGE,
    ),
    squaredGradients: new Float64Array(rowCount).fill(INITIAL_SQUARED_GRADIENT),
  };
}

/** Adds `factor` times the vector of `label` to `sum`. */
export function addVector(table, label, factor, sum) {
  const {values} = table;
  const dimension = sum.length;
  const wordStart = table.wordRows[label] * dimension;
  const characterStart = table.characterRows[label] * dimension;
  for (let index = 0; index < dimension; index++) {
    sum[index] +=
      factor * (values[wordStart + index] + values[characterStart + index]);
  }
}

/** Returns the dot product of the vector of `label` and `vector`. */
export function multiplyVector(table, label, vector) {
  const {values} = table;
  const dimension = vector.length;
  const wordStart = table.wordRows[label] * dimension;
  const characterStart = table.characterRows[label] * dimension;
  let product = 0;
  for (let index = 0; index < dimension; index++) {
    product +=
      vector[index] *
      (values[wordStart + index] + values[characterStart + index]);
  }
  return product;
}

/**
 * Moves the vector of `label` by `step` times `direction`, with row-wise
 * AdaGrad. `squaredGradient` is the mean square of the gradient's elements.
 */
export function updateVector(table, label, direction, step, squaredGradient) {
  const {values, squaredGradients} = table;
  const dimension = direction.length;
  const wordRow = table.wordRows[label];
  const characterRow = table.characterRows[label];
  squaredGradients[wordRow] += squaredGradient;
  squaredGradients[characterRow] += squaredGradient;
  const wordStep = step / Math.sqrt(squaredGradients[wordRow]);
  const characterStep = step / Math.sqrt(squaredGradients[characterRow]);
  const wordStart = wordRow * dimension;
  const characterStart = characterRow * dimension;
  for (let index = 0; index < dimension; index++) {
    const component = direction[index];
    values[wordStart + index] += wordStep * component;
    values[characterStart + index] += characterStep * component;
  }
}
