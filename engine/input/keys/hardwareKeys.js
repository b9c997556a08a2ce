// Turns hardware key-downs and key-ups into commands: debounce, auto-repeat and modifier taps.

import {runCommand} from '../commands/runCommand.js';
import {isBounce} from '../debounce.js';
import {getMode} from '../inputState.js';
import {
  actsAsModifier,
  cycleLatch,
  getModifierName,
  pressModifier,
  releaseModifier,
  releaseStaleModifiers,
} from '../modifiers.js';
import {endMultiTap} from '../multiTap.js';
import {createTransition} from '../transition.js';
import {resolveNumericKey} from './characterKeys.js';
import {resolveBindings, resolveKeystroke} from './keyCommands.js';
import {repeatKeyPress, runKeyPress} from './keyPress.js';
import {createKeystroke} from './keystroke.js';
import {resolvePanelKey, resolvePanelTap} from './panelKeys.js';

function tapModifier(state, keyEvent, context) {
  const {key, eventTime} = keyEvent;
  const name = getModifierName(key);
  const command = state.panel
    ? resolvePanelTap(state.panel, name)
    : (resolveNumericKey(state, keyEvent) ??
      resolveBindings(state, {bindings: [key]}, context));
  if (command) {
    return runCommand(state, command, context);
  }
  if (name === 'Sym' && getMode(state) === 'idle') {
    return runCommand(
      state,
      {type: 'openPanel', panelType: 'symbols'},
      context,
    );
  }
  if (name === 'Alt' || (name === 'Shift' && !state.composition)) {
    const modifiers = cycleLatch(state.modifiers, name, eventTime);
    return createTransition({...state, modifiers});
  }
  return createTransition(state);
}

function releaseKey(state, keyEvent, context) {
  const {key, eventTime} = keyEvent;
  const {modifiers, isTap} = releaseModifier(state.modifiers, keyEvent);
  const nextState = {...state, modifiers, lastRelease: {key, eventTime}};
  return isTap
    ? tapModifier(nextState, keyEvent, context)
    : createTransition(nextState);
}

/** A key that means nothing in the open panel closes it and acts as usual. */
function pressKey(state, keyEvent, context) {
  const modifiers = releaseStaleModifiers(state.modifiers, keyEvent);
  const keystroke = createKeystroke(keyEvent, modifiers);
  const panelCommand =
    state.panel && resolvePanelKey(state.panel, keystroke, context);
  const command = panelCommand ?? resolveKeystroke(state, keystroke, context);
  const panel = panelCommand ? state.panel : null;
  return runKeyPress(
    {...state, modifiers, panel},
    {...keyEvent, command},
    context,
  );
}

/** `keyEvent` is the result of `normalizeKeyEvent`. */
export function reduceHardwareKey(state, keyEvent, context) {
  if (keyEvent.action === 'up') {
    return releaseKey(state, keyEvent, context);
  }
  if (keyEvent.isRepeat) {
    return repeatKeyPress(state, keyEvent, context);
  }
  const {debounceMs} = context.settings;
  const hasBounced = isBounce(state.lastRelease, keyEvent, debounceMs);
  if (actsAsModifier(state.modifiers, keyEvent)) {
    // A modifier that bounced is still down, but it is not a second tap.
    const modifiers = pressModifier(state.modifiers, keyEvent, !hasBounced);
    return createTransition({...endMultiTap(state), modifiers});
  }
  return hasBounced
    ? createTransition(state)
    : pressKey(state, keyEvent, context);
}
