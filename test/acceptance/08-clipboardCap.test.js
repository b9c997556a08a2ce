import {act, screen} from '@testing-library/react-native';
import {createTexts} from '../services/clipboard/createTestClipboard.js';
import {renderApp} from '../support/renderApp.js';

// Lists and toasts update on timers, which would fire outside act().
jest.useFakeTimers();

test('with 100 history items, a new copy is on top and the oldest disappears', async () => {
  const {platform} = await renderApp('/clipboard');
  const {simulator} = platform.imeModule;
  // The list mounts only its first rows, so its data shows what the rest are.
  const getOldestText = () =>
    screen.getByTestId('historyList').props.data.at(-1).text;
  createTexts(100).forEach(text => simulator.copyText(text));
  await act(simulator.waitUntilIdle);
  expect(getOldestText()).toBe('clip 1');

  simulator.copyText('新的文字');
  await act(simulator.waitUntilIdle);

  expect(screen.getAllByTestId('clipPreview')[0]).toHaveTextContent('新的文字');
  expect(screen.getByText('100 of 100')).toBeOnTheScreen();
  expect(getOldestText()).toBe('clip 2');
});
