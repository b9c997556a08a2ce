// Writes assets/data/simplified.json from OpenCC's Taiwan-to-mainland tables.

import {writeFileSync} from 'node:fs';
import {Converter, Locale} from 'opencc-js';

const OUTPUT_URL = new URL(
  '../../assets/data/simplified.json',
  import.meta.url,
);
const HAN_CHARACTER = /\p{Unified_Ideograph}/u;
const CODE_POINT_LIMIT = 0x33000;

const convertToSimplified = Converter({from: 'tw', to: 'cn'});
const convertToTaiwanStandard = Converter({from: 't', to: 'tw'});

/** Returns the conversions of `texts` that differ from `convertByDefault`. */
function listExceptions(texts, convertByDefault) {
  return Object.fromEntries(
    texts
      .map(text => [text, convertToSimplified(text)])
      .filter(([text, simplified]) => simplified !== convertByDefault(text)),
  );
}

const hanCharacters = Array.from({length: CODE_POINT_LIMIT}, (_, codePoint) =>
  String.fromCodePoint(codePoint),
).filter(character => HAN_CHARACTER.test(character));
const characters = listExceptions(hanCharacters, character => character);

// An OpenCC dictionary is one string: "source target|source target".
const dictionaryKeys = [Locale.from.tw, Locale.to.cn]
  .flat(2)
  .flatMap(dictionary => dictionary.split('|'))
  .map(entry => convertToTaiwanStandard(entry.split(' ')[0]));
const phrases = listExceptions(dictionaryKeys.sort(), phrase =>
  [...phrase].map(character => characters[character] ?? character).join(''),
);

writeFileSync(
  OUTPUT_URL,
  `${JSON.stringify({characters, phrases}, null, 2)}\n`,
);
