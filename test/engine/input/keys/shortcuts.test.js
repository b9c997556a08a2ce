import {EXTERNAL_KEYBOARD} from '../../../../dev/fakes/createKeyEvent.js';
import {KEY_CODES} from '../../../../engine/input/devices/keyCodes.js';
import {createTestKeyboard} from '../../../support/createTestKeyboard.js';

test.each([
  ['1 2 Sym+a 3', '132'],
  ['1 2 Sym+a Sym+a Sym+d 3', '132'],
  ['1 Alt+Enter 2 Sym+w 3 Sym+s 4', '13\n24'],
  ['1 Alt Enter 2', '1\n2'],
  ['1 2 3 Shift+Sym+a Shift+Left 4', '14'],
  ['1 2 Shift Sym+a Sym+c Sym+d Sym+v', '122'],
  ['1 2 Sym+Shift+a Sym+x Sym+a Sym+v', '21'],
])('"%s" leaves %j in the host', async (keys, expectedText) => {
  const keyboard = await createTestKeyboard({fieldType: 'chat'});

  await keyboard.pressKeys(keys);

  expect(keyboard.getHostText()).toBe(expectedText);
});

test('Sym+Del changes the script of the key that follows at once', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('j i a p');

  await keyboard.sendKeyEvents('Sym:down Backspace:down Sym:up Space:down');

  expect(keyboard.getHostText()).toBe('我们');
});

test('Sym+Del keeps the page', async () => {
  const keyboard = await createTestKeyboard();

  await keyboard.pressKeys('t j PageDown Sym+Backspace');

  expect(keyboard.getView().pageIndex).toBe(1);
});

test('Sym+Del is a plain Backspace when symDelShortcut is false', async () => {
  const keyboard = await createTestKeyboard({symDelShortcut: false});

  await keyboard.pressKeys('f d Sym+Backspace');

  expect(keyboard.getSettings().script).toBe('trad');
  expect(keyboard.getSymbols()).toEqual(['ㄑ']);
});

test('a shortcut follows its new binding', async () => {
  const keyboard = await createTestKeyboard({
    keyBindings: {generic: {toggleLanguage: 'Tab'}},
  });

  await keyboard.pressKeys('Tab a Shift+Space b');

  expect(keyboard.getHostText()).toBe('a b');
});

test("right Alt is Sym on an external keyboard, although it is Alt on the Titan's own", async () => {
  const keyboard = await createTestKeyboard({deviceId: 'titan-2'});
  const rightAlt = {keyCode: KEY_CODES.ALT_RIGHT, device: EXTERNAL_KEYBOARD};

  keyboard.dispatchKey('Alt', 'down', rightAlt);
  keyboard.dispatchKey('Alt', 'up', rightAlt);
  await keyboard.waitUntilIdle();

  expect(keyboard.getView().panel.type).toBe('symbols');
});

describe('Shift+Enter', () => {
  test('commits the composition and sends it once, however long it is held', async () => {
    const keyboard = await createTestKeyboard({
      deviceId: 'blackberry-key2',
      fieldType: 'chat',
    });
    await keyboard.pressKeys('s u c l');

    await keyboard.sendKeyEvents('Shift:down');
    await keyboard.holdKey('Enter', 3);

    expect(keyboard.getSentMessages()).toEqual(['你好']);
    expect(keyboard.getEditor().performedActionIds).toHaveLength(1);
  });

  test('keeps the keys typed during the send for the next message', async () => {
    const keyboard = await createTestKeyboard({fieldType: 'chat'});

    await keyboard.sendKeyEvents(
      '1:down Shift:down Enter:down Shift:up 2:down 3:down',
    );

    expect(keyboard.getSentMessages()).toEqual(['1']);
    expect(keyboard.getHostText()).toBe('23');
  });

  test('goes to the host when shiftEnterSend is false', async () => {
    const keyboard = await createTestKeyboard({
      fieldType: 'chat',
      shiftEnterSend: false,
    });

    await keyboard.pressKeys('s u c l Shift+Enter');

    expect(keyboard.getHostText()).toBe('你好\n');
  });

  test('does not start quick send when Shift is only latched', async () => {
    const keyboard = await createTestKeyboard({fieldType: 'multiline'});
    const sendMessage = jest.spyOn(keyboard.services.quickSend, 'sendMessage');

    await keyboard.pressKeys('1 Shift Enter');

    expect(sendMessage).not.toHaveBeenCalled();
    expect(keyboard.getHostText()).toBe('1\n');
  });
});

test('Enter submits the field while Alt is locked', async () => {
  const keyboard = await createTestKeyboard({
    deviceId: 'titan-2',
    fieldType: 'chat',
  });

  await keyboard.pressKeys('Alt Alt w e Enter');

  expect(keyboard.getSentMessages()).toEqual(['12']);
});
