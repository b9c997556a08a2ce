import {createTestKeyboard} from '../../support/createTestKeyboard.js';
import {createAutoTapKeyboard} from './createAutoTapKeyboard.js';

const TAPPED_ONCE = {clickCount: 1, enterCount: 0};
const ENTER_ONCE = {clickCount: 0, enterCount: 1};
const NOTHING_SENT = {clickCount: 0, enterCount: 0};

describe('Shift+Enter', () => {
  test('commits the composition before it taps the button', async () => {
    const keyboard = await createAutoTapKeyboard();
    await keyboard.pressKeys('s u c l');
    const [firstCandidate] = keyboard.getCandidates();

    await keyboard.pressKeys('Shift+Enter');

    expect(keyboard.getSentMessages()).toEqual([firstCandidate]);
  });

  test('sends no Enter after a successful tap', async () => {
    const keyboard = await createAutoTapKeyboard();

    await keyboard.pressKeys('Shift+Enter');

    expect(keyboard.getSendCounts()).toEqual(TAPPED_ONCE);
  });

  test('taps the button after Shift and Enter are tapped on the soft keyboard', async () => {
    const keyboard = await createAutoTapKeyboard();

    await keyboard.pressSoftKeys('Shift Enter');

    expect(keyboard.getSendCounts()).toEqual(TAPPED_ONCE);
  });

  test('taps once while Enter auto-repeats', async () => {
    const keyboard = await createAutoTapKeyboard();
    await keyboard.sendKeyEvents('Shift:down');

    await keyboard.holdKey('Enter', 5);

    expect(keyboard.getSendCounts()).toEqual(TAPPED_ONCE);
  });

  test('taps the button that replaces a microphone, not the microphone', async () => {
    const onClick = jest.fn();
    const keyboard = await createAutoTapKeyboard({
      hostScreenId: 'lateButton',
      onClick,
    });

    await keyboard.pressKeys('Shift+Enter');

    expect(onClick.mock.calls).toMatchObject([[{description: '傳送'}]]);
  });

  test('keeps the keys typed during a send, in order, for the next message', async () => {
    const keyboard = await createAutoTapKeyboard({hostScreenId: 'lateButton'});
    keyboard.runBeforeCall('getWindowSnapshot', () => {
      keyboard.dispatchPress({intervalMs: 50, keyNames: ['2']});
      keyboard.dispatchPress({intervalMs: 50, keyNames: ['3']});
    });

    await keyboard.pressKeys('1 Shift+Enter Shift+Enter');

    expect(keyboard.getSentMessages()).toEqual(['1', '23']);
  });

  test('goes to the host as a line break when shiftEnterSend is off', async () => {
    const keyboard = await createTestKeyboard({
      fieldType: 'chat',
      shiftEnterSend: false,
    });

    await keyboard.pressKeys('1 Shift+Enter');

    expect(keyboard.getHostText()).toBe('1\n');
  });

  test('does not read the screen while auto-tap is off', async () => {
    const keyboard = await createAutoTapKeyboard();
    await keyboard.services.settings.update({autoTapSend: false});
    jest.spyOn(keyboard.accessibilityModule, 'getWindowSnapshot');

    await keyboard.pressKeys('Shift+Enter');

    expect(
      keyboard.accessibilityModule.getWindowSnapshot,
    ).not.toHaveBeenCalled();
  });

  test('discards the last snapshot when it finds no button', async () => {
    const keyboard = await createAutoTapKeyboard({hostScreenId: 'noButton'});
    jest.spyOn(keyboard.accessibilityModule, 'discardSnapshot');

    await keyboard.pressKeys('Shift+Enter');

    expect(keyboard.accessibilityModule.discardSnapshot).toHaveBeenCalledTimes(
      1,
    );
  });
});

describe('the Enter fallback', () => {
  test.each([
    ['there is no button', {hostScreenId: 'noButton'}],
    ['the only button is "Send money"', {hostScreenId: 'sendMoneyButton'}],
    ['the snapshot throws', {failure: 'exception'}],
    ['the snapshot times out', {failure: 'timeout'}],
    ['the service is granted but disconnected', {isConnected: false}],
  ])('is sent once when %s', async (_, accessibilityState) => {
    const keyboard = await createAutoTapKeyboard(accessibilityState);

    await keyboard.pressKeys('Shift+Enter');

    expect(keyboard.getSendCounts()).toEqual(ENTER_ONCE);
  });

  test.each(['password', 'number', 'phone', 'email', 'url', 'search'])(
    'replaces the tap in a %s field',
    async fieldType => {
      const keyboard = await createAutoTapKeyboard({fieldType});

      await keyboard.pressKeys('Shift+Enter');

      expect(keyboard.getSendCounts()).toEqual(ENTER_ONCE);
    },
  );

  test('is sent when the service disconnects between the snapshot and the click', async () => {
    const keyboard = await createAutoTapKeyboard();
    keyboard.runBeforeCall('clickNode', () =>
      keyboard.accessibilityStore.setState({isConnected: false}),
    );

    await keyboard.pressKeys('Shift+Enter');

    expect(keyboard.getSendCounts()).toEqual(ENTER_ONCE);
  });

  test.each(['isGranted', 'clickNode'])(
    'is sent when %s throws',
    async functionName => {
      const keyboard = await createAutoTapKeyboard();
      await keyboard.waitUntilIdle();
      jest
        .spyOn(keyboard.accessibilityModule, functionName)
        .mockRejectedValue(new Error('Native failure'));

      await keyboard.pressKeys('Shift+Enter');

      expect(keyboard.getSendCounts()).toEqual(ENTER_ONCE);
    },
  );

  test('is not sent when discarding the snapshot fails after a tap', async () => {
    const keyboard = await createAutoTapKeyboard();
    jest
      .spyOn(keyboard.accessibilityModule, 'discardSnapshot')
      .mockRejectedValue(new Error('Native failure'));

    await keyboard.pressKeys('Shift+Enter');

    expect(keyboard.getSendCounts()).toEqual(TAPPED_ONCE);
  });

  test('is not followed by a tap on a button that appears afterwards', async () => {
    const keyboard = await createAutoTapKeyboard({hostScreenId: 'noButton'});
    await keyboard.pressKeys('Shift+Enter');

    keyboard.accessibilityStore.setState({hostScreenId: 'sendButton'});
    await keyboard.pressKeys('1');

    expect(keyboard.getSendCounts()).toEqual(ENTER_ONCE);
  });

  test.each([0, 5, 220, 399])(
    'follows a search of at most 1 s when each snapshot takes %i ms',
    async snapshotDurationMs => {
      const keyboard = await createAutoTapKeyboard({
        hostScreenId: 'noButton',
        snapshotDurationMs,
      });

      await keyboard.pressKeys('Shift+Enter');

      expect(
        keyboard.accessibilityStore.getState().elapsedMs,
      ).toBeLessThanOrEqual(1000);
    },
  );
});

describe('a field change', () => {
  test.each([
    ['isGranted', {hostScreenId: 'sendButton'}],
    ['getWindowSnapshot', {hostScreenId: 'sendButton'}],
    ['getWindowSnapshot', {hostScreenId: 'lateButton'}],
    ['getWindowSnapshot', {hostScreenId: 'noButton'}],
    ['getWindowSnapshot', {failure: 'exception'}],
  ])(
    'during %s, with %j, sends nothing to the new field',
    async (functionName, accessibilityState) => {
      const keyboard = await createAutoTapKeyboard(accessibilityState);
      await keyboard.waitUntilIdle();
      keyboard.runBeforeCall(functionName, () =>
        keyboard.focusField({fieldType: 'multiline'}),
      );

      await keyboard.pressKeys('Shift+Enter');

      expect(keyboard.getSendCounts()).toEqual(NOTHING_SENT);
    },
  );
});
