import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';
import {openDatabaseAsync} from 'expo-sqlite';
import conversionAsset from '../../assets/generated/conversion.bin';
import databaseAsset from '../../assets/generated/lexicon.db';
import manifest from '../../assets/generated/manifest.json' with {type: 'json'};

const CONVERSION_FILE_NAME = 'conversion.bin';
const DATABASE_FILE_NAME = 'lexicon.db';

/** Copies a bundled asset into the cache directory. */
async function extractAsset(assetModule) {
  // Asset.fromModule may return a shared instance that remembers a cache file
  // which an earlier installation has moved away.
  const {name, type, hash, uri} = Asset.fromModule(assetModule);
  const {localUri} = await new Asset({name, type, hash, uri}).downloadAsync();
  return new File(localUri);
}

/**
 * The bundled lexicon files, each copied on first use to lexicon/<version>/ in
 * the document directory. Later starts check only the size of the copy, since
 * expo-asset would hash all of it.
 */
export function createLexiconFiles() {
  const rootDirectory = new Directory(Paths.document, 'lexicon');
  const versionDirectory = new Directory(rootDirectory, manifest.version);

  async function deleteInstalledFiles() {
    if (rootDirectory.exists) {
      rootDirectory.delete();
    }
  }

  async function installFile(fileName, assetModule) {
    const installedFile = new File(versionDirectory, fileName);
    const expectedSize = manifest.byteCounts[fileName];
    if (installedFile.exists && installedFile.size === expectedSize) {
      return installedFile;
    }
    if (!versionDirectory.exists) {
      await deleteInstalledFiles();
      versionDirectory.create({intermediates: true, idempotent: true});
    }
    const extractedFile = await extractAsset(assetModule);
    // A move out of the cache may fall back to copying. One within a directory
    // is an atomic rename, which File.rename is not before Android 8.
    const temporaryFile = new File(versionDirectory, `${fileName}.tmp`);
    await extractedFile.move(temporaryFile, {overwrite: true});
    await temporaryFile.move(installedFile, {overwrite: true});
    return installedFile;
  }

  async function readConversionBytes() {
    const file = await installFile(CONVERSION_FILE_NAME, conversionAsset);
    return file.bytes();
  }

  async function openLexiconDatabase() {
    await installFile(DATABASE_FILE_NAME, databaseAsset);
    const database = await openDatabaseAsync(
      DATABASE_FILE_NAME,
      {useNewConnection: true},
      versionDirectory.uri,
    );
    database.execSync('PRAGMA query_only = ON');
    return database;
  }

  return {readConversionBytes, openLexiconDatabase, deleteInstalledFiles};
}
