import {act, fireEvent, screen} from '@testing-library/react-native';
import PALETTES from '../../../assets/constants/colors.js';
import COLOUR_PRESETS from '../../../assets/constants/colourPresets.js';
import {isReadable} from '../../../keyboard/theme/contrast.js';
import {renderApp} from '../../support/renderApp.js';

const OCEAN = COLOUR_PRESETS.find(({id}) => id === 'ocean');
const IN_PREVIEW = {includeHiddenElements: true};

/** Returns `getSettings`. */
async function renderAppearance(settings) {
  const {services} = await renderApp('/appearance', {
    settings: {theme: 'light', ...settings},
  });
  return services.settings.store.getState;
}

function pressControl(name, role = 'button') {
  return act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

async function enterColour(name, text) {
  await pressControl(name);
  fireEvent.changeText(screen.getByLabelText('Hex code'), text);
}

test('previews the dark theme when it is chosen', async () => {
  await renderAppearance();

  await pressControl('Dark', 'radio');

  expect(screen.getByTestId('previewBar', IN_PREVIEW)).toHaveStyle({
    backgroundColor: PALETTES.dark.keyboard,
  });
});

test('applies a preset', async () => {
  const getSettings = await renderAppearance();

  await pressControl('Ocean', 'radio');

  expect(getSettings().colourScheme).toEqual(OCEAN);
});

test('asks before a preset replaces picked colours', async () => {
  const getSettings = await renderAppearance({
    colourScheme: {...OCEAN, id: 'custom'},
  });

  await pressControl('Matcha', 'radio');
  expect(getSettings().colourScheme.id).toBe('custom');

  await pressControl('Replace');
  expect(getSettings().colourScheme.id).toBe('matcha');
});

test.each([
  ['Phonetic box background', 'boxBg', '#ffeecc'],
  ['Phonetic box text', 'boxText', '#003366'],
  ['Candidate bar background', 'barBg', '#ffeecc'],
  ['Candidate bar text', 'barText', '#003366'],
  ['Soft key background', 'keyBg', '#ffeecc'],
  ['Soft key label', 'keyLabel', '#003366'],
])('saves "%s" as %s', async (name, colourKey, colour) => {
  const getSettings = await renderAppearance();
  await enterColour(name, colour);

  await pressControl('Save');

  expect(getSettings().colourScheme).toMatchObject({
    id: 'custom',
    [colourKey]: colour,
  });
});

test('previews a colour in the sheet without saving it', async () => {
  const getSettings = await renderAppearance();

  await enterColour('Phonetic box background', ' FFEECC');

  expect(screen.getAllByTestId('previewBox', IN_PREVIEW).at(-1)).toHaveStyle({
    backgroundColor: '#ffeecc',
  });
  expect(getSettings().colourScheme).toBeNull();
});

test('explains a malformed hex code', async () => {
  await renderAppearance();

  await enterColour('Soft key label', '#12345g');

  expect(screen.getByText(/Enter six hex digits/)).toBeOnTheScreen();
});

test('points out an unreadable pair before it is saved', async () => {
  await renderAppearance();

  await enterColour('Soft key label', '#dddddd');

  expect(screen.getByText('Hard to read')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save anyway'})).toBeOnTheScreen();
});

test('fixes the text colour of an unreadable pair', async () => {
  const getSettings = await renderAppearance();
  await enterColour('Soft key background', '#202040');

  await pressControl('Fix text');
  await pressControl('Save');

  expect(isReadable(getSettings().colourScheme.keyLabel, '#202040')).toBe(true);
});

test('previews four-row Dachen when it is chosen', async () => {
  await renderAppearance();

  await pressControl('Four rows', 'radio');

  expect(screen.getByText('1', IN_PREVIEW)).toBeOnTheScreen();
});

test.each([
  ['Vibrate on key press', 'hapticsOn'],
  ['Key preview', 'keyPreviewOn'],
])('turns "%s" off', async (name, settingKey) => {
  const getSettings = await renderAppearance();

  await pressControl(name, 'switch');

  expect(getSettings()[settingKey]).toBe(false);
});

test('resets the appearance and no other setting', async () => {
  const getSettings = await renderAppearance({
    colourScheme: OCEAN,
    multiTapMs: 800,
  });

  await pressControl('Reset to defaults');
  await pressControl('Reset');

  expect(getSettings()).toMatchObject({
    theme: 'system',
    colourScheme: null,
    multiTapMs: 800,
  });
});
