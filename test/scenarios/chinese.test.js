import {createTestKeyboard} from '../support/createTestKeyboard.js';
import {spellZhuyin} from '../support/spellZhuyin.js';

test.each([
  ['一起', 'ㄧˋ ㄑㄧˇ'],
  ['一起', 'ㄧ ㄑㄧˇ'],
  ['舒服', 'ㄕㄨ ㄈㄨˊ'],
  ['舒服', 'ㄕㄨ ㄈㄨ˙'],
  ['垃圾', 'ㄌㄜˋ ㄙㄜˋ'],
])('commits %s for %s', async (expectedWord, zhuyin) => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(`${spellZhuyin(zhuyin)} Space`);

  expect(keyboard.getHostText()).toBe(expectedWord);
});

test('commits a bare ㄆ with Enter', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('q q Enter');

  expect(keyboard.getHostText()).toBe('ㄆ');
});

test('puts an added word before the bundled word that sounds the same', async () => {
  const keyboard = await createTestKeyboard();
  const zhuyin = 'ㄑㄧㄥˊ ㄎㄨㄤˋ';
  keyboard.services.userDictionary.addWord({hanzi: '晴曠', zhuyin});

  await keyboard.pressKeys(spellZhuyin(zhuyin));

  expect(keyboard.getCandidates().slice(0, 2)).toEqual(['晴曠', '情況']);
});

test.each([
  ['着急', 'ㄓㄠ ㄐㄧˊ'],
  ['著名', 'ㄓㄨˋ ㄇㄧㄥˊ'],
])('offers %s for %s in Simplified', async (expectedWord, zhuyin) => {
  const keyboard = await createTestKeyboard({script: 'simp'});

  await keyboard.pressKeys(spellZhuyin(zhuyin));

  expect(keyboard.getCandidates()).toContain(expectedWord);
});
