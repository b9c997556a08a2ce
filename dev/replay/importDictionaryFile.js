import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {createDictionaryTransfer} from '../../services/dictionary/dictionaryTransfer.js';
import {assertFileSize} from '../../services/dictionary/limits.js';

/** Imports `filePath` as the Dictionary screen would, and returns the `importSummary`. */
export async function importDictionaryFile(services, filePath, t) {
  // npm runs scripts in the project root; INIT_CWD is where the user ran it.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);

  async function pickFile({maxByteCount}) {
    assertFileSize((await stat(absolutePath)).size, maxByteCount);
    const bytes = new Uint8Array(await readFile(absolutePath));
    return {name: path.basename(absolutePath), bytes};
  }

  try {
    const transfer = createDictionaryTransfer({...services, files: {pickFile}});
    const {addedCount, skippedCount} = await transfer.importFile();
    return {addedCount, skippedCount};
  } catch ({code, details}) {
    return {error: t(`dictionary:errors.${code}`, details)};
  }
}
