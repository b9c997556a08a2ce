import * as v from 'valibot';
import {MAX_CLIP_LENGTH} from './limits.js';

const PREVIEW_LENGTH = 200;
const PREVIEW_SCAN_LENGTH = 2000;

/** The rule for stored text. Each message is a key of the `clipboard` error strings. */
export const clipTextSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_CLIP_LENGTH, 'tooLong'),
  v.regex(/\S/, 'blank'),
  // SQLite bindings end a string at its first NUL character.
  v.excludes('\0', 'notText'),
);

/** Returns an error code, or null if `text` can be stored. */
export function validateClipText(text) {
  return v.safeParse(clipTextSchema, text).issues?.[0].message ?? null;
}

/** The start of `text` on one line, so that a list never lays out a long clip. */
export function getClipPreview(text) {
  const line = text.trim().slice(0, PREVIEW_SCAN_LENGTH).replace(/\s+/g, ' ');
  if (line.length <= PREVIEW_LENGTH) {
    return line;
  }
  const trailingHighSurrogate = /[\ud800-\udbff]$/;
  return `${line.slice(0, PREVIEW_LENGTH).replace(trailingHighSurrogate, '')}…`;
}
