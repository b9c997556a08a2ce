import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import InterfaceProvider from '../../components/InterfaceProvider.js';
import Sheet from '../../components/Sheet.js';
import SheetProvider from '../../components/SheetProvider.js';

function Providers({children}) {
  return (
    <SafeAreaInsetsContext value={{top: 0, bottom: 0, left: 0, right: 0}}>
      <InterfaceProvider language="en">
        <SheetProvider>
          <Text>Screen content</Text>
          {children}
        </SheetProvider>
      </InterfaceProvider>
    </SafeAreaInsetsContext>
  );
}

function pressCloseButton({hasUnsavedChanges}) {
  const onClose = jest.fn();
  render(
    <Sheet isVisible hasUnsavedChanges={hasUnsavedChanges} onClose={onClose} />,
    {wrapper: Providers},
  );
  fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  return onClose;
}

test('closes at once without unsaved changes', () => {
  expect(pressCloseButton({hasUnsavedChanges: false})).toHaveBeenCalledTimes(1);
});

test('stays open with unsaved changes', () => {
  expect(pressCloseButton({hasUnsavedChanges: true})).not.toHaveBeenCalled();
});

test('closes once the user discards the unsaved changes', () => {
  const onClose = pressCloseButton({hasUnsavedChanges: true});

  fireEvent.press(screen.getByRole('button', {name: 'Discard'}));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('hides the screen from TalkBack only while it is open', () => {
  render(<Sheet isVisible />, {wrapper: Providers});
  expect(screen.queryByText('Screen content')).toBeNull();

  screen.rerender(<Sheet isVisible={false} />);

  expect(screen.getByText('Screen content')).toBeVisible();
});
