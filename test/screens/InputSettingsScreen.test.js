import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp.js';

test.each([
  ['Abbreviation', 'abbrevOn', false],
  ['Optional tones', 'toneOptional', false],
  ['Prediction', 'predictOn', false],
  ['Sym+Del switches script', 'symDelShortcut', false],
  ['Single-tap mode', 'singleTapOn', true],
  ['Space marks the first tone', 'spaceAsFirstTone', true],
  ['Selection keys pick predictions', 'predictionKeysOn', true],
])('pressing "%s" sets %s to %s', async (name, settingKey, expectedValue) => {
  const {services} = await renderApp('/input');

  fireEvent.press(screen.getByRole('switch', {name}));

  expect(services.settings.store.getState()[settingKey]).toBe(expectedValue);
});

test('choosing Simplified sets the default script', async () => {
  const {services} = await renderApp('/input');

  fireEvent.press(screen.getByRole('radio', {name: 'Simplified'}));

  expect(services.settings.store.getState().script).toBe('simp');
});
