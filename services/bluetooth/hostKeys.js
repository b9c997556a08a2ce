// Decides what a hardware key means to the host. A host key is `{key,
// modifierBits}`, where `key` is a character or a name in NAMED_KEY_USAGES.

import {createKeystroke} from '../../engine/input/keys/keystroke.js';
import {
  CURSOR_DIRECTIONS,
  findKeystrokeAction,
} from '../../engine/input/keys/shortcuts.js';
import {
  actsAsModifier,
  consumeModifiers,
  cycleLatch,
  getModifierName,
  pressModifier,
  releaseModifier,
  releaseStaleModifiers,
} from '../../engine/input/modifiers.js';
import {MODIFIER_BITS, NAMED_KEY_USAGES} from './hidKeyboard.js';

const CTRL_KEY_BY_ACTION = {cut: 'x', copy: 'c', paste: 'v'};

function createHostKey(key, modifierNames) {
  const modifierBits = modifierNames.reduce(
    (bits, name) => bits | (MODIFIER_BITS[name] ?? 0),
    0,
  );
  return {key, modifierBits};
}

function resolveHostKey(keystroke, profile) {
  const {key, character, altCharacter, hasAlt, hasShift, heldNames} = keystroke;
  const modifierNames = hasShift ? [...heldNames, 'Shift'] : heldNames;
  const action = findKeystrokeAction(profile, keystroke);
  if (action in CURSOR_DIRECTIONS) {
    return createHostKey(CURSOR_DIRECTIONS[action], hasShift ? ['Shift'] : []);
  }
  if (action in CTRL_KEY_BY_ACTION) {
    return createHostKey(CTRL_KEY_BY_ACTION[action], ['Ctrl']);
  }
  if (action === 'calculator') {
    return createHostKey('=', []);
  }
  // The phone's Alt selects the printed symbol. The host's Alt is on the screen.
  if (hasAlt && altCharacter) {
    return createHostKey(
      altCharacter,
      heldNames.filter(name => name === 'Ctrl' || name === 'Meta'),
    );
  }
  if (key in NAMED_KEY_USAGES) {
    return createHostKey(key, modifierNames);
  }
  return character
    ? {...createHostKey(character, modifierNames), positionalKey: key}
    : null;
}

function releaseKey(modifiers, keyEvent) {
  const release = releaseModifier(modifiers, keyEvent);
  const name = getModifierName(keyEvent.key);
  return release.isTap && name in modifiers.latches
    ? cycleLatch(release.modifiers, name, keyEvent.eventTime)
    : release.modifiers;
}

/**
 * `keyEvent` is the result of `normalizeKeyEvent`, with `hasBounced`. Returns the
 * next `modifiers`, and a `hostKey` or null. A character key also has its
 * `positionalKey`.
 */
export function reduceHostKey(modifiers, keyEvent, profile) {
  if (keyEvent.action === 'up') {
    return {modifiers: releaseKey(modifiers, keyEvent), hostKey: null};
  }
  if (actsAsModifier(modifiers, keyEvent)) {
    return {
      modifiers: keyEvent.isRepeat
        ? modifiers
        : pressModifier(modifiers, keyEvent, !keyEvent.hasBounced),
      hostKey: null,
    };
  }
  if (keyEvent.hasBounced) {
    return {modifiers, hostKey: null};
  }
  const currentModifiers = releaseStaleModifiers(modifiers, keyEvent);
  return {
    modifiers: consumeModifiers(currentModifiers),
    hostKey: resolveHostKey(
      createKeystroke(keyEvent, currentModifiers),
      profile,
    ),
  };
}
