import {createTextEditor} from '../../../../dev/fakes/ime/createTextEditor.js';
import {
  KEY_CODES,
  META_FLAGS,
} from '../../../../engine/input/devices/keyCodes.js';
import {createTestBridge} from '../../../support/createTestBridge.js';

const WITH_CTRL = {metaState: META_FLAGS.CTRL_ON};
const MENU_KEY_EVENT = {
  action: 'down',
  keyCode: KEY_CODES.MENU,
  metaState: 0,
  baseCharacter: '',
};

describe('key capture', () => {
  test('withholds a letter from the host until the engine replies', async () => {
    const {dispatchKey, editor} = await createTestBridge();

    expect(dispatchKey('a')).toBe(true);
    expect(editor.getText()).toBe('');
  });

  test('captures nothing when no field has focus', async () => {
    const {dispatchKey, simulator} = await createTestBridge();

    simulator.blurEditor();

    expect(dispatchKey('a')).toBe(false);
  });

  test('gives keys to the host when another input method is selected', async () => {
    const {dispatchKey, editor, simulator} = await createTestBridge();

    simulator.store.setState({isSelected: false});
    dispatchKey('a');

    expect(editor.getText()).toBe('a');
  });

  test('captures a system key only once it is bound', async () => {
    const {imeBridge, simulator} = await createTestBridge();
    expect(simulator.dispatchKey(MENU_KEY_EVENT)).toBe(false);

    await imeBridge.setBoundKeyCodes([KEY_CODES.MENU]);

    expect(simulator.dispatchKey(MENU_KEY_EVENT)).toBe(true);
  });

  test('captures a Ctrl shortcut only behind a pending key', async () => {
    const {dispatchKey} = await createTestBridge();
    expect(dispatchKey('c', WITH_CTRL)).toBe(false);

    dispatchKey('a');

    expect(dispatchKey('c', WITH_CTRL)).toBe(true);
  });

  test('captures a Ctrl shortcut when Ctrl is bound', async () => {
    const {dispatchKey, imeBridge} = await createTestBridge();

    await imeBridge.setBoundKeyCodes([KEY_CODES.CTRL_LEFT]);

    expect(dispatchKey('c', WITH_CTRL)).toBe(true);
  });

  test('captures the key-up of a captured key-down after the field loses focus', async () => {
    const {dispatchKey, simulator} = await createTestBridge();

    dispatchKey('a');
    simulator.blurEditor();

    expect(dispatchKey('a', {action: 'up'})).toBe(true);
  });

  test('emits the keys typed during start-up only when the engine attaches', async () => {
    const {dispatchKey, getEvents, imeBridge} = await createTestBridge({
      isAttached: false,
    });
    dispatchKey('a');
    expect(await getEvents('key')).toEqual([]);

    await imeBridge.attachEngine();

    expect(await getEvents('key')).toMatchObject([{baseCharacter: 'a'}]);
  });
});

describe('replies', () => {
  test('sends a forwarded press to the host as one key-down and one key-up', async () => {
    const {dispatchKey, editor, forwardKey, getEvents} =
      await createTestBridge();
    dispatchKey('a');
    dispatchKey('a', {action: 'up'});

    await Promise.all((await getEvents('key')).map(forwardKey));

    expect(editor.receivedKeys.map(key => key.action)).toEqual(['down', 'up']);
  });

  test('rejects a reply that skips a pending key', async () => {
    const {dispatchKey, forwardKey, getEvents} = await createTestBridge();
    dispatchKey('a');
    dispatchKey('b');

    const [, secondKey] = await getEvents('key');

    expect(await forwardKey(secondKey)).toBe(false);
  });

  test('applies nothing when the focus moves while a reply is delayed', async () => {
    const {imeBridge, simulator} = await createTestBridge();
    const nextEditor = createTextEditor();
    const resumeReplies = simulator.pauseReplies();

    const wasApplied = imeBridge.commitText('你好');
    simulator.focusEditor(nextEditor);
    resumeReplies();

    expect(await wasApplied).toBe(false);
    expect(nextEditor.getText()).toBe('');
  });

  test('rejects an unknown operation', async () => {
    const {imeBridge, simulator} = await createTestBridge();

    const reply = imeBridge.applyOperations(simulator.getSessionId(), null, [
      {type: 'setComposingText'},
    ]);

    await expect(reply).rejects.toThrow('Unknown operation type');
  });

  test('reports the cursor position after a commit', async () => {
    const {getEvents, imeBridge} = await createTestBridge();

    await imeBridge.commitText('你好');

    expect(await getEvents('selection')).toMatchObject([{start: 2, end: 2}]);
  });

  test('becomes idle only after delayed replies are applied', async () => {
    const {dispatchKey, editor, forwardKey, imeBridge, simulator} =
      await createTestBridge();
    imeBridge.subscribeToInputEvents(
      event => event.type === 'key' && forwardKey(event),
    );
    simulator.setReplyDelay(() => new Promise(resolve => setTimeout(resolve)));

    dispatchKey('a');
    dispatchKey('b');
    await simulator.waitUntilIdle();

    expect(editor.getText()).toBe('ab');
  });
});

describe('after a timeout with A and Enter unanswered', () => {
  async function createTimedOutBridge() {
    const bridge = await createTestBridge({fieldType: 'chat'});
    bridge.dispatchKey('a');
    bridge.dispatchKey('Enter');
    bridge.simulator.triggerTimeout();
    return bridge;
  }

  test('the host has the letter but has sent nothing', async () => {
    const {editor} = await createTimedOutBridge();

    expect(editor.getText()).toBe('a');
    expect(editor.sentMessages).toEqual([]);
  });

  test('the engine gets a timeout event', async () => {
    const {getEvents} = await createTimedOutBridge();

    expect(await getEvents('timeout')).toHaveLength(1);
  });

  test('a late reply is rejected', async () => {
    const {forwardKey, getEvents} = await createTimedOutBridge();

    const [firstKey] = await getEvents('key');

    expect(await forwardKey(firstKey)).toBe(false);
  });

  test('keys bypass the engine until it attaches again', async () => {
    const {dispatchKey, imeBridge} = await createTimedOutBridge();
    expect(dispatchKey('b')).toBe(false);

    await imeBridge.attachEngine();

    expect(dispatchKey('c')).toBe(true);
  });
});

describe('a hidden keyboard', () => {
  test('reports no touch on the keys', async () => {
    const {getEvents, imeBridge, simulator} = await createTestBridge();
    await imeBridge.hideKeyboard();

    simulator.dispatchMotion({action: 'down', x: 0.5, y: 0.5, eventTime: 0});

    expect(await getEvents('motion')).toEqual([]);
  });

  test('repeats the session event when a letter shows it', async () => {
    const {dispatchKey, getEvents, imeBridge} = await createTestBridge();
    const [session] = await getEvents('session');
    await imeBridge.hideKeyboard();

    dispatchKey('a');

    expect(await getEvents('session')).toEqual([session, session]);
  });
});
