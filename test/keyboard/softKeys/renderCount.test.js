import {screen} from '@testing-library/react-native';
import StripButton from '../../../keyboard/controls/StripButton.js';
import SoftKeycap from '../../../keyboard/softKeys/SoftKeycap.js';
import {renderKeyboard} from '../../support/renderKeyboard.js';

// The real components, with their renders recorded. No key is memoized, so a
// render of the grid would render every keycap.
jest.mock('../../../keyboard/softKeys/SoftKeycap.js', () =>
  jest.fn(
    jest.requireActual('../../../keyboard/softKeys/SoftKeycap.js').default,
  ),
);
jest.mock('../../../keyboard/controls/StripButton.js', () =>
  jest.fn(
    jest.requireActual('../../../keyboard/controls/StripButton.js').default,
  ),
);

async function recordRenderedKeys(task) {
  SoftKeycap.mockClear();
  await task();
  return SoftKeycap.mock.calls.map(([props]) => props.softKey.name);
}

test('renders only the pressed key, down and up, while the strip updates', async () => {
  const keyboard = await renderKeyboard();
  await keyboard.tapKeys('t');

  const keyNames = await recordRenderedKeys(() => keyboard.tapKeys('j'));

  expect(keyNames).toEqual(['j', 'j']);
  expect(screen.getByLabelText('ㄓㄨ [zhu]')).toBeOnTheScreen();
});

test('also renders Space and Enter when a composition starts and relabels them', async () => {
  const keyboard = await renderKeyboard();

  const keyNames = await recordRenderedKeys(() => keyboard.tapKeys('t'));

  expect(keyNames).toEqual(['t', 't', 'Space', 'Enter']);
});

test('renders no letter key on a commit', async () => {
  const keyboard = await renderKeyboard();
  await keyboard.tapKeys('t j');

  const keyNames = await recordRenderedKeys(() =>
    keyboard.touchTarget('candidate-0'),
  );

  expect(keyNames).toEqual(['Space', 'Enter']);
});

test('renders no toolbar button while a word is typed and committed', async () => {
  const keyboard = await renderKeyboard();
  StripButton.mockClear();

  await keyboard.tapKeys('t j Space');

  const labels = StripButton.mock.calls.map(([{label}]) => label);
  expect(labels).toEqual(['Previous page', 'Next page']);
});
