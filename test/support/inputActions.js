// fast-check arbitraries for everything that a user or Android can do to the keyboard.

import * as fc from 'fast-check';
import {DEVICE_PROFILES} from '../../engine/input/devices/profiles.js';

const letterKey = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
const modifierKey = fc.constantFrom('Shift', 'RightShift', 'Alt', 'Sym', 'Fn');
const otherKey = fc.constantFrom(
  ...'015=+/,.',
  ...'Space Enter Backspace Escape Tab Currency'.split(' '),
  ...'Up Down Left Right PageUp PageDown'.split(' '),
);
const anyKey = fc.oneof(letterKey, letterKey, otherKey, modifierKey);
const smallIndex = fc.integer({min: -1, max: 6});

export const inputSettings = fc.record({
  deviceId: fc.constantFrom(...DEVICE_PROFILES.map(({id}) => id)),
  hardwareLayoutId: fc.constantFrom('dachen26', 'dachen'),
  abbrevOn: fc.boolean(),
  toneOptional: fc.boolean(),
  singleTapOn: fc.boolean(),
  spaceAsFirstTone: fc.boolean(),
  predictionKeysOn: fc.boolean(),
});

/** An action is `[name, ...arguments]`; see `performAction`. */
function defineAction(name, ...parameters) {
  return fc.tuple(fc.constant(name), ...parameters);
}

export const keyPressAction = defineAction(
  'dispatchPress',
  fc.record({
    intervalMs: fc.constantFrom(100, 600),
    keyNames: fc.oneof(
      {weight: 4, arbitrary: fc.tuple(anyKey)},
      {
        weight: 1,
        arbitrary: fc.tuple(modifierKey, fc.oneof(letterKey, otherKey)),
      },
    ),
  }),
);

const unpairedKeyAction = defineAction(
  'dispatchKey',
  anyKey,
  fc.constantFrom('down', 'up'),
  fc.record({repeatCount: fc.nat(1)}),
);

const touchAction = fc.oneof(
  defineAction(
    'pressSoftKey',
    fc.record({
      key: fc.oneof(
        letterKey,
        fc.constantFrom('Space', 'Enter', 'Backspace', 'Shift'),
      ),
      eventTime: fc.nat(),
      isLongPress: fc.boolean(),
    }),
  ),
  defineAction('typeCharacter', fc.constantFrom(...'=7*,')),
  defineAction('selectCandidate', smallIndex),
  defineAction('forgetCandidate', smallIndex),
  defineAction('turnPage', smallIndex),
  defineAction(
    'applySwipe',
    fc.record({
      direction: fc.constantFrom('up', 'down', 'left', 'right'),
      slotIndex: smallIndex,
    }),
  ),
  defineAction('toggleLanguage'),
  defineAction('toggleCalculator'),
  defineAction(
    'openPanel',
    fc.constantFrom('symbols', 'clipboard', 'candidates'),
  ),
  defineAction('closePanel'),
  defineAction('selectPanelTab', smallIndex),
  defineAction('selectPanelItem', smallIndex),
  defineAction('toggleClipPin', smallIndex),
  defineAction('deleteClip', smallIndex),
);

export const userAction = fc.oneof(
  {weight: 12, arbitrary: keyPressAction},
  {weight: 1, arbitrary: unpairedKeyAction},
  {weight: 3, arbitrary: touchAction},
);

export const systemAction = fc.oneof(
  defineAction(
    'focusField',
    fc.record({
      fieldType: fc.constantFrom(
        'text',
        'chat',
        'incognito',
        'password',
        'number',
      ),
    }),
  ),
  defineAction(
    'setPhoneState',
    fc.record({
      isDeviceLocked: fc.boolean(),
      hasHardwareKeyboard: fc.boolean(),
    }),
  ),
  defineAction('updateSettings', inputSettings),
  defineAction('copyText', fc.constantFrom('甲', '乙')),
);

/** Starts `action` on a test keyboard, without waiting for it. */
export function performAction(keyboard, [name, ...parameters]) {
  const functions = {
    ...keyboard.controller,
    ...keyboard,
    setPhoneState: keyboard.simulator.store.setState,
    updateSettings: keyboard.services.settings.update,
    copyText: keyboard.simulator.copyText,
  };
  functions[name](...parameters);
}
