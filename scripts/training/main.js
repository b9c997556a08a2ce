// Trains the lexicon and the language model. See docs/language-model.md.

import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {readCorpusSources, readDictionaries} from './readSources.js';
import {TRAINING_SETTINGS} from './settings.js';
import {trainModel} from './trainModel.js';

const USAGE =
  'Usage: npm run train -- --corpus DIRECTORY --chewing DIRECTORY --rime DIRECTORY [--output DIRECTORY]';

function writeFileAtomically(filePath, content) {
  const temporaryPath = `${filePath}.tmp`;
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
  console.log(`Wrote ${filePath} (${Buffer.byteLength(content)} bytes)`);
}

const {corpus, chewing, rime, output} = parseArgs({
  options: {
    corpus: {type: 'string'},
    chewing: {type: 'string'},
    rime: {type: 'string'},
    output: {type: 'string', default: 'data'},
  },
}).values;

if (!corpus || !chewing || !rime) {
  console.error(USAGE);
  process.exit(2);
}

mkdirSync(output, {recursive: true});
const {lexiconText, languageModelBytes} = trainModel({
  sources: readCorpusSources(corpus),
  dictionaries: readDictionaries({
    chewingDirectory: chewing,
    rimeDirectory: rime,
  }),
  settings: TRAINING_SETTINGS,
});
writeFileAtomically(path.join(output, 'lexicon.tsv'), lexiconText);
writeFileAtomically(
  path.join(output, 'language-model.bin'),
  languageModelBytes,
);
