import {fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import InterfaceProvider from '../../components/InterfaceProvider.js';
import Sheet from '../../components/Sheet.js';

function pressCloseButton({hasUnsavedChanges}) {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{top: 0, bottom: 0, left: 0, right: 0}}>
      <InterfaceProvider language="en">
        <Sheet
          isVisible
          title="Edit"
          hasUnsavedChanges={hasUnsavedChanges}
          onClose={onClose}
        />
      </InterfaceProvider>
    </SafeAreaInsetsContext>,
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
