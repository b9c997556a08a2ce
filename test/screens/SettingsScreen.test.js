import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp.js';

test.each([
  [{script: 'simp', multiTapMs: 700}, 'Simplified · Multi-tap 700 ms'],
  [{deviceId: 'titan-2'}, 'Unihertz Titan 2'],
  [{gestureSensitivity: 8}, 'On · Sensitivity 8'],
  [{theme: 'dark'}, 'Dark theme'],
  [{clipboardHistoryOn: false}, 'History is off'],
])('lists %j as "%s"', async (settings, expectedSummary) => {
  await renderApp('/settings', {settings});

  expect(screen.getByText(expectedSummary)).toBeVisible();
});

test('counts a word as soon as it is learned', async () => {
  const {services} = await renderApp('/settings');

  await act(async () =>
    services.userDictionary.recordCommit({
      words: [{hanzi: '文旦', zhuyin: 'ㄨㄣˊ ㄉㄢˋ'}],
      previousWord: null,
    }),
  );

  expect(screen.getByText('Words: 1')).toBeVisible();
});

test('offers Backup and restore when the words cannot be counted', async () => {
  await renderApp('/settings', {
    prepare: ({platform}) =>
      platform.userDatabaseFile.simulator.injectFault(() => 'disk I/O error'),
  });

  expect(screen.getByText('Backup and restore')).toBeVisible();
});

test('choosing 繁體中文 translates the interface at once', async () => {
  await renderApp('/settings');

  fireEvent.press(screen.getByRole('radio', {name: '繁體中文'}));

  expect(screen.getByText('介面語言')).toBeVisible();
});
