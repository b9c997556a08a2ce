import {
  RARE_TOKEN,
  VECTOR_SCALE,
} from '../../../engine/conversion/languageModel/format.js';
import {addVector} from './embeddingTable.js';

const MAX_ELEMENT = 127;

function quantizeElement(value) {
  const element = Math.round(value * VECTOR_SCALE);
  return Math.min(Math.max(element, -MAX_ELEMENT), MAX_ELEMENT);
}

/**
 * Lists the two rows that each stored vector sums: first for each token that
 * has a row, and then for a rare word with each character.
 */
function listRowPairs(table) {
  const {wordRowCount, wordRows, characterRows, squaredGradients} = table;
  const pairs = Array.from(squaredGradients, (_, row) =>
    row < wordRowCount ? [row, wordRowCount] : [RARE_TOKEN, row],
  );
  wordRows.forEach((wordRow, label) => {
    pairs[wordRow] = [wordRow, characterRows[label]];
  });
  return pairs;
}

function exportVectors(table, bias) {
  const {values} = table;
  const dimension = bias.length;
  return listRowPairs(table).map(([wordRow, characterRow]) =>
    Array.from(bias, (element, index) =>
      quantizeElement(
        element +
          values[wordRow * dimension + index] +
          values[characterRow * dimension + index],
      ),
    ),
  );
}

/**
 * Returns the sections of the stored network. The source vectors, mixed by
 * `sourceShares`, become part of the first table.
 */
export function exportNetwork(network, sourceShares) {
  const {dimension, contextTables, sourceTable, outputTable} = network;
  const sourceVector = new Float64Array(dimension);
  sourceShares.forEach((share, sourceIndex) =>
    addVector(sourceTable, sourceIndex, share, sourceVector),
  );
  const tables = [...contextTables, outputTable];
  const tableVectors = tables.map((table, index) =>
    exportVectors(
      table,
      index === 0 ? sourceVector : new Float64Array(dimension),
    ),
  );
  const tableStarts = [0];
  for (const vectors of tableVectors) {
    tableStarts.push(tableStarts.at(-1) + vectors.length);
  }
  return {
    tableStarts,
    wordVectorCounts: tables.map(table => table.wordRowCount),
    vectors: tableVectors.flat(2),
  };
}
