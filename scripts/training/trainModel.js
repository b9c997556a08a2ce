import {buildLanguageModel} from './buildLanguageModel.js';
import {extractClauses} from './corpus/clauses.js';
import {buildLexicon, formatLexicon} from './lexicon/buildLexicon.js';
import {buildVocabulary} from './lexicon/buildVocabulary.js';

/**
 * Trains on `sources`, each `{text, weight, isForum}`. The same input always
 * gives the same `{lexiconText, languageModelBytes}`.
 */
export function trainModel({sources, dictionaries, settings}) {
  const vocabulary = buildVocabulary(
    sources.map(source => ({...source, text: extractClauses(source)})),
    dictionaries,
    settings.newWordCriteria,
  );
  const lexicon = buildLexicon(vocabulary, dictionaries);
  return {
    lexiconText: formatLexicon(lexicon),
    languageModelBytes: buildLanguageModel(
      {lexicon, corpus: vocabulary.corpus},
      settings,
    ),
  };
}
