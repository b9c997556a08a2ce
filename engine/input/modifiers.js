// Held, one-shot and locked modifiers. A modifier's name is its key name,
// except that both Shift keys are 'Shift'.

const MAX_TAP_MS = 700;
const DOUBLE_TAP_MS = 500;

const MODIFIER_NAMES = new Map([
  ['Shift', 'Shift'],
  ['RightShift', 'Shift'],
  ['Alt', 'Alt'],
  ['Sym', 'Sym'],
  ['Fn', 'Fn'],
  ['Ctrl', 'Ctrl'],
  ['Meta', 'Meta'],
]);

/** The property of a key event that holds each modifier's meta-state bit. */
const META_PROPERTIES = {
  Shift: 'hasShift',
  Alt: 'hasAlt',
  Ctrl: 'hasCtrl',
  Meta: 'hasMeta',
};

export const INITIAL_MODIFIERS = {
  /** `{key, name, downTime, isLone, isInMetaState}`, in the order pressed. */
  heldKeys: [],
  /** Each is 'off', 'oneShot' or 'locked'. */
  latches: {Shift: 'off', Alt: 'off'},
  latchTime: 0,
  /**
   * The modifiers that are read from an event's meta state. Shift and Alt are
   * only until their own key is seen, which covers a key held across a field
   * change. After that, system sticky keys cannot contradict the indicator.
   */
  metaStateNames: Object.keys(META_PROPERTIES),
};

/** Returns undefined when `key` is not a modifier. */
export function getModifierName(key) {
  return MODIFIER_NAMES.get(key);
}

function markChorded(heldKeys) {
  return heldKeys.map(heldKey => ({...heldKey, isLone: false}));
}

/** With `isLone` false, the release of this press is never a tap. */
export function pressModifier(modifiers, keyEvent, isLone = true) {
  const {key, eventTime: downTime} = keyEvent;
  const name = getModifierName(key);
  const isInMetaState = Boolean(keyEvent[META_PROPERTIES[name]]);
  return {
    ...modifiers,
    heldKeys: [
      ...modifiers.heldKeys.filter(heldKey => heldKey.key !== key),
      {key, name, downTime, isLone, isInMetaState},
    ],
    metaStateNames:
      name in modifiers.latches
        ? modifiers.metaStateNames.filter(otherName => otherName !== name)
        : modifiers.metaStateNames,
  };
}

/**
 * Returns `{modifiers, isTap}`. Two overlapping modifiers are two taps when
 * they are released in the order pressed (rollover), and a chord otherwise.
 */
export function releaseModifier(modifiers, {key, eventTime}) {
  const heldKey = modifiers.heldKeys.find(other => other.key === key);
  if (!heldKey) {
    return {modifiers, isTap: false};
  }
  const isOldest = heldKey === modifiers.heldKeys[0];
  const otherKeys = modifiers.heldKeys.filter(other => other !== heldKey);
  return {
    modifiers: {
      ...modifiers,
      heldKeys: isOldest ? otherKeys : markChorded(otherKeys),
    },
    isTap:
      isOldest && heldKey.isLone && eventTime - heldKey.downTime <= MAX_TAP_MS,
  };
}

/** Releases each held key that `keyEvent` shows to be up: its key-up was lost. */
export function releaseStaleModifiers(modifiers, keyEvent) {
  const heldKeys = modifiers.heldKeys.filter(
    ({name, isInMetaState}) =>
      !isInMetaState || keyEvent[META_PROPERTIES[name]],
  );
  return {...modifiers, heldKeys};
}

/** Applies a tap on Shift or Alt: one-shot, locked by a double tap, else off. */
export function cycleLatch(modifiers, name, eventTime) {
  const isDoubleTap = eventTime - modifiers.latchTime <= DOUBLE_TAP_MS;
  const nextLatch = {
    off: 'oneShot',
    oneShot: isDoubleTap ? 'locked' : 'off',
    locked: 'off',
  }[modifiers.latches[name]];
  return {
    ...modifiers,
    latches: {...modifiers.latches, [name]: nextLatch},
    latchTime: eventTime,
  };
}

/** Records that a key used the modifiers: one-shots end, and no held key is a tap. */
export function consumeModifiers(modifiers) {
  const {Shift, Alt} = modifiers.latches;
  return {
    ...modifiers,
    heldKeys: markChorded(modifiers.heldKeys),
    latches: {
      Shift: Shift === 'locked' ? Shift : 'off',
      Alt: Alt === 'locked' ? Alt : 'off',
    },
  };
}

/** Returns the names of the modifiers that are physically down during `keyEvent`. */
export function getHeldNames({heldKeys, metaStateNames}, keyEvent) {
  return [
    ...heldKeys.map(({name}) => name),
    ...metaStateNames.filter(name => keyEvent[META_PROPERTIES[name]]),
  ];
}

/** Returns 'held', 'oneShot', 'locked' or 'off'. */
export function getModifierStatus({heldKeys, latches}, name) {
  return heldKeys.some(heldKey => heldKey.name === name)
    ? 'held'
    : (latches[name] ?? 'off');
}

/** On Clicks, Alt with the key that serves as Sym types 0. */
export function actsAsModifier(modifiers, {key, altCharacter}) {
  const isAltLayerKey =
    altCharacter !== '' && getModifierStatus(modifiers, 'Alt') !== 'off';
  return getModifierName(key) !== undefined && !isAltLayerKey;
}
