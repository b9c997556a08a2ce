import {Converter} from 'opencc-js';
import simplifiedOnly from './simplifiedOnly.json' with {type: 'json'};

const convertToTaiwanStandard = Converter({from: 't', to: 'tw'});

/** Where everyday writing in Taiwan differs from OpenCC's Taiwan standard. */
const EVERYDAY_FORMS = {
  臺: '台',
  麽: '麼',
  汙: '污',
  污: '污',
  幺: '幺',
  樑: '樑',
};

const FIRST_HAN_CODE = 0x4e00;
const LAST_HAN_CODE = 0x9fff;

function listVariants() {
  const variants = new Map();
  for (let code = FIRST_HAN_CODE; code <= LAST_HAN_CODE; code++) {
    const character = String.fromCharCode(code);
    const form =
      EVERYDAY_FORMS[character] ?? convertToTaiwanStandard(character);
    if (form !== character) {
      variants.set(character, form);
    }
  }
  return variants;
}

const VARIANTS = listVariants();
const VARIANT_PATTERN = new RegExp(`[${[...VARIANTS.keys()].join('')}]`, 'g');

/** Replaces variant characters (爲, 裏, 臺) with Taiwan's usual forms. */
export function normalizeVariants(text) {
  return text.replace(VARIANT_PATTERN, character => VARIANTS.get(character));
}

/** The Ministry of Education's forms, which formal writing does use. */
const OFFICIAL_VARIANTS = /[臺汙祕]/g;
const OFFICIAL_SHARE = 0.01;
const OBSOLETE_SHARE = 0.00001;

/** How often the spelling `hanzi` is meant, relative to its usual spelling. */
export function getSpellingShare(hanzi) {
  if (normalizeVariants(hanzi) === hanzi) {
    return 1;
  }
  const remainder = hanzi.replace(OFFICIAL_VARIANTS, '');
  return normalizeVariants(remainder) === remainder
    ? OFFICIAL_SHARE
    : OBSOLETE_SHARE;
}

const SIMPLIFIED_PATTERN = new RegExp(`[${simplifiedOnly}]`, 'u');

export function hasSimplifiedCharacter(text) {
  return SIMPLIFIED_PATTERN.test(text);
}
