// Turns hardware key-downs and key-ups into commands: debounce, auto-repeat and modifier taps.

import {runCommand} from '../commands/runCommand.js';
import {getMode} from '../inputState.js';
import {
  consumeModifiers,
  cycleLatch,
  getModifierName,
  getModifierStatus,
  pressModifier,
  releaseModifier,
  releaseStaleModifiers,
} from '../modifiers.js';
import {createTransition} from '../transition.js';
import {resolveNumericKey} from './characterKeys.js';
import {resolveBindings, resolveKeystroke} from './keyCommands.js';
import {createKeystroke} from './keystroke.js';
import {resolvePanelKey, resolvePanelTap} from './panelKeys.js';

/** A held key repeats only these. It never multi-taps, selects, toggles or sends again. */
const REPEATABLE_COMMAND_TYPES = new Set([
  'typeCharacter',
  'deleteBackward',
  'turnPage',
  'movePanelFocus',
  'sendHostKey',
  'forwardKey',
  'commitAndForwardKey',
]);

function isBounce({lastRelease}, {key, eventTime}, {debounceMs}) {
  return (
    debounceMs > 0 &&
    lastRelease?.key === key &&
    eventTime - lastRelease.eventTime < debounceMs
  );
}

/** On Clicks, Alt with the key that serves as Sym types 0. */
function actsAsModifier({modifiers}, {key, altCharacter}) {
  const isAltLayerKey =
    altCharacter !== '' && getModifierStatus(modifiers, 'Alt') !== 'off';
  return getModifierName(key) !== undefined && !isAltLayerKey;
}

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

/** Repeats the command of the first press, whatever the key would mean by now. */
function repeatKey(state, {key}, context) {
  const {lastPress} = state;
  return lastPress?.key === key &&
    REPEATABLE_COMMAND_TYPES.has(lastPress.command.type)
    ? runCommand(state, lastPress.command, context)
    : createTransition(state);
}

/** A key that means nothing in the open panel closes it and acts as usual. */
function pressKey(state, keyEvent, context) {
  const modifiers = releaseStaleModifiers(state.modifiers, keyEvent);
  const keystroke = createKeystroke(keyEvent, modifiers);
  const panelCommand =
    state.panel && resolvePanelKey(state.panel, keystroke, context);
  const command = panelCommand ?? resolveKeystroke(state, keystroke, context);
  const nextState = {
    ...state,
    panel: panelCommand ? state.panel : null,
    modifiers: consumeModifiers(modifiers),
    lastPress: {key: keyEvent.key, eventTime: keyEvent.eventTime, command},
  };
  return runCommand(nextState, command, context);
}

/** `keyEvent` is the result of `normalizeKeyEvent`. */
export function reduceHardwareKey(state, keyEvent, context) {
  if (keyEvent.action === 'up') {
    return releaseKey(state, keyEvent, context);
  }
  if (keyEvent.isRepeat) {
    return repeatKey(state, keyEvent, context);
  }
  const hasBounced = isBounce(state, keyEvent, context.settings);
  if (actsAsModifier(state, keyEvent)) {
    // A modifier that bounced is still down, but it is not a second tap.
    const modifiers = pressModifier(state.modifiers, keyEvent, !hasBounced);
    return createTransition({...state, modifiers});
  }
  return hasBounced
    ? createTransition(state)
    : pressKey(state, keyEvent, context);
}
