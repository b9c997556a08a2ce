import {fireEvent, screen} from '@testing-library/react-native';
import {KEY_CODES} from '../../../engine/input/devices/keyCodes.js';
import {renderKeyScreen} from '../../support/renderKeyScreen.js';

const PROFILE_ID = 'blackberry-keyone';
const REBOUND_SETTINGS = {keyBindings: {[PROFILE_ID]: {candidate2: 'Sym+q'}}};

async function openEditor(rowTitle, options) {
  const phone = await renderKeyScreen('/device', options);
  fireEvent.press(screen.getByText('Shortcuts'));
  fireEvent.press(screen.getByText(rowTitle));
  return phone;
}

test('shows a pressed chord as the new shortcut', async () => {
  const {pressKeys} = await openEditor('Cut');

  await pressKeys('Sym+z');

  expect(screen.getByLabelText('Cut: Sym+Z')).toBeOnTheScreen();
});

test('assigns Sym to a key that arrives as the system key Menu', async () => {
  const {pressKeys, getSettings} = await openEditor('Sym key', {
    model: 'Titan pocket',
  });

  await pressKeys('Sym', {keyCode: KEY_CODES.MENU});

  expect(getSettings().keyBindings).toEqual({
    'titan-pocket': {symKey: KEY_CODES.MENU},
  });
});

test('names the conflicting action and saves nothing before confirmation', async () => {
  const {pressKeys, getSettings} = await openEditor('Candidate 2');

  await pressKeys('Currency');

  expect(screen.getByText(/“Candidate 5” already uses/)).toBeOnTheScreen();
  expect(getSettings().keyBindings).toEqual({});
});

test('swaps two keys when the conflict is confirmed', async () => {
  const {pressKeys} = await openEditor('Candidate 2');

  await pressKeys('Currency');
  fireEvent.press(screen.getByText('Change'));

  expect(screen.getByLabelText('Candidate 2: $')).toBeOnTheScreen();
  expect(screen.getByLabelText('Candidate 5: Sym')).toBeOnTheScreen();
});

test('does not treat Sym as held after a conflicting chord is cancelled', async () => {
  const {pressKeys, getSettings} = await openEditor('Cut');
  await pressKeys('Sym+c');

  fireEvent.press(screen.getByText('Cancel'));
  await pressKeys('q');

  expect(getSettings().keyBindings).toEqual({});
});

test('explains why a letter cannot be a selection key', async () => {
  const {pressKeys} = await openEditor('Candidate 2');

  await pressKeys('q');

  expect(screen.getByText(/needed for typing/)).toBeOnTheScreen();
});

test("rejects an external keyboard's key for the phone's binding", async () => {
  const {pressKeys} = await openEditor('Candidate 2');

  await pressKeys('Tab');

  expect(screen.getByText(/on a different keyboard/)).toBeOnTheScreen();
});

test("stores an external keyboard's binding under the generic profile", async () => {
  const {pressKeys, getSettings} = await renderKeyScreen('/device', {
    phoneState: {externalKeyboards: [{id: 7, name: 'Bluetooth Keyboard'}]},
  });

  fireEvent.press(await screen.findByText('External keyboard'));
  fireEvent.press(screen.getByText('Candidate 2'));
  await pressKeys('Tab');

  expect(getSettings().keyBindings).toEqual({generic: {candidate2: 'Tab'}});
});

test('restores the default of one binding', async () => {
  await openEditor('Candidate 2', {settings: REBOUND_SETTINGS});

  fireEvent.press(screen.getByText('Use default (Sym)'));

  expect(screen.getByLabelText('Candidate 2: Sym')).toBeOnTheScreen();
});

test("resets this profile's bindings and keeps those of other profiles", async () => {
  const {getSettings} = await renderKeyScreen('/device', {
    settings: {
      keyBindings: {...REBOUND_SETTINGS.keyBindings, generic: {cut: 'Tab'}},
    },
  });

  fireEvent.press(screen.getByText('Reset all keys'));
  fireEvent.press(screen.getByText('Reset'));

  expect(getSettings().keyBindings).toEqual({
    [PROFILE_ID]: {},
    generic: {cut: 'Tab'},
  });
});
