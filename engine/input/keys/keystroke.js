import {createBinding} from '../devices/bindings.js';
import {getHeldNames} from '../modifiers.js';

/**
 * A keystroke is a normalized key-down together with the modifiers that apply:
 *
 * - `hasShift`, `hasAlt`: held or latched.
 * - `heldNames`: the modifiers that are physically down.
 * - `isHostShortcut`: Ctrl or Meta is down.
 * - `bindings`: the bindings that it matches, chords first.
 */
export function createKeystroke(keyEvent, modifiers) {
  const {key, character, altCharacter} = keyEvent;
  const {latches} = modifiers;
  const heldNames = getHeldNames(modifiers, keyEvent);
  const hasShift = heldNames.includes('Shift') || latches.Shift !== 'off';
  const hasAlt = heldNames.includes('Alt') || latches.Alt !== 'off';
  const isHostShortcut =
    heldNames.includes('Ctrl') || heldNames.includes('Meta');

  // A locked Alt makes no chord, so Enter still submits a typed number.
  const chordNames =
    latches.Alt === 'oneShot' ? [...heldNames, 'Alt'] : heldNames;
  const bindings = chordNames.map(name => createBinding(name, key));
  // Alt+0 types a digit although 0 is a selection key.
  const isLayerCharacter = hasAlt
    ? altCharacter || character
    : hasShift && character;
  if (!isHostShortcut && !isLayerCharacter) {
    bindings.push(key);
  }

  return {...keyEvent, hasShift, hasAlt, heldNames, isHostShortcut, bindings};
}
