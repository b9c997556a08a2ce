import {EDITOR_ACTIONS} from '../../../dev/fakes/ime/fieldTypes.js';
import {KEY_CODES} from '../../../engine/input/devices/keyCodes.js';
import {createTestBridge} from '../../support/createTestBridge.js';

const IME_FLAG_NO_ENTER_ACTION = 0x40000000;

test('delivers a key once when attaching again emits it twice', async () => {
  const {dispatchKey, getEvents, imeBridge} = await createTestBridge();

  dispatchKey('a');
  await imeBridge.attachEngine();

  expect(await getEvents('key')).toHaveLength(1);
});

test('keeps the session id when only the lock state changes', async () => {
  const {imeBridge, simulator} = await createTestBridge();
  const {sessionId} = imeBridge.getSession();

  simulator.store.setState({isDeviceLocked: true});
  await simulator.waitUntilIdle();

  expect(imeBridge.getSession()).toMatchObject({
    sessionId,
    isDeviceLocked: true,
  });
});

test('commitText resolves false before the engine attaches', async () => {
  const {imeBridge} = await createTestBridge({isAttached: false});

  expect(await imeBridge.commitText('你好')).toBe(false);
});

test('deleteBackward removes a whole emoji', async () => {
  const {editor, imeBridge} = await createTestBridge();
  await imeBridge.commitText('好👍🏽');

  await imeBridge.deleteBackward();

  expect(editor.getText()).toBe('好');
});

test('sendEnter performs the send action despite IME_FLAG_NO_ENTER_ACTION', async () => {
  const {editor, imeBridge} = await createTestBridge({
    info: {imeOptions: EDITOR_ACTIONS.SEND | IME_FLAG_NO_ENTER_ACTION},
  });

  await imeBridge.sendEnter();

  expect(editor.performedActionIds).toEqual([EDITOR_ACTIONS.SEND]);
});

test('sendEnter presses Enter without modifiers in a field with no send action', async () => {
  const {editor, imeBridge} = await createTestBridge({fieldType: 'multiline'});

  await imeBridge.sendEnter();

  expect(editor.receivedKeys).toEqual([
    {keyCode: KEY_CODES.ENTER, action: 'down', metaState: 0},
    {keyCode: KEY_CODES.ENTER, action: 'up', metaState: 0},
  ]);
});

test.each([
  ['password', true],
  ['incognito', false],
])('isPasswordField in a %s field is %s', async (fieldType, expected) => {
  const {imeBridge} = await createTestBridge({fieldType});

  expect(imeBridge.isPasswordField()).toBe(expected);
});

test('delivers clips copied before and after subscribing, once each and in order', async () => {
  const {imeBridge, simulator} = await createTestBridge();
  const texts = [];

  simulator.copyText('before');
  imeBridge.subscribeToClips(clip => texts.push(clip.text));
  simulator.copyText('after');
  await simulator.waitUntilIdle();

  expect(texts).toEqual(['before', 'after']);
});

test('reports the list of external keyboards when it changes', async () => {
  const {imeBridge, simulator} = await createTestBridge();
  const externalKeyboards = [{id: 7, name: 'K380', vendorId: 1133}];
  const listener = jest.fn();
  imeBridge.subscribeToExternalKeyboards(listener);

  simulator.store.setState({externalKeyboards});
  await simulator.waitUntilIdle();

  expect(listener.mock.calls).toEqual([[externalKeyboards]]);
});
