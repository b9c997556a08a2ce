import tables from '../../assets/data/simplified.json' with {type: 'json'};

// Alternatives match in order: the longest phrase, or else one character.
const PHRASE_OR_CHARACTER = new RegExp(
  [
    ...Object.keys(tables.phrases).sort(
      (first, second) => second.length - first.length,
    ),
    '.',
  ].join('|'),
  'gu',
);

/**
 * Converts Traditional text by the character map and its phrase exceptions:
 * 著急 gives 着急, and 著名 stays. Vocabulary is not translated.
 */
export function toSimplified(text) {
  return text.replace(
    PHRASE_OR_CHARACTER,
    match => tables.phrases[match] ?? tables.characters[match] ?? match,
  );
}
