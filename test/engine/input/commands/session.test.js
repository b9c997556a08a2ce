import {createTestKeyboard} from '../../../support/createTestKeyboard.js';
import {spellZhuyin} from '../../../support/spellZhuyin.js';

test.each(['password', 'number', 'phone'])(
  'a %s field takes direct input and cannot switch to Chinese',
  async fieldType => {
    const keyboard = await createTestKeyboard({fieldType});

    await keyboard.controller.toggleLanguage();
    await keyboard.pressKeys('( 0 2 ) ,');

    expect(keyboard.getHostText()).toBe('(02),');
  },
);

test('letter keys give their printed digits in a number field', async () => {
  const keyboard = await createTestKeyboard({
    deviceId: 'titan-2',
    fieldType: 'number',
  });

  await keyboard.pressKeys('w q b d');

  expect(keyboard.getHostText()).toBe('10.5');
});

test('the Shift and Alt layers work in a password field', async () => {
  const keyboard = await createTestKeyboard({
    deviceId: 'titan-2',
    fieldType: 'password',
  });

  await keyboard.pressKeys('Shift p w w Alt w Alt+z Sym+e Shift+Space');

  expect(keyboard.getHostText()).toBe('Pww1!= ');
});

test.each(['email', 'url'])(
  'an %s field starts in English and can switch to Chinese',
  async fieldType => {
    const keyboard = await createTestKeyboard({fieldType});

    await keyboard.pressKeys('a . Shift+Space s u c l Space');

    expect(keyboard.getHostText()).toBe('a.你好');
  },
);

test('English carries over from one text field to the next', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('Shift+Space');

  keyboard.focusField();
  await keyboard.pressKeys('s u');

  expect(keyboard.getHostText()).toBe('su');
});

test('a text field returns to Chinese after an email field', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'email'});
  await keyboard.pressKeys('Shift+Space Shift+Space');

  keyboard.focusField();
  await keyboard.pressKeys('s u');

  expect(keyboard.getSymbols()).toEqual(['ㄋ', 'ㄧ']);
});

test('a new field gets neither the composition nor the previous word', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('s u Space t j');

  keyboard.focusField();
  await keyboard.pressKeys('c l Space');

  expect(keyboard.getHostText()).toBe('好');
  expect(keyboard.getBigrams()).toEqual([]);
});

test('an incognito field converts, and stores no word, bigram or symbol', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'incognito'});

  await keyboard.pressKeys('s u Space c l Space Sym Sym q');

  expect(keyboard.getHostText()).toBe('你好😊');
  expect(keyboard.getUserWords()).toEqual([]);
  expect(keyboard.getBigrams()).toEqual([]);
  expect(keyboard.getSettings().recentSymbols).toEqual([]);
});

test('a changed setting converts the open composition again', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('f d');

  await keyboard.services.settings.update({abbrevOn: false});
  await keyboard.waitUntilIdle();

  expect(keyboard.getPhoneticText()).toBe('ㄑㄎ [?]');
});

describe('on the lock screen', () => {
  const NAME = {hanzi: '林柚瑄', zhuyin: 'ㄌㄧㄣˊ ㄧㄡˋ ㄒㄩㄢ'};

  /** `keys` are pressed before the phone locks. */
  async function createLockedKeyboard(keys = '') {
    const keyboard = await createTestKeyboard({recentSymbols: ['👍']});
    keyboard.services.userDictionary.addWord(NAME);
    keyboard.simulator.copyText('取貨編號');
    await keyboard.pressKeys(keys);
    keyboard.simulator.store.setState({isDeviceLocked: true});
    await keyboard.waitUntilIdle();
    return keyboard;
  }

  test('an open clipboard panel closes', async () => {
    const keyboard = await createLockedKeyboard('Sym+b');

    expect(keyboard.getView().panel).toBeNull();
  });

  test('the clipboard neither pastes nor opens', async () => {
    const keyboard = await createLockedKeyboard();

    await keyboard.pressKeys('Sym+v Sym+b');

    expect(keyboard.getHostText()).toBe('');
    expect(keyboard.getView().panel).toBeNull();
  });

  test('earlier predictions disappear', async () => {
    const keyboard = await createLockedKeyboard('j i a p Space');

    expect(keyboard.getCandidates()).toEqual([]);
  });

  test('a commit is neither learned nor followed by predictions', async () => {
    const keyboard = await createLockedKeyboard();

    await keyboard.pressKeys('j i a p Space');

    expect(keyboard.getCandidates()).toEqual([]);
    expect(keyboard.getUserWords()).toHaveLength(1);
  });

  test('recent symbols are hidden', async () => {
    const keyboard = await createLockedKeyboard();

    await keyboard.pressKeys('Sym');

    expect(keyboard.getView().panel.tabIds).not.toContain('recent');
  });

  test("the user's own words are not offered", async () => {
    const keyboard = await createLockedKeyboard();

    await keyboard.pressKeys(spellZhuyin(NAME.zhuyin));

    expect(keyboard.getCandidates()).toHaveLength(5);
    expect(keyboard.getCandidates()).not.toContain(NAME.hanzi);
  });
});
