import {createTestKeyboard} from '../../support/createTestKeyboard.js';

test.each([
  ['a composition', {}, 't j', ['Space', '0']],
  ['a composition on a Titan 2', {deviceId: 'titan-2'}, 't j', ['Space']],
  ['a four-row composition', {hardwareLayoutId: 'dachen'}, '5 j', ['Space']],
  ['a calculation', {}, '= 1', ['Space']],
  ['predictions', {}, 's u Space', []],
  [
    'predictions with predictionKeysOn',
    {predictionKeysOn: true},
    's u Space',
    ['Space', '0'],
  ],
])(
  'the hint of slot 1 names the keys that choose it in %s',
  async (description, settings, keys, expectedHints) => {
    const keyboard = await createTestKeyboard(settings);

    await keyboard.pressKeys(keys);

    expect(keyboard.getView().selectionHints[0]).toEqual(expectedHints);
  },
);

test('shows no hints without a hardware keyboard', async () => {
  const keyboard = await createTestKeyboard();
  keyboard.simulator.store.setState({hasHardwareKeyboard: false});

  await keyboard.pressSoftKeys('t j');

  expect(keyboard.getView().selectionHints.flat()).toEqual([]);
});

test('a modifier changes no other part of the view', async () => {
  const keyboard = await createTestKeyboard();
  await keyboard.pressKeys('t j');
  const previousView = keyboard.getView();

  await keyboard.pressKeys('Alt');

  const view = keyboard.getView();
  expect(
    Object.keys(view).filter(key => view[key] !== previousView[key]),
  ).toEqual(['modifiers']);
});

test.each([
  ['text', 1],
  ['email', 0],
])(
  'a letter in a field of type %s updates the store %i times',
  async (fieldType, expectedCount) => {
    const keyboard = await createTestKeyboard({fieldType});
    const listener = jest.fn();
    keyboard.controller.store.subscribe(listener);

    await keyboard.pressKeys('t');

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);
