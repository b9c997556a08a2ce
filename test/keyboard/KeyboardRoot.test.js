import {fireEvent, render, screen} from '@testing-library/react-native';
import {useLocales} from 'expo-localization';
import {createStore} from 'zustand/vanilla';
import COLOUR_PRESETS from '../../assets/constants/colourPresets.js';
import KeyboardRoot from '../../keyboard/KeyboardRoot.js';
import {renderKeyboard} from '../support/renderKeyboard.js';

jest.mock('expo-localization', () => ({useLocales: jest.fn()}));

beforeEach(() => useLocales.mockReturnValue([{languageTag: 'en-US'}]));

function renderStartup(status) {
  const startup = {
    store: createStore(() => ({status, services: null})),
    start: jest.fn(),
  };
  render(<KeyboardRoot startup={startup} />);
  return startup;
}

function resizeKeyboard(width) {
  fireEvent(screen.getByTestId('keyboard'), 'layout', {
    nativeEvent: {layout: {width}},
  });
}

test('says in the system language that it is starting', () => {
  useLocales.mockReturnValue([{languageTag: 'zh-Hant-TW'}]);

  renderStartup('starting');

  expect(screen.getByText('柚子注音啟動中…')).toBeOnTheScreen();
});

test('retries a failed start-up', () => {
  const startup = renderStartup('failed');

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(startup.start).toHaveBeenCalledTimes(1);
});

test('recovers from a rendering error with "Try again"', async () => {
  const keyboard = await renderKeyboard();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await keyboard.runTask(() =>
    keyboard.controller.store.setState({candidates: null}),
  );
  consoleError.mockRestore();
  await keyboard.pressKeys('t j');

  await keyboard.pressButton('Try again');

  expect(screen.getByLabelText('ㄓㄨ [zhu]')).toBeOnTheScreen();
});

test('applies a new colour scheme at once', async () => {
  const keyboard = await renderKeyboard();
  const [colourScheme] = COLOUR_PRESETS;

  await keyboard.runTask(() =>
    keyboard.services.settings.update({colourScheme}),
  );

  expect(screen.getByTestId('keyboard')).toHaveStyle({
    backgroundColor: colourScheme.barBg,
  });
});

test('is 200 dp tall with soft keys in landscape', async () => {
  const keyboard = await renderKeyboard();

  resizeKeyboard(800);

  expect(keyboard.getHeight()).toBe(200);
});

test('finds the keys at their new positions after a rotation', async () => {
  const keyboard = await renderKeyboard();
  resizeKeyboard(800);

  await keyboard.tapKeys('t j');

  expect(keyboard.getPhoneticText()).toBe('ㄓㄨ [zhu]');
});

test('keeps its height when four-row Dachen switches to English', async () => {
  const keyboard = await renderKeyboard({softLayoutId: 'dachen'});
  const expectedHeight = keyboard.getHeight();

  await keyboard.tapKeys('Language');

  expect(keyboard.getHeight()).toBe(expectedHeight);
});
