import {createKeyEvent} from '../../../dev/fakes/createKeyEvent.js';
import {createNodePlatform} from '../../../dev/fakes/createNodePlatform.js';
import {createTextEditor} from '../../../dev/fakes/ime/createTextEditor.js';
import {getProfile} from '../../../engine/input/devices/profiles.js';
import {createServices} from '../../../services/createServices.js';
import {createTestKeyboard} from '../../support/createTestKeyboard.js';

function getNoticeCodes({services}) {
  return services.notices.store.getState().codes;
}

function throwEngineError() {
  throw new Error('injected engine failure');
}

afterEach(() => {
  jest.useRealTimers();
});

test('keys pressed before the engine starts reach the box', async () => {
  const platform = await createNodePlatform();
  const {simulator} = platform.imeModule;
  simulator.focusEditor(createTextEditor());
  simulator.dispatchKey(createKeyEvent('t', getProfile('generic')));
  simulator.dispatchKey(createKeyEvent('j', getProfile('generic')));

  const {inputController} = await createServices(platform);
  await simulator.waitUntilIdle();

  expect(inputController.store.getState().symbols).toEqual(['ㄓ', 'ㄨ']);
});

test('types, learns and sends while JavaScript timers are stopped', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'chat'});
  jest.useFakeTimers();

  await keyboard.pressKeys('s u c l Shift+Enter');

  expect(keyboard.getSentMessages()).toEqual(['你好']);
  expect(jest.getTimerCount()).toBe(0);
});

test('a commit that misses its field is neither learned nor sent', async () => {
  const keyboard = await createTestKeyboard({fieldType: 'chat'});
  await keyboard.pressSoftKeys('s u c l Shift');

  keyboard.controller.pressSoftKey({key: 'Enter', eventTime: 1000});
  const nextEditor = keyboard.focusField({fieldType: 'chat'});
  await keyboard.waitUntilIdle();

  expect(nextEditor.getText()).toBe('');
  expect(nextEditor.performedActionIds).toEqual([]);
  expect(keyboard.getUserWords()).toEqual([]);
});

test('the composition returns to the box when its commit fails', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressSoftKeys('s u c l');
  jest
    .spyOn(keyboard.platform.imeModule, 'applyOperations')
    .mockRejectedValueOnce(new Error('injected native failure'));

  await keyboard.pressSoftKeys('Space');

  expect(keyboard.getPhoneticText()).toBe('ㄋㄧㄏㄠ [ni hao]');
  expect(keyboard.getUserWords()).toEqual([]);
});

test('types Chinese again after a timeout, and tells the user', async () => {
  const keyboard = await createTestKeyboard();
  keyboard.dispatchKey('a', 'down');
  keyboard.simulator.triggerTimeout();
  await keyboard.waitUntilIdle();

  await keyboard.pressKeys('s u c l Space');

  expect(keyboard.getHostText()).toBe('a你好');
  expect(getNoticeCodes(keyboard)).toEqual(['inputTimeout']);
});

test('a key on which the engine throws goes to the host, and the box keeps its text', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('s u');
  jest
    .spyOn(keyboard.services.converter, 'convert')
    .mockImplementationOnce(throwEngineError);

  await keyboard.pressKeys('a c l Space');

  expect(keyboard.getHostText()).toBe('a你好');
  expect(getNoticeCodes(keyboard)).toEqual(['unexpectedError']);
});

test('later keys are handled after quick send rejects', async () => {
  const keyboard = await createTestKeyboard();
  jest
    .spyOn(keyboard.services.quickSend, 'sendMessage')
    .mockRejectedValue(new Error('injected send failure'));

  await keyboard.pressKeys('1 Shift+Enter 2');

  expect(keyboard.getHostText()).toBe('12');
});

test('types Latin text when the lexicon is truncated', async () => {
  const {lexiconFiles} = await createNodePlatform();
  const readConversionBytes = async () => new Uint8Array(16);
  const keyboard = await createTestKeyboard({
    platformOverrides: {lexiconFiles: {...lexiconFiles, readConversionBytes}},
  });

  await keyboard.pressKeys('s u Shift+Space c l');

  expect(keyboard.getHostText()).toBe('sucl');
  expect(getNoticeCodes(keyboard)).toEqual(['lexiconUnavailable']);
});
