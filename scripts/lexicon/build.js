// Builds assets/generated/ from data/. `npm ci` runs it.

import {createHash} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import {buildConversionBytes} from './buildConversionBytes.js';
import {parseLexicon} from './parseLexicon.js';
import {writeLexiconDatabase} from './writeLexiconDatabase.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../data');
const OUTPUT_DIRECTORY = path.join(
  import.meta.dirname,
  '../../assets/generated',
);

/** Returns the names of the files that it wrote, with the manifest last. */
async function writeAssets(directory) {
  const entries = parseLexicon(
    await fs.readFile(path.join(DATA_DIRECTORY, 'lexicon.tsv'), 'utf8'),
  );
  const languageModelBytes = await fs.readFile(
    path.join(DATA_DIRECTORY, 'language-model.bin'),
  );
  const conversionBytes = buildConversionBytes({entries, languageModelBytes});
  await fs.writeFile(path.join(directory, 'conversion.bin'), conversionBytes);
  const databaseBytes = await writeLexiconDatabase(
    entries,
    path.join(directory, 'lexicon.db'),
  );
  const hash = createHash('sha256')
    .update(conversionBytes)
    .update(databaseBytes);
  const manifest = {
    version: hash.digest('hex').slice(0, 16),
    byteCounts: {
      'conversion.bin': conversionBytes.length,
      'lexicon.db': databaseBytes.length,
    },
  };
  await fs.writeFile(
    path.join(directory, 'manifest.json'),
    JSON.stringify(manifest),
  );
  return [...Object.keys(manifest.byteCounts), 'manifest.json'];
}

// Each file is renamed into place, so a running bundler never reads half of one.
await fs.mkdir(OUTPUT_DIRECTORY, {recursive: true});
const stagingDirectory = await fs.mkdtemp(
  path.join(OUTPUT_DIRECTORY, '.staging-'),
);
try {
  for (const name of await writeAssets(stagingDirectory)) {
    await fs.rename(
      path.join(stagingDirectory, name),
      path.join(OUTPUT_DIRECTORY, name),
    );
  }
} finally {
  await fs.rm(stagingDirectory, {recursive: true});
}
