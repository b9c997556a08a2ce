import {screen} from '@testing-library/react-native';
import {renderKeyboard} from '../support/renderKeyboard.js';

async function renderStrip(script, options) {
  const keyboard = await renderKeyboard({
    hasHardwareKeyboard: true,
    ...options,
  });
  await keyboard.pressKeys(script);
  return keyboard;
}

function getSlotLabels() {
  return screen
    .queryAllByTestId(/^candidate-/)
    .map(slot => slot.props['aria-label']);
}

describe('composing', () => {
  test('labels the phonetic box with the symbols and their Pinyin', async () => {
    await renderStrip('t j d d');

    expect(screen.getByTestId('phoneticBox')).toHaveAccessibleName(
      'ㄓㄨˋ [zhu]',
    );
  });

  test('labels a truncated composition with its whole text', async () => {
    const keyboard = await renderStrip(
      'j i a p a u n n w w u o o r u o o a u o o',
    );

    expect(screen.getByLabelText(keyboard.getPhoneticText())).toHaveTextContent(
      /^….*mian]$/,
    );
  });

  test.each([
    ['generic', ['Space · 0', '↑', '↓', '←', '→']],
    ['titan-2', ['Space', 'Sym', 'Shift', 'Sym+K', 'Sym+L']],
  ])(
    'shows the selection keys of %s under the five candidates',
    async (deviceId, hints) => {
      const keyboard = await renderStrip('t j', {deviceId});

      hints.forEach((hint, index) => {
        expect(screen.getByTestId(`candidate-${index}`)).toHaveTextContent(
          keyboard.getCandidates()[index] + hint,
        );
      });
    },
  );

  test('commits a tapped candidate', async () => {
    const keyboard = await renderStrip('t j');
    const expectedText = getSlotLabels()[3];

    await keyboard.touchTarget('candidate-3');

    expect(keyboard.getHostText()).toBe(expectedText);
  });

  test('turns the page with the arrow beside the page number', async () => {
    const keyboard = await renderStrip('t j');

    await keyboard.pressButton('Next page');

    expect(screen.getByTestId('pageIndicator')).toHaveTextContent(/^2\/\d+$/);
  });

  test('redraws the candidates in Simplified when 简 is pressed', async () => {
    const keyboard = await renderStrip('f d');

    await keyboard.pressButton('Simplified Chinese', 'radio');

    expect(getSlotLabels()).toContain('情况');
  });

  test('explains an impossible sequence', async () => {
    await renderStrip('d d q');

    expect(screen.getByLabelText('ˋㄅ [?]')).toBeOnTheScreen();
    expect(screen.getByText(/No such reading/)).toBeOnTheScreen();
  });

  test('shows predictions without key hints', async () => {
    const keyboard = await renderStrip('j i a p Space');

    expect(screen.getByTestId('candidate-0')).toHaveTextContent(
      keyboard.getCandidates()[0],
    );
  });

  test.each(['Alt', 't j', 't j Space', 'd d q', '= 5 / 0'])(
    'is 88 dp tall after the keys %s',
    async script => {
      const keyboard = await renderStrip(script);

      expect(keyboard.getHeight()).toBe(88);
    },
  );
});

describe('calculator', () => {
  test('shows the spaced expression and both results', async () => {
    await renderStrip('= 1 2 * 3 + 4');

    expect(screen.getByTestId('calculatorBox')).toHaveTextContent(
      '= 12 * 3 + 4',
    );
    expect(getSlotLabels()).toEqual(['40', '12 * 3 + 4 = 40']);
  });

  test('shows "Error" for a division by zero', async () => {
    await renderStrip('= 5 / 0');

    expect(screen.getByText('Error')).toBeOnTheScreen();
  });

  test('closes without committing', async () => {
    const keyboard = await renderStrip('= 5');

    await keyboard.pressButton('Close the calculator');

    expect(screen.queryByTestId('calculatorBox')).toBeNull();
    expect(keyboard.getHostText()).toBe('');
  });
});

describe('a long press on a learned candidate', () => {
  async function renderForgetPrompt() {
    const keyboard = await renderStrip('s u c l Space s u c l');
    await keyboard.longPress('candidate-0');
    expect(screen.getByText('Forget “你好”?')).toBeOnTheScreen();
    return keyboard;
  }

  test('forgets the word after confirmation', async () => {
    const keyboard = await renderForgetPrompt();

    await keyboard.pressButton('Forget');

    expect(keyboard.getUserWords()).toEqual([]);
  });

  test('keeps the word and the candidates on Cancel', async () => {
    const keyboard = await renderForgetPrompt();

    await keyboard.pressButton('Cancel');

    expect(keyboard.getUserWords()).toEqual([{hanzi: '你好', freq: 1}]);
    expect(getSlotLabels()[0]).toBe('你好');
  });

  test('withdraws the question when typing continues', async () => {
    const keyboard = await renderForgetPrompt();

    await keyboard.pressKeys('a');

    expect(screen.queryByText(/Forget/)).toBeNull();
  });
});

describe('notices', () => {
  const NOTICE_PATTERN = /auto-tap was turned off/;

  async function renderNotice() {
    const keyboard = await renderKeyboard({hasHardwareKeyboard: true});
    await keyboard.runTask(() =>
      keyboard.services.notices.show('accessibilityRevoked'),
    );
    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
    return keyboard;
  }

  test('opens the screen that resolves a notice', async () => {
    const keyboard = await renderNotice();
    const handleRequest = jest.fn();
    keyboard.simulator.subscribeToRequests(handleRequest);

    await keyboard.pressButton('Settings');

    expect(handleRequest).toHaveBeenCalledWith({
      type: 'openApp',
      routePath: '/quick-send',
    });
  });

  test('removes a dismissed notice', async () => {
    const keyboard = await renderNotice();

    await keyboard.pressButton('Dismiss');

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });

  test('gives way to the candidates', async () => {
    const keyboard = await renderNotice();

    await keyboard.pressKeys('t j');

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
    expect(getSlotLabels()).toHaveLength(5);
  });
});

test.each([
  ['text', 'Shift+Space'],
  ['password', 'Password field. Nothing is remembered'],
  ['incognito', 'Incognito. No words are learned'],
])('in an idle %s field shows "%s"', async (fieldType, expectedText) => {
  await renderKeyboard({hasHardwareKeyboard: true, fieldType});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
