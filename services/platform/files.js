import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {assertFileSize} from '../dictionary/limits.js';

export function createFiles() {
  /** Resolves `{name, bytes}`, or null if the user closes the picker. */
  async function pickFile({maxByteCount}) {
    // Any type is offered, since providers disagree on the types of .tsv and
    // .yaml. A cache copy would be made on the main thread, before the size check.
    const {canceled, assets} = await getDocumentAsync({
      copyToCacheDirectory: false,
    });
    if (canceled) {
      return null;
    }
    const [{name, size, uri}] = assets;
    const file = new File(uri);
    assertFileSize(size ?? file.size, maxByteCount);
    return {name, bytes: await file.bytes()};
  }

  async function shareFile({name, bytes, mimeType}) {
    // The receiving app may read the file after shareAsync resolves, so the
    // file is deleted by the next export.
    const outputDirectory = new Directory(Paths.cache, 'exports');
    if (outputDirectory.exists) {
      outputDirectory.delete();
    }
    outputDirectory.create();
    const file = new File(outputDirectory, name);
    file.write(bytes);
    await shareAsync(file.uri, {mimeType});
  }

  return {pickFile, shareFile};
}
