// The first press and the auto-repeat of a hardware or soft key.

import {runCommand} from '../commands/runCommand.js';
import {consumeModifiers} from '../modifiers.js';
import {createTransition} from '../transition.js';

/** A held key repeats only these. It never multi-taps, selects, toggles or sends again. */
const REPEATABLE_COMMAND_TYPES = new Set([
  'typeCharacter',
  'deleteFromBox',
  'deleteHostCharacter',
  'turnPage',
  'movePanelFocus',
  'sendHostKey',
  'forwardKey',
  'commitAndForwardKey',
]);

export function runKeyPress(state, {key, eventTime, command}, context) {
  const nextState = {
    ...state,
    modifiers: consumeModifiers(state.modifiers),
    lastPress: {key, eventTime, command},
  };
  return runCommand(nextState, command, context);
}

/** Repeats the command of the first press, whatever the key would mean by now. */
export function repeatKeyPress(state, {key}, context) {
  const {lastPress} = state;
  return lastPress?.key === key &&
    REPEATABLE_COMMAND_TYPES.has(lastPress.command.type)
    ? runCommand(state, lastPress.command, context)
    : createTransition(state);
}
