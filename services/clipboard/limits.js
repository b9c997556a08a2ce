export const MAX_HISTORY_COUNT = 100;

export const MAX_FAVOURITE_COUNT = 200;

/** In UTF-16 code units. ClipBuffer.kt in the native module has the same limit. */
export const MAX_CLIP_LENGTH = 20000;
