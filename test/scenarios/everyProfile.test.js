import {createKeyEvent, hasKey} from '../../dev/fakes/createKeyEvent.js';
import {parseKeyScript} from '../../dev/replay/keyScript.js';
import {normalizeKeyEvent} from '../../engine/input/devices/normalizeKey.js';
import {DEVICE_PROFILES} from '../../engine/input/devices/profiles.js';
import {createTestKeyboard} from '../support/createTestKeyboard.js';
import {spellZhuyin} from '../support/spellZhuyin.js';

const SENTENCE = '明天 10:30 在 Costco 見，好嗎？😊';

/** Returns the key script that types `character` from the keycaps of `profile`. */
function spellCharacter(character, profile) {
  const findKey = layer =>
    profile.keyRows
      .flat()
      .find(
        ({key}) =>
          normalizeKeyEvent(createKeyEvent(key, profile), profile)[layer] ===
          character,
      )?.key;
  if (hasKey(profile, character)) {
    return character;
  }
  const altKey = findKey('altCharacter');
  return altKey ? `Alt ${altKey}` : `Shift+${findKey('shiftCharacter')}`;
}

/** Types on the phone of `profile`, and throws on a key that the phone lacks. */
async function createTypist(profile) {
  const keyboard = await createTestKeyboard({deviceId: profile.id});

  async function pressKeys(script) {
    const missingKey = parseKeyScript(script)
      .flatMap(({keyNames}) => keyNames)
      .find(keyName => !hasKey(profile, keyName));
    if (missingKey) {
      throw new Error(`Profile ${profile.id} has no key ${missingKey}`);
    }
    await keyboard.pressKeys(script);
  }

  async function typeWord(hanzi, zhuyin) {
    await pressKeys(spellZhuyin(zhuyin));
    const slotIndex = keyboard.getCandidates().indexOf(hanzi);
    await pressKeys(profile.selectionBindings[slotIndex][0]);
  }

  function typeCharacters(text) {
    return pressKeys(
      [...text].map(character => spellCharacter(character, profile)).join(' '),
    );
  }

  async function typeSentence() {
    await typeWord('明天', 'ㄇㄧㄥˊ ㄊㄧㄢ');
    await pressKeys('Space');
    await typeCharacters('10:30');
    await pressKeys('Space');
    await typeWord('在', 'ㄗㄞˋ');
    await pressKeys('Space Shift+Space Shift c o s t c o Space Shift+Space');
    await typeWord('見', 'ㄐㄧㄢˋ');
    await typeCharacters(',');
    await typeWord('好嗎', 'ㄏㄠˇ ㄇㄚ˙');
    await typeCharacters('?');
    await pressKeys('Sym Sym q');
  }

  return {pressKeys, typeWord, typeSentence, getHostText: keyboard.getHostText};
}

describe.each(DEVICE_PROFILES)('with only the keys of $id', profile => {
  test(`types ${SENTENCE}`, async () => {
    const typist = await createTypist(profile);

    await typist.typeSentence();

    expect(typist.getHostText()).toBe(SENTENCE);
  });

  test('moves the cursor back and replaces 明天 with 後天', async () => {
    const typist = await createTypist(profile);
    await typist.typeSentence();

    await typist.pressKeys('Sym+a '.repeat([...SENTENCE].length - 2));
    await typist.pressKeys('Shift+Sym+a Shift+Sym+a');
    await typist.typeWord('後天', 'ㄏㄡˋ ㄊㄧㄢ');

    expect(typist.getHostText()).toBe(SENTENCE.replace('明天', '後天'));
  });
});
