/** The corpus files. A weight multiplies the counts of its source. */
export const CORPUS_SOURCES = [
  {name: 'commonvoice_moztw', weight: 3, isForum: false},
  {name: 'sayit_1999_2023', weight: 1, isForum: false},
  {name: 'sayit_2024_2026', weight: 1, isForum: false},
  {name: 'ptt_gossiping_qa', weight: 1, isForum: true},
  {name: 'taiwan_md', weight: 1, isForum: false},
  {name: 'drcd', weight: 1, isForum: false},
  {name: 'ud_gsd', weight: 1, isForum: false},
];

export const TRAINING_SETTINGS = {
  newWordCriteria: {
    listed: {
      maxLength: 6,
      minCount: 4,
      minEditedCount: 1,
      minAssociation: 3,
      maxExtensionShare: 0.9,
    },
    unlisted: {
      maxLength: 3,
      minCount: 20,
      minEditedCount: 5,
      minAssociation: 5,
      maxExtensionShare: 0.5,
    },
  },
  wordTable: {ngramCount: 1_800_000, discountScale: 1},
  characterTable: {ngramCount: 1_400_000, discountScale: 1},
};
