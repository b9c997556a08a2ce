import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

describe('symbols', () => {
  test.each([
    ['Sym t', '、'],
    ['Sym Sym q', '😊'],
    ['Sym Sym Sym Shift q', '😊'],
    ['Sym Sym Shift+q Shift+q w', '😊😊😂'],
    ['Sym Sym+d Sym+s Enter', '」'],
    ['Sym Space q', '＼'],
    ['Sym Sym Sym e', ','],
    ['Sym Alt+w', '1'],
    ['Alt+w Sym Backspace', '1'],
  ])('"%s" types "%s" and closes the panel', async (keys, expectedText) => {
    const keyboard = await createTestKeyboard({deviceId: 'titan-2'});

    await keyboard.pressKeys(keys);

    expect(keyboard.getHostText()).toBe(expectedText);
    expect(keyboard.getView().panel).toBeNull();
  });

  test('the letter shown on an item inserts that item', async () => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys('Sym Tab PageDown');
    const {items} = keyboard.getView().panel;

    await keyboard.pressKeys('s');

    expect(keyboard.getHostText()).toBe(
      items.find(({keyHint}) => keyHint === 's').text,
    );
  });

  test('a password field opens on the ASCII symbols', async () => {
    const keyboard = await createTestKeyboard({fieldType: 'password'});

    await keyboard.pressKeys('Sym t');

    expect(keyboard.getHostText()).toBe('!');
  });

  test('the kaomoji tab has three wide columns', async () => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys('Sym');

    await keyboard.controller.selectPanelTab(
      keyboard.getView().panel.tabIds.indexOf('kaomoji'),
    );

    expect(keyboard.getView().panel.columnCount).toBe(3);
  });

  test('recents list each symbol once, newest first', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys('Sym Sym Shift+q Shift+w q');

    expect(keyboard.getSettings().recentSymbols).toEqual(['😊', '😂']);
  });

  test('the last symbol used takes two presses', async () => {
    const keyboard = await createTestKeyboard({recentSymbols: ['👍']});

    await keyboard.pressKeys('Sym q');

    expect(keyboard.getHostText()).toBe('👍');
  });

  test('taps and the soft Backspace leave the panel open', async () => {
    const keyboard = await createTestKeyboard();
    await keyboard.controller.openPanel('symbols');
    await keyboard.controller.selectPanelTab(1);

    await keyboard.controller.selectPanelItem(0);
    await keyboard.controller.selectPanelItem(1);
    await keyboard.pressSoftKeys('Backspace');

    expect(keyboard.getHostText()).toBe('😊');
    expect(keyboard.getView().panel.tabIndex).toBe(1);
  });
});

describe('clipboard', () => {
  async function createKeyboardWithClips(options) {
    const keyboard = await createTestKeyboard(options);
    keyboard.simulator.copyText('舊的');
    keyboard.simulator.copyText('新的');
    await keyboard.waitUntilIdle();
    return keyboard;
  }

  test('Sym+B and a letter insert an older clip exactly as copied', async () => {
    const keyboard = await createKeyboardWithClips({script: 'simp'});

    await keyboard.pressKeys('Sym+b w');

    expect(keyboard.getHostText()).toBe('舊的');
  });

  test('an open panel shows a new clip', async () => {
    const keyboard = await createKeyboardWithClips();
    await keyboard.pressKeys('Sym+b');

    keyboard.simulator.copyText('最新');
    await keyboard.waitUntilIdle();

    expect(keyboard.getView().panel.items[0].text).toBe('最新');
  });

  function getClipTexts(keyboard, listName) {
    return keyboard.services.clipboard.store
      .getState()
      [listName].map(({text}) => text);
  }

  test.each([
    ['p', ['新的']],
    ['Sym+d p', ['舊的']],
    ['p Sym p', []],
  ])('"%s" leaves the favourites %j', async (keys, expectedTexts) => {
    const keyboard = await createKeyboardWithClips({deviceId: 'titan-2'});

    await keyboard.pressKeys(`Sym+b ${keys}`);

    expect(getClipTexts(keyboard, 'favourites')).toEqual(expectedTexts);
  });

  test.each([
    ['Shift+Backspace', ['舊的']],
    ['Right Delete', ['新的']],
    ['Backspace', ['新的', '舊的']],
    ['Sym Shift+Backspace', ['新的', '舊的']],
  ])('"%s" leaves the history %j', async (keys, expectedTexts) => {
    const keyboard = await createKeyboardWithClips();

    await keyboard.pressKeys(`Sym+b ${keys}`);

    expect(getClipTexts(keyboard, 'history')).toEqual(expectedTexts);
  });

  test('a held Delete deletes one clip', async () => {
    const keyboard = await createKeyboardWithClips();
    await keyboard.pressKeys('Sym+b');

    await keyboard.holdKey('Delete', 3);

    expect(getClipTexts(keyboard, 'history')).toEqual(['舊的']);
  });

  test('keys in an empty tab insert nothing', async () => {
    const keyboard = await createKeyboardWithClips();

    await keyboard.pressKeys('Sym+b Sym Down Space q Enter');

    expect(keyboard.getView().panel).toMatchObject({
      items: [],
      focusedIndex: 0,
    });
    expect(keyboard.getHostText()).toBe('');
  });
});

describe('candidate grid', () => {
  test('Sym+S lists every page, in the output script', async () => {
    const keyboard = await createTestKeyboard({script: 'simp'});

    await keyboard.pressKeys('t j Sym+s');

    const {panel, pageCount} = keyboard.getView();
    expect(Math.ceil(panel.items.length / 5)).toBe(pageCount);
    expect(panel.items.map(({text}) => text)).toContain('猪');
  });

  test.each([
    ['d', 7],
    ['Down Right Space', 6],
    ['Sym q', 15],
  ])('"%s" commits the item at index %i', async (keys, itemIndex) => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys('t j Sym+s');
    const {text} = keyboard.getView().panel.items[itemIndex];

    await keyboard.pressKeys(keys);

    expect(keyboard.getHostText()).toBe(text);
  });

  test('Sym+Del redraws the open grid in Simplified', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys('t j Sym+s Sym+Backspace');

    const {items} = keyboard.getView().panel;
    expect(items.map(({text}) => text)).toContain('猪');
  });

  test('Backspace closes the grid and keeps the composition', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys('t j Sym+s Backspace');

    expect(keyboard.getView()).toMatchObject({
      panel: null,
      symbols: ['ㄓ', 'ㄨ'],
    });
  });
});
