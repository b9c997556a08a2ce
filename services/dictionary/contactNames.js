import {NEUTRAL_TONE} from '../../engine/zhuyin/symbols.js';
import {forEachChunk} from '../database/chunks.js';
import {suggestPreferredReading} from './readingSuggestions.js';
import {SURNAME_READINGS} from './surnameReadings.js';
import {countCodePoints, validateHanzi} from './wordSchema.js';

const MAX_PERSONAL_NAME_LENGTH = 4;

function joinNameParts(...parts) {
  return parts.join('').replace(/\s/g, '');
}

/** Returns `[surname, givenName]`; the surname is '' if it cannot be told. */
function splitName({familyName, middleName, givenName, fullName}) {
  const surname = joinNameParts(familyName);
  const personalName = joinNameParts(middleName, givenName);
  if (surname && personalName) {
    return [surname, personalName];
  }
  // Many contacts hold the whole name in one field.
  const name = surname || personalName || joinNameParts(fullName);
  const listedSurname =
    countCodePoints(name) <= MAX_PERSONAL_NAME_LENGTH &&
    [name.slice(0, 2), name.slice(0, 1)].find(prefix =>
      SURNAME_READINGS.has(prefix),
    );
  return listedSurname
    ? [listedSurname, name.slice(listedSurname.length)]
    : ['', name];
}

/** A given name has no neutral tone: 子 in 子豪 is ㄗˇ. */
function deriveGivenNameReading(givenName, lexicon) {
  return suggestPreferredReading(
    lexicon,
    givenName,
    syllable => !syllable.endsWith(NEUTRAL_TONE),
  );
}

/** Resolves null if the lexicon lacks a character. */
async function deriveNameReading([surname, givenName], lexicon) {
  if (!surname) {
    return lexicon.suggestReading(givenName);
  }
  const readings = [
    SURNAME_READINGS.get(surname) ?? (await lexicon.suggestReading(surname)),
    givenName && (await deriveGivenNameReading(givenName, lexicon)),
  ];
  return readings.includes(null) ? null : readings.join(' ').trim();
}

/** Resolves `{hanzi, zhuyin}`, or the `{text, reason}` of a skipped name. */
async function parseName(name, lexicon) {
  const nameParts = splitName(name);
  const hanzi = nameParts.join('');
  const zhuyin = await deriveNameReading(nameParts, lexicon);
  const reason = zhuyin ? validateHanzi(hanzi) : 'unknownCharacter';
  return reason ? {text: name.fullName ?? hanzi, reason} : {hanzi, zhuyin};
}

/** Turns contacts into words, family name first. Resolves as parseDictionaryFile does. */
export async function parseContactNames(names, lexicon, checkpoint) {
  const results = [];
  await forEachChunk(names, checkpoint, async chunk => {
    results.push(
      ...(await Promise.all(chunk.map(name => parseName(name, lexicon)))),
    );
  });
  return {
    words: results.filter(({reason}) => !reason),
    skippedLines: results.filter(({reason, text}) => reason && text !== ''),
  };
}
