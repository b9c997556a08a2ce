import {fireEvent, screen} from '@testing-library/react-native';
import {renderKeyScreen} from '../../support/renderKeyScreen.js';

describe('model', () => {
  test('shows the detected model', async () => {
    await renderKeyScreen('/device', {model: 'Titan 2'});

    expect(screen.getByText('Unihertz Titan 2')).toBeOnTheScreen();
    expect(
      screen.getByText('Detected automatically · Titan 2'),
    ).toBeOnTheScreen();
  });

  test('suggests a manual choice on an unknown model', async () => {
    await renderKeyScreen('/device', {model: 'Pixel 9'});

    expect(screen.getByText('Generic QWERTY')).toBeOnTheScreen();
    expect(screen.getByText('Choose model')).toBeOnTheScreen();
  });

  test('stores a manual choice and drops the suggestion', async () => {
    const {getSettings} = await renderKeyScreen('/device', {model: 'Pixel 9'});

    fireEvent.press(screen.getByText('Choose model'));
    fireEvent.press(screen.getByText('Clicks for Pixel / Razr'));

    expect(getSettings().deviceId).toBe('clicks');
    expect(screen.queryByText('Choose model')).toBeNull();
  });

  test('returns to the detected model when automatic detection is chosen', async () => {
    await renderKeyScreen('/device', {settings: {deviceId: 'zinwa-q25'}});

    fireEvent.press(screen.getByText('Zinwa Q25'));
    fireEvent.press(screen.getByText('Detect automatically'));

    expect(
      screen.getByText('Detected automatically · BBB100-1'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['BBB100-1', 'Candidate 3: Right ⇧'],
    ['BBF100-1', 'Candidate 3: Speed Key'],
    ['Titan 2', 'Candidate 4: Sym+K'],
    ['QX1000', 'Candidate 2: ↑'],
  ])('on %s shows "%s"', async (model, expectedLabel) => {
    await renderKeyScreen('/device', {model});

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('offers another Sym key where Sym is unverified', async () => {
    await renderKeyScreen('/device', {model: 'Titan'});

    expect(screen.getByText('Choose a key')).toBeOnTheScreen();
  });
});

describe('hardware settings', () => {
  test('hides the layout choice on a keyboard without a digit row', async () => {
    await renderKeyScreen('/device');

    expect(screen.queryByText('Zhuyin layout')).toBeNull();
  });

  test('stores the layout on a keyboard with a digit row', async () => {
    const {getSettings} = await renderKeyScreen('/device', {model: 'QX1000'});

    fireEvent.press(screen.getByText('Four rows'));

    expect(getSettings().hardwareLayoutId).toBe('dachen');
  });

  test('stores the debounce time', async () => {
    const {getSettings} = await renderKeyScreen('/device');

    fireEvent(screen.getByTestId('debounceMsSlider'), 'valueChange', 30);

    expect(getSettings().debounceMs).toBe(30);
  });

  test('forces the soft keyboard on', async () => {
    const {getSettings} = await renderKeyScreen('/device');

    fireEvent.press(screen.getByText('Always show the soft keyboard'));

    expect(getSettings().softKeyboardForce).toBe(true);
  });
});

describe('key tester', () => {
  async function openTester(options) {
    const phone = await renderKeyScreen('/device', options);
    fireEvent.press(screen.getByText('Key tester'));
    return phone;
  }

  test('shows the codes and the Alt character of the pressed key', async () => {
    const {pressKeys} = await openTester();

    await pressKeys('q');

    expect(screen.getByLabelText('Key code: 45')).toBeOnTheScreen();
    expect(screen.getByLabelText('Scan code: 16')).toBeOnTheScreen();
    expect(screen.getByLabelText('With Alt: #')).toBeOnTheScreen();
  });

  test('offers a debounce time that covers a contact bounce', async () => {
    const {pressKeys, getSettings} = await openTester();

    await pressKeys('w wait:14 w');
    fireEvent.press(screen.getByText('Set debounce to 20 ms'));

    expect(getSettings().debounceMs).toBe(20);
  });

  test('does not report a double press as a bounce', async () => {
    const {pressKeys} = await openTester();

    await pressKeys('w wait:80 w');

    expect(screen.queryByText(/registered twice/)).toBeNull();
  });

  test('says when there is no hardware keyboard', async () => {
    await openTester({phoneState: {hasHardwareKeyboard: false}});

    expect(screen.getByText(/No hardware keyboard found/)).toBeOnTheScreen();
  });

  test('starts when a hardware keyboard is connected', async () => {
    const {runOnPhone} = await openTester({
      phoneState: {hasHardwareKeyboard: false},
    });

    await runOnPhone(({store}) => store.setState({hasHardwareKeyboard: true}));

    expect(screen.getByText('Press any key')).toBeOnTheScreen();
  });

  test('starts on request although no keyboard is reported', async () => {
    await openTester({phoneState: {hasHardwareKeyboard: false}});

    fireEvent.press(screen.getByText('Try anyway'));

    expect(screen.getByText('Press any key')).toBeOnTheScreen();
  });

  test('offers the picker when another keyboard is selected', async () => {
    await openTester({phoneState: {isSelected: false}});

    expect(screen.getByText('Switch keyboard')).toBeOnTheScreen();
  });
});
