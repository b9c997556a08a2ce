import {act, fireEvent, screen} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {KEY_CODES} from '../../../engine/input/devices/keyCodes.js';
import {renderKeyScreen} from '../../support/renderKeyScreen.js';

const PAD_LAYOUT = {width: 300, height: 180};

/** Drags from the middle column for 120 ms; fireGestureHandler has no duration. */
async function dragOnPad(deltaX, deltaY) {
  fireEvent(screen.getByTestId('swipePadArea'), 'layout', {
    nativeEvent: {layout: PAD_LAYOUT},
  });
  // GestureDetector installs the callbacks of a new render in a microtask.
  await act(() => Promise.resolve());
  const {onBegin, onFinalize} = getByGestureTestId('swipePad').handlers;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  act(() => onBegin({x: 150, y: 100}));
  clock.mockReturnValue(120);
  act(() => onFinalize({x: 150 + deltaX, y: 100 + deltaY}));
  clock.mockRestore();
}

describe('settings', () => {
  test('replaces the pad with an explanation when gestures are turned off', async () => {
    await renderKeyScreen('/gestures');

    fireEvent.press(screen.getByText('Swipe gestures'));

    expect(screen.getByText('Gestures are off')).toBeOnTheScreen();
    expect(screen.queryByText('Swipe here')).toBeNull();
  });

  test('turns gestures on from the explanation', async () => {
    const {getSettings} = await renderKeyScreen('/gestures', {
      settings: {gestureOn: false},
    });

    fireEvent.press(screen.getByText('Turn on gestures'));

    expect(getSettings().gestureOn).toBe(true);
  });

  test('stores the active area', async () => {
    const {getSettings} = await renderKeyScreen('/gestures');

    fireEvent.press(screen.getByText('Candidate bar'));

    expect(getSettings().gestureArea).toBe('bar');
  });
});

describe('touch on the pad', () => {
  test.each([
    [0, -70, 'Selects candidate 3'],
    [0, 70, 'Selects candidate 1'],
    [-70, 0, 'Next page'],
    [70, 0, 'Previous page'],
    [0, -30, 'Swipe further, or raise the sensitivity'],
    [70, 70, 'Swipe straight, not diagonally'],
  ])('a drag of (%i, %i) shows "%s"', async (deltaX, deltaY, expectedText) => {
    await renderKeyScreen('/gestures');

    await dragOnPad(deltaX, deltaY);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a short drag is a swipe once the sensitivity is raised', async () => {
    await renderKeyScreen('/gestures');

    fireEvent(
      screen.getByTestId('gestureSensitivitySlider'),
      'valueChange',
      10,
    );
    await dragOnPad(0, -30);

    expect(screen.getByText('Swipe up')).toBeOnTheScreen();
  });
});

describe('touch-sensitive keyboard', () => {
  async function startSurfaceTest(options) {
    const phone = await renderKeyScreen('/gestures', options);
    fireEvent.press(screen.getByText('Test the hardware keyboard'));
    return phone;
  }

  test('is not offered on a phone that has none', async () => {
    await renderKeyScreen('/gestures', {model: 'Q25'});

    expect(screen.queryByText('Test the hardware keyboard')).toBeNull();
  });

  test('shows the candidate that a swipe on the keys selects', async () => {
    const {runOnPhone} = await startSurfaceTest();

    await runOnPhone(({dispatchMotion}) => {
      dispatchMotion({action: 'down', x: 0.9, y: 0.9, eventTime: 1000});
      dispatchMotion({action: 'up', x: 0.9, y: 0.2, eventTime: 1120});
    });

    expect(screen.getByText('Selects candidate 5')).toBeOnTheScreen();
    expect(
      screen.getByText('Keyboard touches are arriving.'),
    ).toBeOnTheScreen();
  });

  test('names the system setting that a Titan 2 needs', async () => {
    await startSurfaceTest({model: 'Titan 2'});

    expect(screen.getByText(/turn on Scroll assistant/)).toBeOnTheScreen();
  });

  test('says when swipes arrive as arrow keys', async () => {
    const {pressKeys} = await startSurfaceTest({model: 'Titan 2'});

    await pressKeys('Space', {keyCode: KEY_CODES.DPAD_LEFT});

    expect(screen.getByText(/sends swipes as arrow keys/)).toBeOnTheScreen();
  });
});
