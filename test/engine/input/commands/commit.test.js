import {createTestKeyboard} from '../../../support/createTestKeyboard.js';
import {spellZhuyin} from '../../../support/spellZhuyin.js';

const NAME_KEYS = spellZhuyin('ㄌㄧㄣˊ ㄧㄡˋ ㄒㄩㄢ');

/** Chooses `text` from the grid of all candidates. */
async function chooseCandidate(keyboard, text) {
  await keyboard.controller.openPanel('candidates');
  const {items} = keyboard.getView().panel;
  await keyboard.controller.selectPanelItem(
    items.findIndex(item => item.text === text),
  );
}

async function assembleName(keyboard) {
  await keyboard.pressKeys(NAME_KEYS);
  for (const character of '林柚瑄') {
    await chooseCandidate(keyboard, character);
  }
}

test('choosing a prefix commits it and keeps the remainder in the box', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('s u c l');

  await chooseCandidate(keyboard, '你');

  expect(keyboard.getHostText()).toBe('你');
  expect(keyboard.getPhoneticText()).toBe('ㄏㄠ [hao]');
});

test('each commit adds 1 to the frequency of its word', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('j i a p Space j i a p Space');

  expect(keyboard.getUserWords()).toEqual([{hanzi: '我們', freq: 2}]);
});

test('a sentence counts each of its words and word pairs', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys(`${spellZhuyin('ㄨㄛㄇㄣ ㄇㄧㄥㄊㄧㄢ')} Space`);

  expect(keyboard.getUserWords().map(({hanzi}) => hanzi)).toEqual([
    '我們',
    '明天',
  ]);
  expect(keyboard.getBigrams()).toEqual([
    {prev: '我們', next: '明天', count: 1},
  ]);
});

test.each([',', 'Backspace', 'Left', 'Enter'])(
  '%s between two commits records no bigram',
  async key => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys(`s u Space ${key} c l Space`);

    expect(keyboard.getBigrams()).toEqual([]);
  },
);

test('a Simplified commit is learned in Traditional', async () => {
  const keyboard = await createTestKeyboard({script: 'simp'});

  await keyboard.pressKeys('j i a p Space');

  expect(keyboard.getHostText()).toBe('我们');
  expect(keyboard.getUserWords()).toEqual([{hanzi: '我們', freq: 1}]);
});

test('a name assembled from choices is offered whole the next time', async () => {
  const keyboard = await createTestKeyboard();
  await assembleName(keyboard);

  await keyboard.pressKeys(NAME_KEYS);

  expect(keyboard.getView().candidates[0]).toEqual({
    text: '林柚瑄',
    isLearned: true,
  });
});

test('forgetting a learned name removes it from the dictionary and the bar', async () => {
  const keyboard = await createTestKeyboard();
  await assembleName(keyboard);
  await keyboard.pressKeys(NAME_KEYS);

  await keyboard.controller.forgetCandidate(0);

  expect(keyboard.getUserWords().map(({hanzi}) => hanzi)).not.toContain(
    '林柚瑄',
  );
  expect(keyboard.getView().candidates).not.toContainEqual({
    text: '林柚瑄',
    isLearned: true,
  });
});

test('Enter commits the bare symbols and sends nothing', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'chat'});

  await keyboard.pressKeys('c c Enter');

  expect(keyboard.getHostText()).toBe('ㄏㄏ');
  expect(keyboard.getSentMessages()).toEqual([]);
});

test.each([
  [',', '你好，'],
  ['5', '你好5'],
  ['Shift+a', '你好A'],
  ['=', '你好'],
  ['Shift+Space', '你好'],
  ['Alt+Enter', '你好\n'],
  ['Home', '你好'],
  ['Tab', '你好'],
])('%s commits candidate 1 before it acts', async (key, expectedText) => {
  const keyboard = await createTestKeyboard({fieldType: 'multiline'});

  await keyboard.pressKeys(`s u c l ${key}`);

  expect(keyboard.getHostText()).toBe(expectedText);
});

test('punctuation after an impossible sequence commits its symbols first', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('d d q ,');

  expect(keyboard.getHostText()).toBe('ˋㄅ，');
});

test('a commit reaches the host when the disk is full', async () => {
  const keyboard = await createTestKeyboard();
  keyboard.platform.userDatabaseFile.simulator.fillDisk();

  await keyboard.pressKeys('s u c l Space');

  expect(keyboard.getHostText()).toBe('你好');
  expect(keyboard.getUserWords()).toEqual([]);
});
