// Writes the Traditional-to-Simplified tables from OpenCC's, and the list
// of characters by which training recognizes Simplified text.

import {writeFileSync} from 'node:fs';
import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';
import {Converter, Locale} from 'opencc-js';

const TABLES_URL = new URL(
  '../../assets/data/simplified.json',
  import.meta.url,
);
const SIMPLIFIED_ONLY_URL = new URL(
  './corpus/simplifiedOnly.json',
  import.meta.url,
);
const HAN_CHARACTER = /\p{Unified_Ideograph}/u;
const CODE_POINT_LIMIT = 0x33000;

/** Words that keep 著, as it is read ㄓㄨˋ, and that OpenCC's tables lack. */
const ADDED_PHRASES =
  '原著 卓著 土著 專著 撰著 編著 譯著 論著 遺著 著有 見微知著'.split(' ');

const convertToSimplified = Converter({from: 'tw', to: 'cn'});
const convertToTaiwanStandard = Converter({from: 't', to: 'tw'});

const encodeBig5 = createMultibyteEncoder('big5');

/** Simplified forms such as 后 and 面 are Traditional too, and Big5 has those. */
function isSimplifiedOnly(character) {
  try {
    encodeBig5(character);
    return false;
  } catch {
    return true;
  }
}

function writeJson(url, value) {
  writeFileSync(url, `${JSON.stringify(value, null, 2)}\n`);
}

function listCharacterConversions() {
  return Array.from({length: CODE_POINT_LIMIT}, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  )
    .filter(character => HAN_CHARACTER.test(character))
    .map(character => [character, convertToSimplified(character)])
    .filter(([character, simplified]) => simplified !== character);
}

/** An OpenCC dictionary is one string: "source target|source target". */
function listOpenCcConversions() {
  return [Locale.from.tw, Locale.to.cn]
    .flat(2)
    .flatMap(dictionary => dictionary.split('|'))
    .map(entry => convertToTaiwanStandard(entry.split(' ')[0]))
    .map(phrase => [phrase, convertToSimplified(phrase)]);
}

function listAddedConversions() {
  return ADDED_PHRASES.map(phrase => [
    phrase,
    convertToSimplified(phrase).replace('着', '著'),
  ]);
}

const characters = Object.fromEntries(listCharacterConversions());
const convertCharacters = phrase =>
  [...phrase].map(character => characters[character] ?? character).join('');
const phrases = Object.fromEntries(
  [...listOpenCcConversions(), ...listAddedConversions()]
    .filter(([phrase, simplified]) => simplified !== convertCharacters(phrase))
    .sort(),
);

writeJson(TABLES_URL, {characters, phrases});
writeJson(
  SIMPLIFIED_ONLY_URL,
  Object.values(characters).filter(isSimplifiedOnly).join(''),
);
