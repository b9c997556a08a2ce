import {openLanguageModel} from './languageModel/languageModel.js';
import {readSections} from './languageModel/sections.js';
import {createBundledLexicon} from './lexicon/bundledLexicon.js';
import {CONVERSION_DATA_FORMAT} from './lexicon/format.js';

/**
 * Opens the bytes of conversion.bin without copying or parsing them. Throws if
 * they are truncated or have another format version.
 */
export function openConversionData(bytes) {
  const sections = readSections(bytes, CONVERSION_DATA_FORMAT);
  return {
    lexicon: createBundledLexicon(sections),
    model: openLanguageModel(sections.languageModel),
  };
}
