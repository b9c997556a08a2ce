import {
  CHARACTER_ORDER,
  LANGUAGE_MODEL_FORMAT,
  NGRAM_TABLE_FORMAT,
  RARE_TOKEN,
  WORD_ORDER,
} from '../../engine/conversion/languageModel/format.js';
import {packSections} from '../../engine/conversion/languageModel/sections.js';
import {
  assignCharacterTokens,
  assignTokens,
  createCharacterStream,
  createWordStream,
} from './corpus/tokenStreams.js';
import {buildNgramTable} from './ngrams/buildNgramTable.js';
import {countNgrams} from './ngrams/countNgrams.js';
import {flagPredictions} from './ngrams/flagPredictions.js';
import {quantizeProbability} from './quantize.js';

/** A word outside the lexicon costs as much as one with this corpus count. */
const UNKNOWN_WORD_COUNT = 5;

/** Returns the sections with one row for the unknown word, then one a word id. */
export function describeWords({lexicon, corpus, wordTokens, characterTokens}) {
  const tokenCounts = new Float64Array(wordTokens.indexes.length);
  corpus.counts.forEach((count, wordIndex) => {
    tokenCounts[wordTokens.tokens[wordIndex]] += count;
  });
  const totalCount = tokenCounts.reduce((sum, count) => sum + count);
  const rows = [
    {token: RARE_TOKEN, count: UNKNOWN_WORD_COUNT, spelling: [RARE_TOKEN]},
    ...lexicon.map(({wordIndex, count}) => ({
      token: wordTokens.tokens[wordIndex],
      count,
      spelling: [...corpus.words[wordIndex]].map(
        character => characterTokens.tokens[character.charCodeAt(0)],
      ),
    })),
  ];
  const spellingStarts = [0];
  for (const {spelling} of rows) {
    spellingStarts.push(spellingStarts.at(-1) + spelling.length);
  }
  const wordIds = new Map(lexicon.map(({hanzi}, wordId) => [hanzi, wordId]));
  return {
    wordTokens: rows.map(row => row.token),
    wordCosts: rows.map(({token, count}) =>
      quantizeProbability(count / tokenCounts[token]),
    ),
    unigramCosts: rows.map(row => quantizeProbability(row.count / totalCount)),
    spellingStarts,
    spellings: rows.flatMap(row => row.spelling),
    tokenWordIds: wordTokens.indexes.map(wordIndex =>
      wordIds.get(corpus.words[wordIndex]),
    ),
  };
}

/** Returns the bytes of data/language-model.bin. */
export function buildLanguageModel({lexicon, corpus}, settings) {
  const {sources} = corpus;
  const wordTokens = assignTokens(corpus.counts);
  const characterTokens = assignCharacterTokens(sources);
  const countWordNgrams = selectedSources =>
    countNgrams(createWordStream(selectedSources, wordTokens), WORD_ORDER);

  const wordTable = buildNgramTable(
    countWordNgrams(sources),
    settings.wordTable,
  );
  const predictionFlags = flagPredictions(
    wordTable,
    countWordNgrams(sources.filter(source => !source.isForum)),
  );
  const characterTable = buildNgramTable(
    countNgrams(
      createCharacterStream(sources, characterTokens),
      CHARACTER_ORDER,
    ),
    settings.characterTable,
  );
  return packSections(
    {
      ...describeWords({lexicon, corpus, wordTokens, characterTokens}),
      predictionFlags,
      wordTable: packSections(wordTable, NGRAM_TABLE_FORMAT),
      characterTable: packSections(characterTable, NGRAM_TABLE_FORMAT),
    },
    LANGUAGE_MODEL_FORMAT,
  );
}
