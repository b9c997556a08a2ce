import {assertFileSize} from '../../services/dictionary/limits.js';

function showFileChooser() {
  const input = Object.assign(document.createElement('input'), {type: 'file'});
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The document picker as a file chooser, and the share sheet as a download. */
export const browserFiles = {
  async pickFile({maxByteCount}) {
    const file = await showFileChooser();
    if (!file) {
      return null;
    }
    assertFileSize(file.size, maxByteCount);
    return {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
  },

  async shareFile({name, bytes, mimeType}) {
    const href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
  },
};
