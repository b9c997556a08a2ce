/**
 * The corpus files. `weight` multiplies a source's word and n-gram counts. The
 * network reads it `passCount` times, and writes in a mix of the sources'
 * styles by `styleShare`. Forum text never suffices for a word or a prediction.
 */
export const CORPUS_SOURCES = [
  {name: 'commonvoice_moztw', weight: 8, passCount: 8, styleShare: 0.7},
  {name: 'sayit_1999_2023', weight: 1, passCount: 3, styleShare: 0.1},
  {name: 'sayit_2024_2026', weight: 1.5, passCount: 3, styleShare: 0},
  {name: 'taiwan_md', weight: 1, passCount: 3, styleShare: 0},
  {name: 'drcd', weight: 0.5, passCount: 2, styleShare: 0},
  {name: 'ud_gsd', weight: 0.5, passCount: 3, styleShare: 0},
  {
    name: 'ptt_gossiping_qa',
    weight: 0.7,
    passCount: 3,
    styleShare: 0.2,
    isForum: true,
  },
];

export const TRAINING_SETTINGS = {
  newWordCriteria: {
    listed: {
      maxLength: 6,
      minCount: 4,
      minEditedCount: 1,
      minAssociation: 3,
      maxExtensionShare: 0.9,
      minBoundaryShare: 0,
    },
    unlisted: {
      maxLength: 3,
      minCount: 20,
      minEditedCount: 5,
      minAssociation: 5,
      maxExtensionShare: 0.5,
      minBoundaryShare: 0.01,
    },
  },
  ngrams: {ngramCount: 2_450_000},
  network: {
    contextRowCounts: [45056, 20480, 8192],
    outputRowCount: 45056,
    characterRowCount: 4096,
    noiseCount: 8,
    learningRate: 0.2,
  },
};
