export const GBOARD_ENTRY_NAME = 'dictionary.txt';

/** Initials alone abbreviate a word, although ㄘㄕ also parses as two syllables. */
const ABBREVIATION = /^[ㄅ-ㄙ\s]+$/;

function readLine(line) {
  if (line.startsWith('#') || line.trim() === '') {
    return null;
  }
  const [shortcut, hanzi = ''] = line.split('\t').map(field => field.trim());
  const reading = ABBREVIATION.test(shortcut) ? '' : shortcut;
  return {hanzi, reading, isReadingOptional: true};
}

/** Returns the reader of a Gboard dictionary, or null for any other file. */
export function createGboardReader(lines) {
  return lines[0].startsWith('# Gboard Dictionary version:') ? readLine : null;
}
