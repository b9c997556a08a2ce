import {readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';

import {
  parseChewingDictionary,
  parseEssayCounts,
  parseTerraDictionary,
} from './lexicon/dictionaries.js';
import {CORPUS_SOURCES} from './settings.js';

function readText(directory, fileName) {
  const bytes = readFileSync(path.join(directory, fileName));
  return (fileName.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

export function readDictionaries({chewingDirectory, rimeDirectory}) {
  return {
    chewing: parseChewingDictionary({
      wordText: readText(chewingDirectory, 'tsi.src.gz'),
      characterText: readText(chewingDirectory, 'phone.cin.gz'),
    }),
    terra: parseTerraDictionary(
      readText(rimeDirectory, 'terra_pinyin.dict.yaml'),
    ),
    essay: parseEssayCounts(readText(rimeDirectory, 'essay.txt')),
  };
}

export function readCorpusSources(corpusDirectory) {
  return CORPUS_SOURCES.map(source => ({
    ...source,
    text: readText(corpusDirectory, `${source.name}.txt.gz`),
  }));
}
