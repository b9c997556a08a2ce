import {
  LANGUAGE_MODEL_FORMAT,
  NGRAM_ORDER,
} from '../../engine/conversion/languageModel/format.js';
import {packSections} from '../../engine/conversion/languageModel/sections.js';
import {buildPredictions} from './buildPredictions.js';
import {assignTokens, createWordStream} from './corpus/tokenStreams.js';
import {describeWords} from './describeWords.js';
import {exportNetwork} from './network/exportNetwork.js';
import {describeLabels} from './network/labels.js';
import {trainNetwork} from './network/trainNetwork.js';
import {buildNgramTable} from './ngrams/buildNgramTable.js';
import {countNgrams} from './ngrams/countNgrams.js';

/** Returns the bytes of data/language-model.bin. */
export function buildLanguageModel({lexicon, corpus}, settings) {
  const {sources} = corpus;
  const wordTokens = assignTokens(corpus.counts);
  const labels = describeLabels(
    corpus,
    wordTokens,
    settings.network.characterRowCount,
  );
  const network = trainNetwork({sources, labels}, settings.network);
  const trie = countNgrams(createWordStream(sources, wordTokens), NGRAM_ORDER);
  return packSections(
    {
      ...describeWords({lexicon, corpus, wordTokens, labels}),
      ...buildNgramTable(trie, settings.ngrams),
      ...buildPredictions(corpus, wordTokens),
      ...exportNetwork(
        network,
        sources.map(source => source.styleShare),
      ),
    },
    LANGUAGE_MODEL_FORMAT,
  );
}
