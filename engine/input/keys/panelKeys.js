// Hardware keys while a panel is open.

import {getBlockStartIndex, getHintKeys} from '../panelGrid.js';
import {CURSOR_DIRECTIONS, findKeystrokeAction} from './shortcuts.js';

const KEY_COMMANDS = {
  Backspace: {type: 'closePanel'},
  Escape: {type: 'closePanel'},
  Space: {type: 'cyclePanelBlock', delta: 1},
  PageDown: {type: 'cyclePanelBlock', delta: 1},
  PageUp: {type: 'cyclePanelBlock', delta: -1},
  Up: {type: 'movePanelFocus', direction: 'Up'},
  Down: {type: 'movePanelFocus', direction: 'Down'},
  Left: {type: 'movePanelFocus', direction: 'Left'},
  Right: {type: 'movePanelFocus', direction: 'Right'},
};

/** Deletion takes a chord, because Backspace alone closes the panel. */
const CLIP_COMMAND_TYPES = {
  p: 'toggleClipPin',
  'Shift+Backspace': 'deleteClip',
  Delete: 'deleteClip',
};

const TAP_DELTAS = {Sym: 1, Shift: -1};

/** A tap on Sym goes forward and one on Shift goes back: by tab, or else by block. */
export function resolvePanelTap(panel, modifierName) {
  const delta = TAP_DELTAS[modifierName];
  const type = panel.tabs.length > 1 ? 'cyclePanelTab' : 'cyclePanelBlock';
  return delta ? {type, delta} : null;
}

function resolveClipKey({focusedIndex}, {bindings}) {
  const type = bindings
    .map(binding => CLIP_COMMAND_TYPES[binding])
    .find(Boolean);
  return type ? {type, itemIndex: focusedIndex} : null;
}

/** Returns null for a key that has no meaning in `panel`. */
export function resolvePanelKey(panel, keystroke, {profile, settings}) {
  const {key, hasShift, hasAlt, isHostShortcut} = keystroke;
  const action = findKeystrokeAction(profile, keystroke);
  if (action === 'toggleScript' && settings.symDelShortcut) {
    return {type: 'toggleScript'};
  }
  if (action) {
    return KEY_COMMANDS[CURSOR_DIRECTIONS[action]] ?? null;
  }
  if (hasAlt || isHostShortcut) {
    return null;
  }
  const clipCommand =
    panel.type === 'clipboard' && resolveClipKey(panel, keystroke);
  if (clipCommand) {
    return clipCommand;
  }
  if (key === 'Tab') {
    return {type: 'cyclePanelTab', delta: hasShift ? -1 : 1};
  }
  if (key === 'Enter' || (key === 'Space' && panel.type === 'candidates')) {
    return {type: 'selectPanelItem', itemIndex: panel.focusedIndex};
  }
  const hintIndex = getHintKeys(panel).indexOf(key);
  if (hintIndex === -1) {
    return KEY_COMMANDS[key] ?? null;
  }
  const itemIndex = getBlockStartIndex(panel) + hintIndex;
  return {type: 'selectPanelItem', itemIndex, keepsSymbolsOpen: hasShift};
}
