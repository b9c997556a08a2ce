import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp.js';

test.each([
  [100, 300],
  [2000, 1500],
])(
  'dragging the multi-tap slider to %i leaves the timeout at %i ms',
  async (draggedValue, expectedValue) => {
    const {services} = await renderApp('/input');

    fireEvent(
      screen.getByTestId('multiTapMsSlider'),
      'valueChange',
      draggedValue,
    );

    expect(screen.getByText(`${expectedValue} ms`)).toBeVisible();
    expect(services.settings.store.getState().multiTapMs).toBe(expectedValue);
  },
);
