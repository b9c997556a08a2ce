import keyTables from '../../../assets/data/keyTables.json' with {type: 'json'};
import {isTypingKey, validateBinding} from './bindingRules.js';
import {
  CANDIDATE_ACTIONS,
  DEFAULT_PREDICTION_BINDINGS,
  DEFAULT_SHORTCUT_BINDINGS,
  MODIFIER_ACTIONS,
  MODIFIER_BY_ACTION,
  PREDICTION_ACTIONS,
  SHORTCUT_ACTIONS,
  createBinding,
  isCharacterKey,
  parseBinding,
} from './bindings.js';
import {findKeyCodes, getKeyName, getReassignedKey} from './keyMap.js';

/** Expands `{'q w': '# 1'}` to `{q: '#', w: '1'}`. */
function expandAltLayer(altLayerId) {
  const rows = Object.entries(keyTables.altLayers[altLayerId] ?? {});
  return Object.fromEntries(
    rows.flatMap(([keyRow, characterRow]) => {
      const characters = characterRow.split(' ');
      return keyRow.split(' ').map((key, index) => [key, characters[index]]);
    }),
  );
}

/** Returns the valid `symKey` and `altKey` properties of `overrides`. */
function pickModifierOverrides(overrides, physicalKeyMap) {
  const entries = MODIFIER_ACTIONS.map(action => [action, overrides[action]]);
  return Object.fromEntries(
    entries.filter(
      ([, keyCode]) =>
        Number.isInteger(keyCode) &&
        keyCode > 0 &&
        !isTypingKey(getKeyName(physicalKeyMap, keyCode)),
    ),
  );
}

/**
 * `physicalKeyMap` names each key as manufactured, and `keyMap` names it after
 * Sym and Alt are assigned. `keycaps` maps the latter to the printed label.
 */
function buildKeyMaps(definition, overrides) {
  const physicalKeyMap = {...keyTables.standardKeyMap, ...definition.keyMap};
  const modifierOverrides = pickModifierOverrides(overrides, physicalKeyMap);
  const modifierKeyCodes = {symKey: definition.symKey, ...modifierOverrides};
  const keyMap = {...physicalKeyMap};
  const keycaps = {...definition.keycaps};

  for (const [action, keyCode] of Object.entries(modifierKeyCodes)) {
    const modifier = MODIFIER_BY_ACTION[action];
    const physicalKey = physicalKeyMap[keyCode] ?? modifier;
    keyMap[keyCode] = modifier;
    keycaps[modifier] = definition.keycaps?.[physicalKey] ?? physicalKey;
  }

  const externalSymKey = modifierOverrides.symKey ?? definition.externalSymKey;
  return {...modifierKeyCodes, externalSymKey, physicalKeyMap, keyMap, keycaps};
}

function buildKeyRows(definition, keyMap) {
  return keyTables.keyRows[definition.keyRowsId].map(row =>
    row.split(' ').map(physicalKey => {
      const [keyCode] = [
        ...findKeyCodes(definition.keyMap, physicalKey),
        ...findKeyCodes(keyTables.standardKeyMap, physicalKey),
      ];
      return {
        keyCode,
        key: getKeyName(keyMap, keyCode),
        keycap: definition.keycaps?.[physicalKey] ?? physicalKey,
      };
    }),
  );
}

/** A letter in `arrowKeys` stands for its chord with Sym. */
function getDefaultBindings(definition) {
  const {keyMap} = buildKeyMaps(definition, {});
  const arrowBindings = definition.arrowKeys
    .map(keyCode => getKeyName(keyMap, keyCode))
    .map(key => (isCharacterKey(key) ? createBinding('Sym', key) : key));
  const candidateEntries = ['Space', ...arrowBindings].map((binding, index) => [
    CANDIDATE_ACTIONS[index],
    binding,
  ]);
  return {
    ...Object.fromEntries(candidateEntries),
    ...DEFAULT_PREDICTION_BINDINGS,
    ...DEFAULT_SHORTCUT_BINDINGS,
    ...definition.shortcuts,
  };
}

/**
 * Returns action -> binding. A candidate whose key was reassigned to Sym or Alt
 * falls back to the prediction chord of its slot.
 */
function buildBindings(definition, overrides, keyMaps) {
  const reassignedKeys = MODIFIER_ACTIONS.map(action =>
    getReassignedKey(keyMaps, action),
  );
  const isReachable = binding =>
    !reassignedKeys.includes(parseBinding(binding).key);
  const bindings = getDefaultBindings(definition);

  for (const action of Object.keys(bindings)) {
    const binding = overrides[action];
    const isValid =
      typeof binding === 'string' && validateBinding(action, binding) === null;
    if (isValid && isReachable(binding)) {
      bindings[action] = binding;
    }
  }
  CANDIDATE_ACTIONS.forEach((action, slotIndex) => {
    if (!isReachable(bindings[action])) {
      bindings[action] = bindings[PREDICTION_ACTIONS[slotIndex]];
    }
  });
  return bindings;
}

/** 0 also selects candidate 1, unless it is bound to an action. */
function buildSelectionBindings(bindings) {
  const isZeroBound = Object.values(bindings).includes('0');
  return CANDIDATE_ACTIONS.map((action, slotIndex) => {
    const zeroBindings = slotIndex === 0 && !isZeroBound ? ['0'] : [];
    const chord = bindings[PREDICTION_ACTIONS[slotIndex]];
    return [...new Set([bindings[action], ...zeroBindings, chord])];
  });
}

/**
 * Joins a `definition` from deviceProfiles.json with the shared tables and the
 * user's `overrides` (action -> binding). An invalid override is ignored.
 */
export function buildProfile(definition, overrides = {}) {
  const keyMaps = buildKeyMaps(definition, overrides);
  const keyRows = buildKeyRows(definition, keyMaps.keyMap);
  const bindings = buildBindings(definition, overrides, keyMaps);
  const keys = keyRows.flat().map(({key}) => key);

  return {
    ...definition,
    ...keyMaps,
    overrides,
    keyRows,
    bindings,
    altLayer: expandAltLayer(definition.altLayerId),
    hasDigitRow: keys.includes('1'),
    hasZeroKey: keys.includes('0'),
    selectionBindings: buildSelectionBindings(bindings),
    predictionBindings: PREDICTION_ACTIONS.map(action => bindings[action]),
    shortcutBindings: Object.fromEntries(
      SHORTCUT_ACTIONS.map(action => [action, bindings[action]]),
    ),
  };
}
