import {KEY_CODES} from '../../../engine/input/devices/keyCodes.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';

async function createOwnEditorKeyboard() {
  const keyboard = await createTestKeyboard();
  keyboard.focusField({isOwnApp: true});
  await keyboard.waitUntilIdle();
  return keyboard;
}

describe('a key consumer', () => {
  async function createConsumingKeyboard() {
    const keyboard = await createOwnEditorKeyboard();
    const events = [];
    const unregister = keyboard.controller.registerKeyConsumer(event =>
      events.push(event),
    );
    await keyboard.waitUntilIdle();
    return {keyboard, events, unregister};
  }

  test('gets hardware and soft keys instead of the engine', async () => {
    const {keyboard, events} = await createConsumingKeyboard();

    await keyboard.pressKeys('w');
    await keyboard.pressSoftKeys('e');

    expect(events).toMatchObject([
      {type: 'key', action: 'down', baseCharacter: 'w'},
      {type: 'key', action: 'up', baseCharacter: 'w'},
      {type: 'softKey', key: 'e'},
    ]);
    expect(keyboard.getSymbols()).toEqual([]);
  });

  test('is announced to the view', async () => {
    const {keyboard} = await createConsumingKeyboard();

    expect(keyboard.getView().hasKeyConsumer).toBe(true);
  });

  test('gets the Menu key, so that it can be assigned as Sym', async () => {
    const {keyboard, events} = await createConsumingKeyboard();

    await keyboard.pressKeys(`Code${KEY_CODES.MENU}`);

    expect(events[0].keyCode).toBe(KEY_CODES.MENU);
  });

  test('gets no key typed in another app', async () => {
    const {keyboard, events} = await createConsumingKeyboard();

    keyboard.focusField({fieldType: 'password'});
    await keyboard.pressKeys('w');

    expect(events).toEqual([]);
    expect(keyboard.getHostText()).toBe('w');
  });

  test('returns the keys to the engine when it is unregistered', async () => {
    const {keyboard, unregister} = await createConsumingKeyboard();

    unregister();
    await keyboard.pressKeys('w');

    expect(keyboard.getSymbols()).toEqual(['ㄉ']);
  });
});

describe('practice', () => {
  test('types Chinese although English was on, and learns nothing', async () => {
    const keyboard = await createOwnEditorKeyboard();
    await keyboard.pressKeys('Shift+Space');

    keyboard.controller.startPractice({});
    await keyboard.pressKeys('s u c l Space');

    expect(keyboard.getHostText()).toBe('你好');
    expect(keyboard.getUserWords()).toEqual([]);
  });

  test('uses its setting overrides without storing them', async () => {
    const keyboard = await createOwnEditorKeyboard();

    keyboard.controller.startPractice({settingOverrides: {abbrevOn: false}});
    await keyboard.pressKeys('f d');

    expect(keyboard.getPhoneticText()).toBe('ㄑㄎ [?]');
    expect(keyboard.getSettings().abbrevOn).toBe(true);
  });

  test('reports a held key once', async () => {
    const keyboard = await createOwnEditorKeyboard();
    const onKey = jest.fn();

    keyboard.controller.startPractice({onKey});
    await keyboard.holdKey('w', 3);

    expect(onKey.mock.calls).toEqual([[{key: 'w', eventTime: 20}]]);
  });
});
