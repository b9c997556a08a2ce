import {
  KEY_CODES,
  META_FLAGS,
} from '../../../../engine/input/devices/keyCodes.js';
import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

const KEY2 = {deviceId: 'blackberry-key2'};
const ENGLISH_KEY2 = {...KEY2, fieldType: 'email'};

describe('modifier taps', () => {
  test.each([
    ['Shift w w', 'Ww'],
    ['RightShift w w', 'Ww'],
    ['Shift Shift w w Shift w', 'WWw'],
    ['Shift wait:900 Shift w', 'w'],
    ['Shift+w w', 'Ww'],
    ['Alt w w', '1w'],
    ['Alt Alt w e Alt w', '12w'],
    ['Shift Space w', ' w'],
  ])('"%s" types "%s"', async (keys, expectedText) => {
    const keyboard = await createTestKeyboard(ENGLISH_KEY2);

    await keyboard.pressKeys(keys);

    expect(keyboard.getHostText()).toBe(expectedText);
  });

  test.each([
    ['Alt:down', 'held'],
    ['Alt:down Alt:up', 'oneShot'],
    ['Alt:down Alt:up Alt:down Alt:up', 'locked'],
    ['Alt:down w:down w:up Alt:up', 'off'],
  ])(
    'after "%s" the toolbar shows Alt as %s',
    async (events, expectedStatus) => {
      const keyboard = await createTestKeyboard(KEY2);

      await keyboard.sendKeyEvents(events);

      expect(keyboard.getView().modifiers.alt).toBe(expectedStatus);
    },
  );

  test('Sym selects nothing until it is released', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.pressKeys('t j');

    await keyboard.sendKeyEvents('Sym:down');

    expect(keyboard.getHostText()).toBe('');
  });

  test('a long hold of Sym selects nothing', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.pressKeys('t j');

    await keyboard.holdKey('Sym', 20);

    expect(keyboard.getHostText()).toBe('');
  });

  test('a Shift that selected a candidate is not latched', async () => {
    const keyboard = await createTestKeyboard(KEY2);

    await keyboard.pressKeys('t j Shift w');

    expect(keyboard.getSymbols()).toEqual(['ㄉ']);
  });

  test('a bounce of Alt does not lock it', async () => {
    const keyboard = await createTestKeyboard({...KEY2, debounceMs: 40});

    await keyboard.pressKeys('Alt wait:10 Alt');

    expect(keyboard.getView().modifiers.alt).toBe('oneShot');
  });
});

describe('rollover', () => {
  test.each([
    ['Shift:down w:down Shift:up e:down w:up e:up', 'We'],
    ['w:down Alt:down w:up Alt:up e:down e:up', 'w2'],
    ['Shift:down i:down i:up Space:down Shift:up Space:up a:down', 'I a'],
  ])('"%s" types "%s"', async (events, expectedText) => {
    const keyboard = await createTestKeyboard(ENGLISH_KEY2);

    await keyboard.sendKeyEvents(events);

    expect(keyboard.getHostText()).toBe(expectedText);
  });

  test('Sym rolling into Alt selects its candidate, then types the punctuation', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.pressKeys('t j');
    const [, candidate] = keyboard.getCandidates();

    await keyboard.sendKeyEvents('Sym:down Alt:down Sym:up Alt:up n:down');

    expect(keyboard.getHostText()).toBe(`${candidate}，`);
  });

  test('an abandoned Sym+Shift chord selects nothing', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.pressKeys('t j');

    await keyboard.pressKeys('Sym+Shift');

    expect(keyboard.getHostText()).toBe('');
  });
});

describe('missing key-ups', () => {
  test('a Sym that was down in the last field makes no chord in the next', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.sendKeyEvents('Sym:down');

    keyboard.focusField();
    await keyboard.pressKeys('a');

    expect(keyboard.getSymbols()).toEqual(['ㄇ']);
  });

  test('a key-up that arrives in the next field is not a tap', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.sendKeyEvents('Shift:down');

    keyboard.focusField();
    await keyboard.sendKeyEvents('Shift:up');

    expect(keyboard.getView().modifiers.shift).toBe('off');
  });

  test('an Alt that is still held applies in the next field', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.sendKeyEvents('Alt:down');

    keyboard.focusField();
    await keyboard.pressKeys('w');

    expect(keyboard.getHostText()).toBe('1');
  });

  test('Alt is released when the next key shows that it is up', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.sendKeyEvents('Alt:down');

    keyboard.dispatchKey('w', 'down', {metaState: 0});
    await keyboard.waitUntilIdle();

    expect(keyboard.getSymbols()).toEqual(['ㄉ']);
  });
});

describe('auto-repeat', () => {
  test('a held W stays one ㄉ', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.holdKey('w', 3);

    expect(keyboard.getSymbols()).toEqual(['ㄉ']);
  });

  test('a held Backspace empties the box and deletes no committed text', async () => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys('1 2 3 s u');

    await keyboard.holdKey('Backspace', 3);

    expect(keyboard.getSymbols()).toEqual([]);
    expect(keyboard.getHostText()).toBe('123');
  });

  test('a Backspace held on an empty box keeps deleting in the host', async () => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys('1 2 3 4');

    await keyboard.holdKey('Backspace', 2);

    expect(keyboard.getHostText()).toBe('1');
  });

  test('a held Sym+A keeps moving the cursor', async () => {
    const keyboard = await createTestKeyboard();
    await keyboard.pressKeys('1 2 3 4');
    await keyboard.sendKeyEvents('Sym:down');

    await keyboard.holdKey('a', 2);

    expect(keyboard.getEditor().getSelection()).toEqual({start: 1, end: 1});
  });

  test.each([
    ['Space', '你好'],
    ['Enter', 'ㄋㄧㄏㄠ'],
  ])(
    'a held %s commits once and does nothing more',
    async (key, expectedText) => {
      const keyboard = await createTestKeyboard({fieldType: 'chat'});
      await keyboard.pressKeys('s u c l');

      await keyboard.holdKey(key, 3);

      expect(keyboard.getHostText()).toBe(expectedText);
    },
  );

  test('a key held after a tap on Alt repeats its symbol', async () => {
    const keyboard = await createTestKeyboard(KEY2);
    await keyboard.pressKeys('Alt');

    await keyboard.holdKey('b', 2);

    expect(keyboard.getHostText()).toBe('！！！');
  });
});

describe('keys of the host', () => {
  test('Ctrl+A reaches the host untouched when it queues behind other keys', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.sendKeyEvents('1:down 2:down Ctrl:down a:down');

    expect(keyboard.getEditor().getSelection()).toEqual({start: 0, end: 2});
  });

  test('a volume key behind other keys reaches the host and keeps the composition', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.sendKeyEvents(`s:down Code${KEY_CODES.VOLUME_UP}:down`);

    expect(keyboard.getEditor().receivedKeys[0].keyCode).toBe(
      KEY_CODES.VOLUME_UP,
    );
    expect(keyboard.getSymbols()).toEqual(['ㄋ']);
  });

  test('Alt with a letter that has no symbol reaches the host as a shortcut', async () => {
    const keyboard = await createTestKeyboard();

    await keyboard.pressKeys('Alt+d');

    const [{metaState}] = keyboard.getEditor().receivedKeys;
    expect(metaState & META_FLAGS.ALT_ON).toBe(META_FLAGS.ALT_ON);
  });
});
