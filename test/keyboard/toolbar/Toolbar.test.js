import {screen} from '@testing-library/react-native';
import {renderKeyboard} from '../../support/renderKeyboard.js';

test('switches to English with the language button', async () => {
  const keyboard = await renderKeyboard({hasHardwareKeyboard: true});

  await keyboard.pressButton('Switch to English');
  await keyboard.pressKeys('h i');

  expect(keyboard.getHostText()).toBe('hi');
});

test.each([
  ['Alt', 'Alt on for the next key'],
  ['Alt Alt', 'Alt locked'],
  ['Shift Shift', 'Shift locked'],
])('after the keys %s shows "%s"', async (script, label) => {
  const keyboard = await renderKeyboard({hasHardwareKeyboard: true});

  await keyboard.pressKeys(script);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('hides the soft keys when a hardware keyboard is attached', async () => {
  const keyboard = await renderKeyboard();

  await keyboard.runTask(() =>
    keyboard.simulator.store.setState({hasHardwareKeyboard: true}),
  );

  expect(screen.queryByTestId('softKey-q')).toBeNull();
});

test('restores the soft keys beside a hardware keyboard', async () => {
  const keyboard = await renderKeyboard({hasHardwareKeyboard: true});

  await keyboard.pressButton('Show the soft keyboard');

  expect(screen.getByTestId('softKey-q')).toBeOnTheScreen();
});

test('starts the calculator with its own pad', async () => {
  const keyboard = await renderKeyboard();

  await keyboard.pressButton('Calculator');
  await keyboard.tapKeys('6 * 7');

  expect(screen.getByTestId('candidate-0')).toHaveAccessibleName('42');
});

test('opens the Settings tab of the app', async () => {
  const keyboard = await renderKeyboard();
  const handleRequest = jest.fn();
  keyboard.simulator.subscribeToRequests(handleRequest);

  await keyboard.pressButton('Keyboard settings');

  expect(handleRequest).toHaveBeenCalledWith({
    type: 'openApp',
    routePath: '/settings',
  });
});
