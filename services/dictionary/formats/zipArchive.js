import JSZip from 'jszip';
import {scaleCheckpoint} from '../../database/chunks.js';
import {BYTES_PER_MEGABYTE, MAX_UNPACKED_BYTE_COUNT} from '../limits.js';
import {UserDataError, withErrorCode} from '../userDataError.js';
import {concatenateBytes} from './delimitedText.js';

export function isZipArchive(bytes) {
  // "PK", then 3 for a file header or 5 for an empty archive.
  return bytes[0] === 0x50 && bytes[1] === 0x4b && [3, 5].includes(bytes[2]);
}

/**
 * Collects a JSZip stream, pausing while `handleChunk(chunk, progress)` runs.
 * JSZip's own pauses use setImmediate, a microtask in React Native, which lets
 * no key event through.
 */
function readStream(stream, handleChunk) {
  const chunks = [];
  let pendingHandler = Promise.resolve();
  return new Promise((resolve, reject) => {
    stream
      .on('data', (chunk, {percent}) => {
        chunks.push(chunk);
        stream.pause();
        const handler = pendingHandler.then(() =>
          handleChunk(chunk, percent / 100),
        );
        pendingHandler = handler;
        // One input block can emit several chunks; the last one resumes.
        handler.then(
          () => handler === pendingHandler && stream.resume(),
          reject,
        );
      })
      .on('error', reject)
      .on('end', () =>
        pendingHandler.then(() => resolve(concatenateBytes(chunks)), reject),
      )
      .resume();
  });
}

/** Returns a Map from each file's name, without its directory, to its bytes. */
export function unpackArchive(bytes, checkpoint) {
  return withErrorCode('damagedFile', async () => {
    const archive = await JSZip.loadAsync(bytes);
    const entries = archive.filter((_, entry) => !entry.dir);
    const files = new Map();
    // The sizes in the headers can be wrong, so the limit counts actual bytes.
    let unpackedByteCount = 0;
    for (const [index, entry] of entries.entries()) {
      const entryCheckpoint = scaleCheckpoint(
        checkpoint,
        index / entries.length,
        (index + 1) / entries.length,
      );
      const stream = entry.internalStream('uint8array');
      const entryBytes = await readStream(stream, (chunk, progress) => {
        unpackedByteCount += chunk.length;
        if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
          throw new UserDataError('unpackedTooLarge', {
            megabyteCount: MAX_UNPACKED_BYTE_COUNT / BYTES_PER_MEGABYTE,
          });
        }
        return entryCheckpoint(progress);
      });
      files.set(entry.name.split('/').at(-1), entryBytes);
    }
    // This unpacks again with no size limit, so it has to come second.
    await JSZip.loadAsync(bytes, {checkCRC32: true});
    await checkpoint(1);
    return files;
  });
}

/** Returns a zip of `files`, an object from file name to bytes. */
export function packArchive(files, checkpoint) {
  const archive = new JSZip();
  Object.entries(files).forEach(([name, bytes]) => archive.file(name, bytes));
  return readStream(
    archive.generateInternalStream({
      type: 'uint8array',
      compression: 'DEFLATE',
      compressionOptions: {level: 1},
      // Otherwise no chunk is emitted until a whole file is compressed.
      streamFiles: true,
    }),
    (_, progress) => checkpoint(progress),
  );
}
