export const CHUNK_ROW_COUNT = 200;

const TIME_SLICE_MS = 8;

export class CancellationError extends Error {
  constructor() {
    super('The task was aborted through its signal');
    this.name = 'CancellationError';
  }
}

/**
 * The app and the keyboard share one thread, so a long task awaits
 * `checkpoint(progress)`, with progress from 0 to 1, between its chunks. The
 * checkpoint yields once per time slice, and throws if `signal` is aborted.
 */
export function createCheckpoint(yieldToEvents, {signal, onProgress} = {}) {
  let sliceEndTime = 0;

  return async function checkpoint(progress) {
    onProgress?.(Math.min(progress, 1));
    if (performance.now() >= sliceEndTime) {
      await yieldToEvents();
      sliceEndTime = performance.now() + TIME_SLICE_MS;
    }
    if (signal?.aborted) {
      throw new CancellationError();
    }
  };
}

/** Returns the checkpoint of a step that spans `start` to `end` of the whole task. */
export function scaleCheckpoint(checkpoint, start, end) {
  return progress => checkpoint(start + progress * (end - start));
}

/** Calls `processChunk(chunk, startIndex)` on consecutive slices of `items`. */
export async function forEachChunk(items, checkpoint, processChunk) {
  for (let index = 0; index < items.length; index += CHUNK_ROW_COUNT) {
    await checkpoint(index / items.length);
    await processChunk(items.slice(index, index + CHUNK_ROW_COUNT), index);
  }
}
