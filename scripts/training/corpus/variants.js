import {Converter} from 'opencc-js';

const convertToTaiwanStandard = Converter({from: 't', to: 'tw'});

/** Where everyday writing in Taiwan differs from the official standard. */
const EVERYDAY_FORMS = {臺: '台', 汙: '污', 污: '污', 幺: '幺', 樑: '樑'};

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
