import {screen} from '@testing-library/react-native';
import {renderKeyboard} from '../support/renderKeyboard.js';

async function renderWithKeyConsumer() {
  const keyboard = await renderKeyboard({hasHardwareKeyboard: true});
  await keyboard.runTask(() => {
    keyboard.focusField({isOwnApp: true});
    keyboard.controller.registerKeyConsumer(jest.fn());
  });
  return keyboard;
}

test('says that the screen has the keys instead of listing shortcuts', async () => {
  await renderWithKeyConsumer();

  expect(screen.getByText('This screen is using the keys')).toBeOnTheScreen();
  expect(screen.queryByText('Shift+Space')).toBeNull();
});

test.each(['Switch to English', 'Simplified Chinese'])(
  'has no "%s" button',
  async label => {
    await renderWithKeyConsumer();

    expect(screen.queryByLabelText(label)).toBeNull();
  },
);

test('disables the calculator, which would get no digits', async () => {
  await renderWithKeyConsumer();

  expect(screen.getByRole('button', {name: 'Calculator'})).toBeDisabled();
});

test('names no hardware keys in a panel', async () => {
  const keyboard = await renderWithKeyConsumer();

  await keyboard.pressButton('Symbols and emoji');

  expect(screen.getByTestId('panelItem-0')).toHaveTextContent('，');
  expect(screen.queryByText('Next tab')).toBeNull();
});
