import {findSymbolKey, getLayout} from '../../../engine/zhuyin/layouts.js';
import {ZHUYIN_SYMBOLS} from '../../../engine/zhuyin/symbols.js';
import {createBluetooth} from '../../../services/bluetooth/bluetooth.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';

/** A test keyboard whose keys go to a connected host, as on the Bluetooth screen. */
async function connectKeyboard(settings) {
  const keyboard = await createTestKeyboard(settings);
  const {connection, keyForwarder} = createBluetooth(keyboard.services);
  const {simulator} = keyboard.platform.bluetoothModule;
  await connection.setMode('phoneAsKeyboard');
  simulator.connectFromHost();
  keyboard.focusField({isOwnApp: true});
  keyboard.controller.registerKeyConsumer(keyForwarder.handleInputEvent);
  await keyboard.waitUntilIdle();
  jest.useFakeTimers();

  async function readReceivedText(delayMs = 0) {
    await jest.advanceTimersByTimeAsync(delayMs);
    return simulator.store.getState().receivedText;
  }

  return {...keyboard, connection, keyForwarder, readReceivedText};
}

afterEach(() => jest.useRealTimers());

describe('hardware keys', () => {
  test.each([
    ['generic', 'h i Space 4 2', 'hi 42'],
    ['generic', 'l l', 'll'],
    ['generic', 'Shift+h Shift+1', 'H!'],
    ['generic', 'Shift h i', 'Hi'],
    ['generic', 'Ctrl+c', '[Ctrl+c]'],
    ['generic', 'Alt+Tab', '[Alt+Tab]'],
    ['generic', 'Shift+Enter', '[Shift+Enter]'],
    ['generic', 'Up PageDown Backspace', '[Up][PageDown][Backspace]'],
    ['blackberry-key2', 'Alt+w Alt+e', '12'],
    ['blackberry-key2', 'Alt w w', '1w'],
    ['blackberry-key2', 'Alt Alt w e Backspace Enter', '12[Backspace][Enter]'],
    ['blackberry-key2', 'Currency', '$'],
    ['titan-2', 'Sym+a Sym+w', '[Left][Up]'],
    ['titan-2', 'Shift+Sym+d', '[Shift+Right]'],
    ['titan-2', 'Sym+c Sym+v', '[Ctrl+c][Ctrl+v]'],
    ['titan-2', 'Sym+e', '='],
    ['clicks', 'Alt+w Alt+Sym', '10'],
  ])('on %s, %s reaches the host as %s', async (deviceId, keys, expected) => {
    const keyboard = await connectKeyboard({deviceId});

    await keyboard.pressKeys(keys);

    expect(await keyboard.readReceivedText()).toBe(expected);
  });

  test('repeat on the host while held', async () => {
    const keyboard = await connectKeyboard();

    await keyboard.holdKey('Backspace', 2);

    expect(await keyboard.readReceivedText()).toBe('[Backspace]'.repeat(3));
  });

  test('reach the host once when they bounce', async () => {
    const keyboard = await connectKeyboard({debounceMs: 40});

    await keyboard.pressKeys('h wait:10 h i');

    expect(await keyboard.readReceivedText()).toBe('hi');
  });

  test('typed in another app do not reach the host', async () => {
    const keyboard = await connectKeyboard();
    keyboard.focusField({fieldType: 'password'});

    await keyboard.pressKeys('h i');

    expect(await keyboard.readReceivedText()).toBe('');
  });
});

describe('soft and on-screen keys', () => {
  test('apply a tapped Shift to one letter', async () => {
    const keyboard = await connectKeyboard();

    await keyboard.pressSoftKeys('Shift h i Enter');

    expect(await keyboard.readReceivedText()).toBe('Hi[Enter]');
  });

  test('send a character of the symbol layer', async () => {
    const keyboard = await connectKeyboard();

    await keyboard.controller.typeCharacter('@', 0);

    expect(await keyboard.readReceivedText()).toBe('@');
  });

  test('apply latched modifiers to the next key only', async () => {
    const keyboard = await connectKeyboard();
    keyboard.keyForwarder.toggleModifier('Ctrl');
    keyboard.keyForwarder.toggleModifier('Alt');

    await keyboard.pressKeys('t t');

    expect(await keyboard.readReceivedText()).toBe('[Ctrl+Alt+t]t');
  });

  test('report a character that HID cannot carry', async () => {
    const {keyForwarder} = await connectKeyboard();

    keyForwarder.pressKey('好');

    expect(keyForwarder.store.getState().lastKey).toEqual({
      key: '好',
      status: 'unsupported',
    });
  });

  test('report a key that the host did not receive', async () => {
    const {keyForwarder, platform} = await connectKeyboard();
    jest.spyOn(platform.bluetoothModule, 'sendReport').mockResolvedValue(false);

    keyForwarder.pressKey('a');
    await jest.advanceTimersByTimeAsync(0);

    expect(keyForwarder.store.getState().lastKey).toEqual({
      key: 'a',
      status: 'failed',
    });
  });
});

describe('text from a keyboard panel', () => {
  test('is typed before the next key', async () => {
    const keyboard = await connectKeyboard();

    keyboard.keyForwarder.typeText('Wi-Fi 5G!');
    keyboard.keyForwarder.pressKey('Enter');

    expect(await keyboard.readReceivedText()).toBe('Wi-Fi 5G![Enter]');
  });

  test.each([
    ['Chinese', 'ok 好'],
    ['a line break', 'ls\n'],
    ['501 characters', 'a'.repeat(501)],
  ])('is not typed at all when it has %s', async (_, text) => {
    const keyboard = await connectKeyboard();

    keyboard.keyForwarder.typeText(text);

    expect(await keyboard.readReceivedText()).toBe('');
  });
});

describe('Zhuyin for the host', () => {
  test.each([
    ['ㄋㄧˇ ㄏㄠˇ', 's u r r c l r r', 'su3cl3'],
    ['ㄊㄧㄢ', 'w w u o o Space', 'wu0 '],
    ['ㄐㄧㄚ without a pause', 'r u u u Space', 'ru8 '],
    ['ㄙㄥ without a pause', 'n n n Space', 'n/ '],
    ['ㄗ˙ without a pause', 'y y y', 'y7'],
    ['ㄖㄨˊ ㄍㄨㄛˇ without a pause', 'b j e e e j i r r', 'bj6eji3'],
    ['ㄓㄨㄛ ㄗ˙', 't j i Space y y y', '5ji y7'],
    ['ㄅ and Backspace', 'q Backspace', '1[Backspace]'],
    ['a capital letter', 'Shift+w', 'W'],
    ['a shortcut', 'Ctrl+w', '[Ctrl+w]'],
  ])('translates %s from %s to %j', async (_, keys, expected) => {
    const keyboard = await connectKeyboard({bluetoothZhuyinOn: true});

    await keyboard.pressKeys(keys);

    expect(await keyboard.readReceivedText()).toBe(expected);
  });

  test('reaches all 37 symbols', async () => {
    const keyboard = await connectKeyboard({bluetoothZhuyinOn: true});
    const keyRuns = ZHUYIN_SYMBOLS.map(symbol => {
      const {letter, pressCount} = findSymbolKey(getLayout('dachen26'), symbol);
      return `${letter} `.repeat(pressCount);
    });

    await keyboard.pressKeys(keyRuns.join('wait:600 '));

    expect(await keyboard.readReceivedText(500)).toBe(
      '1qaz2wsxedcrfv5tgbyhnujm8ik,9ol.0p;/-',
    );
  });

  test.each([
    [799, ''],
    [800, '2'],
  ])(
    '%i ms after W, with an 800 ms timeout, has sent %j',
    async (delayMs, expected) => {
      const keyboard = await connectKeyboard({
        bluetoothZhuyinOn: true,
        multiTapMs: 800,
      });

      await keyboard.pressKeys('w');

      expect(await keyboard.readReceivedText(delayMs)).toBe(expected);
    },
  );

  test('does not count auto-repeat as a second press', async () => {
    const keyboard = await connectKeyboard({bluetoothZhuyinOn: true});

    await keyboard.holdKey('w', 1);

    expect(await keyboard.readReceivedText(500)).toBe('2');
  });

  test("sends a soft key's second symbol on a long press", async () => {
    const keyboard = await connectKeyboard({bluetoothZhuyinOn: true});

    await keyboard.controller.pressSoftKey({
      key: 'o',
      eventTime: 0,
      isLongPress: true,
    });

    expect(await keyboard.readReceivedText()).toBe('0');
  });

  test('sends the keys of the four-row layout unchanged', async () => {
    const keyboard = await connectKeyboard({
      bluetoothZhuyinOn: true,
      hardwareLayoutId: 'dachen',
    });

    await keyboard.pressKeys('w u 0');

    expect(await keyboard.readReceivedText()).toBe('wu0');
  });

  test('does not send a pending symbol to the next connection', async () => {
    const keyboard = await connectKeyboard({bluetoothZhuyinOn: true});
    await keyboard.pressKeys('w');

    await keyboard.connection.disconnectHost();
    keyboard.platform.bluetoothModule.simulator.connectFromHost();

    expect(await keyboard.readReceivedText(500)).toBe('');
  });
});
