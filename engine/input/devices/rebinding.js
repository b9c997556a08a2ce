import {isTypingKey, validateBinding} from './bindingRules.js';
import {
  CANDIDATE_ACTIONS,
  MODIFIER_ACTIONS,
  MODIFIER_BY_ACTION,
  PREDICTION_ACTIONS,
  SHORTCUT_ACTIONS,
  parseBinding,
} from './bindings.js';
import {findProfileKeyCode, getKeyName, getReassignedKey} from './keyMap.js';
import {applyOverrides, getProfile} from './profiles.js';

const ALL_ACTIONS = [
  ...MODIFIER_ACTIONS,
  ...CANDIDATE_ACTIONS,
  ...PREDICTION_ACTIONS,
  ...SHORTCUT_ACTIONS,
];

/** Returns a key code for `symKey` and `altKey`, and otherwise a binding. */
export function getActionValue(profile, action) {
  return action in MODIFIER_BY_ACTION
    ? findProfileKeyCode(profile, MODIFIER_BY_ACTION[action])
    : profile.bindings[action];
}

/** A candidate and the prediction in the same slot may share a binding. */
function getConflictGroup(action) {
  return CANDIDATE_ACTIONS[PREDICTION_ACTIONS.indexOf(action)] ?? action;
}

function findConflicts(profile, action, value) {
  return ALL_ACTIONS.filter(
    otherAction =>
      getConflictGroup(otherAction) !== getConflictGroup(action) &&
      getActionValue(profile, otherAction) === value,
  );
}

function validateValue(profile, action, value) {
  if (value === undefined) {
    return 'unsupported';
  }
  if (!(action in MODIFIER_BY_ACTION)) {
    return validateBinding(action, value);
  }
  const physicalKey = getKeyName(profile.physicalKeyMap, value);
  return isTypingKey(physicalKey) || physicalKey === 'Shift'
    ? 'typingKey'
    : null;
}

/** Returns 'symKey' or 'altKey' if that action has taken the key of `binding`. */
function findKeyOwner(profile, binding) {
  const {key} = parseBinding(binding);
  return MODIFIER_ACTIONS.find(
    action => getReassignedKey(profile, action) === key,
  );
}

function applyChanges(profile, changes) {
  const defaultProfile = getProfile(profile.id);
  const entries = Object.entries({...profile.overrides, ...changes}).filter(
    ([action, value]) => value !== getActionValue(defaultProfile, action),
  );
  return applyOverrides(profile.id, Object.fromEntries(entries));
}

/**
 * Computes the result of assigning `value` to `action`. An action that already
 * has `value` receives the previous value of `action`.
 *
 * Returns `{nextProfile, affectedActions}`, where `affectedActions` lists the
 * other actions that would change, or `{errorCode, conflictingAction}`.
 */
export function planRebinding(profile, action, value) {
  const errorCode = validateValue(profile, action, value);
  if (errorCode) {
    return {errorCode};
  }

  const keyOwner =
    action in MODIFIER_BY_ACTION ? null : findKeyOwner(profile, value);
  if (keyOwner) {
    return {errorCode: 'inUse', conflictingAction: keyOwner};
  }

  const previousValue = getActionValue(profile, action);
  const changes = {[action]: value};
  for (const conflictingAction of findConflicts(profile, action, value)) {
    if (validateValue(profile, conflictingAction, previousValue)) {
      return {errorCode: 'inUse', conflictingAction};
    }
    changes[conflictingAction] = previousValue;
  }

  const nextProfile = applyChanges(profile, changes);
  const affectedActions = ALL_ACTIONS.filter(
    otherAction =>
      otherAction !== action &&
      getActionValue(nextProfile, otherAction) !==
        getActionValue(profile, otherAction),
  );
  const conflictingAction = affectedActions.find(otherAction => {
    const nextValue = getActionValue(nextProfile, otherAction);
    return findConflicts(nextProfile, otherAction, nextValue).length > 0;
  });
  return conflictingAction
    ? {errorCode: 'inUse', conflictingAction}
    : {nextProfile, affectedActions};
}
