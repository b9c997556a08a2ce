import {screen} from '@testing-library/react-native';
import {renderKeyboard} from '../../support/renderKeyboard.js';

async function renderComposition(settings) {
  const keyboard = await renderKeyboard(settings);
  await keyboard.tapKeys('t j');
  return {keyboard, candidates: keyboard.getCandidates()};
}

test.each([
  ['up from slot 3', 'candidate-2', -60, 2],
  ['down from slot 3', 'candidate-2', 60, 0],
  ['up from the key below slot 5', 'softKey-p', -60, 4],
])(
  'commits the matching candidate on a swipe %s',
  async (description, testId, deltaY, slotIndex) => {
    const {keyboard, candidates} = await renderComposition();

    await keyboard.swipeFrom(testId, {deltaY});

    expect(keyboard.getHostText()).toBe(candidates[slotIndex]);
  },
);

test('turns the page and deletes nothing on a left swipe from Backspace', async () => {
  const {keyboard} = await renderComposition();

  await keyboard.swipeFrom('softKey-Backspace', {deltaX: -90});

  expect(screen.getByTestId('pageIndicator')).toHaveTextContent(/^2\//);
  expect(keyboard.getPhoneticText()).toBe('ㄓㄨ [zhu]');
});

test.each([
  ['gestures are off', {gestureOn: false}],
  ['only the bar is active', {gestureArea: 'bar'}],
  ['it is too short for the sensitivity', {gestureSensitivity: 1}],
])(
  'types the key instead of a swipe when %s',
  async (description, settings) => {
    const {keyboard} = await renderComposition(settings);

    await keyboard.swipeFrom('softKey-g', {deltaY: -45});

    expect(keyboard.getSymbols()).toEqual(['ㄓ', 'ㄨ', 'ㄕ']);
  },
);

test('commits nothing on a drag across the bar when only the keys are active', async () => {
  const {keyboard} = await renderComposition({gestureArea: 'keys'});

  await keyboard.swipeFrom('candidate-3', {deltaX: -150});

  expect(keyboard.getHostText()).toBe('');
  expect(screen.getByTestId('pageIndicator')).toHaveTextContent(/^1\//);
});

test('types the key when there is no candidate to swipe', async () => {
  const keyboard = await renderKeyboard();

  await keyboard.swipeFrom('softKey-g', {deltaY: -45});

  expect(keyboard.getSymbols()).toEqual(['ㄕ']);
});

test('sends nothing on a drag that starts on Enter', async () => {
  const keyboard = await renderKeyboard({fieldType: 'chat'});
  await keyboard.tapKeys('Language a');

  await keyboard.swipeFrom('softKey-Enter', {deltaX: -90});

  expect(keyboard.getSentMessages()).toEqual([]);
});
