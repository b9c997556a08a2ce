import {MAX_KEY_RUN_COUNT} from '../../../../engine/conversion/converter.js';
import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

test.each([
  ['w w w', 'ㄉ'],
  ['w wait:500 w', 'ㄊ'],
  ['w wait:501 w', 'ㄉㄉ'],
  ['w j w', 'ㄉㄨㄉ'],
  ['c c', 'ㄏㄏ'],
  ['w j Backspace w', 'ㄉㄉ'],
  ['w Sym+Backspace w', 'ㄉㄉ'],
  ['w Sym+s Backspace w', 'ㄉㄉ'],
  ['w Shift w', 'ㄉㄉ'],
  ['s w w Backspace', 'ㄋ'],
  ['s u Escape', ''],
])('the keys "%s" leave "%s" in the box', async (keys, expectedSymbols) => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(keys);

  expect(keyboard.getSymbols().join('')).toBe(expectedSymbols);
  expect(keyboard.getHostText()).toBe('');
});

test.each([
  ['ㄋㄧㄏㄠ [ni hao]', 's u c l', {}],
  ['ㄑㄎ [q k]', 'f d', {}],
  ['ㄑㄎ [?]', 'f d', {abbrevOn: false}],
  ['ˋㄅ [?]', 'd d q', {}],
  ['ㄊ [t]', 'w wait:1400 w', {multiTapMs: 1500}],
])(
  'shows %s for "%s" with the settings %j',
  async (expectedText, keys, settings) => {
    const keyboard = await createTestKeyboard(settings);

    await keyboard.pressKeys(keys);

    expect(keyboard.getPhoneticText()).toBe(expectedText);
  },
);

test.each([
  ['家', 'r u u u'],
  ['公司', 'e j n n n'],
])('offers %s for "%s" typed without a pause', async (expectedWord, keys) => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(keys);

  expect(keyboard.getCandidates()).toContain(expectedWord);
});

test('single-tap mode converts one press for each symbol', async () => {
  const keyboard = await createTestKeyboard({singleTapOn: true});

  await keyboard.pressKeys('a u n w u o');

  expect(keyboard.getCandidates()[0]).toBe('明天');
  expect(keyboard.getView().pinyin).toBe('ming tian');
});

test('single-tap mode reads two quick presses of a key as two symbols', async () => {
  const keyboard = await createTestKeyboard({singleTapOn: true});

  await keyboard.pressKeys('w u r u u Space');

  expect(keyboard.getHostText()).toBe('大家');
});

describe('with spaceAsFirstTone', () => {
  test('Space marks a toneless syllable and commits nothing', async () => {
    const keyboard = await createTestKeyboard({spaceAsFirstTone: true});

    await keyboard.pressKeys('t j Space');

    expect(keyboard.getHostText()).toBe('');
    expect(keyboard.getCandidates()).toContain('豬');
    expect(keyboard.getCandidates()).not.toContain('住');
  });

  test.each([
    ['a first tone', 't j Space'],
    ['a tone mark', 't j d d'],
    ['an abbreviation', 'f d'],
    ['a page turn', 't j Sym+d'],
  ])('Space after %s commits candidate 1', async (description, keys) => {
    const keyboard = await createTestKeyboard({spaceAsFirstTone: true});
    await keyboard.pressKeys(keys);
    const [expectedText] = keyboard.getCandidates();

    await keyboard.pressKeys('Space');

    expect(keyboard.getHostText()).toBe(expectedText);
  });

  test('Enter commits the symbols without the first-tone mark', async () => {
    const keyboard = await createTestKeyboard({spaceAsFirstTone: true});

    await keyboard.pressKeys('t j Space Enter');

    expect(keyboard.getHostText()).toBe('ㄓㄨ');
  });
});

describe('beyond the maximum length', () => {
  const WORD_COUNT = Math.ceil(MAX_KEY_RUN_COUNT / 3);
  const LONG_SCRIPT = 'j i a p '.repeat(WORD_COUNT);

  test('the oldest words are committed and the box stays within the limit', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys(LONG_SCRIPT);

    expect(keyboard.getHostText()).toMatch(/^我們/);
    expect(keyboard.getSymbols().length).toBeLessThanOrEqual(MAX_KEY_RUN_COUNT);
  });

  test('no key is dropped', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys(`${LONG_SCRIPT} Space`);

    expect(keyboard.getHostText()).toBe('我們'.repeat(WORD_COUNT));
  });

  test('an impossible tone mark goes out bare, between the words around it', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys(`c l r r d d ${LONG_SCRIPT} Space`);

    expect(keyboard.getHostText()).toBe(`好ˋ${'我們'.repeat(WORD_COUNT)}`);
  });
});
