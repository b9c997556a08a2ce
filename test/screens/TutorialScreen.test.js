import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp.js';

test('the key chart follows the 26-key layout table', async () => {
  await renderApp('/tutorial');

  expect(screen.getByLabelText(/^Key chart: Q ㄅ ㄆ, W ㄉ ㄊ/)).toBeVisible();
});

test('the key chart follows the four-row layout when it is chosen', async () => {
  await renderApp('/tutorial', {settings: {hardwareLayoutId: 'dachen'}});

  expect(screen.getByLabelText(/^Key chart: 1 ㄅ, 2 ㄉ/)).toBeVisible();
});

test('names the selection keys of the current phone', async () => {
  await renderApp('/tutorial', {settings: {deviceId: 'blackberry-key2'}});

  expect(screen.getByText('Speed Key')).toBeVisible();
});

test('shows the best result of a finished lesson', async () => {
  await renderApp('/tutorial', {
    settings: {lessonResults: {tones: {charactersPerMinute: 31, accuracy: 90}}},
  });

  expect(screen.getByText('Best: 31 a minute · 90%')).toBeVisible();
});

test('a lesson opens with its first word and target Pinyin', async () => {
  await renderApp('/tutorial');

  fireEvent.press(screen.getByText('Double presses'));

  expect(await screen.findByText('tian qi')).toBeVisible();
});

test('the shortcut reference shows a rebound key', async () => {
  await renderApp('/shortcuts', {
    settings: {keyBindings: {generic: {paste: 'Sym+p'}}},
  });

  expect(screen.getByText('Sym+P')).toBeVisible();
});
