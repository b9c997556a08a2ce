import {assertFileSize} from '../../services/dictionary/limits.js';

/** The document picker and the share sheet, in memory. */
export function createFakeFiles() {
  let selectedFile = null;
  const sharedFiles = [];

  async function pickFile({maxByteCount}) {
    const file = selectedFile;
    selectedFile = null;
    if (file) {
      assertFileSize(file.bytes.length, maxByteCount);
    }
    return file;
  }

  async function shareFile(file) {
    sharedFiles.push(file);
  }

  /** Sets the `{name, bytes}` that the next pickFile gives. Without it, the picker is cancelled. */
  function selectFile(file) {
    selectedFile = file;
  }

  return {pickFile, shareFile, simulator: {selectFile, sharedFiles}};
}
