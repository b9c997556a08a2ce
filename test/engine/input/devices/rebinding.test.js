import {array, assert, constantFrom, oneof, property, tuple} from 'fast-check';
import {
  CANDIDATE_ACTIONS,
  MODIFIER_ACTIONS,
  PREDICTION_ACTIONS,
  parseBinding,
} from '../../../../engine/input/devices/bindings.js';
import {KEY_CODES} from '../../../../engine/input/devices/keyCodes.js';
import {findProfileKeyCode} from '../../../../engine/input/devices/keyMap.js';
import {
  applyOverrides,
  getProfile,
} from '../../../../engine/input/devices/profiles.js';
import {planRebinding} from '../../../../engine/input/devices/rebinding.js';

const KEYONE = getProfile('blackberry-keyone');

test('stores an unused chord without affecting another action', () => {
  expect(planRebinding(KEYONE, 'cut', 'Sym+z')).toMatchObject({
    nextProfile: {overrides: {cut: 'Sym+z'}},
    affectedActions: [],
  });
});

test('swaps two actions when the binding is in use', () => {
  expect(planRebinding(KEYONE, 'candidate2', 'Currency')).toMatchObject({
    nextProfile: {overrides: {candidate2: 'Currency', candidate5: 'Sym'}},
    affectedActions: ['candidate5'],
  });
});

test('rejects a swap that would give a shortcut a lone modifier', () => {
  expect(planRebinding(KEYONE, 'candidate2', 'Sym+x')).toEqual({
    errorCode: 'inUse',
    conflictingAction: 'cut',
  });
});

test('lets a candidate share the prediction chord of its slot', () => {
  expect(planRebinding(KEYONE, 'candidate2', 'Sym+h').affectedActions).toEqual(
    [],
  );
});

test('takes 0 from candidate 1 when it is bound to candidate 2', () => {
  const {nextProfile} = planRebinding(KEYONE, 'candidate2', '0');

  expect(nextProfile.selectionBindings.slice(0, 2)).toEqual([
    ['Space', 'Sym+Space'],
    ['0', 'Sym+h'],
  ]);
});

test('moves a candidate to its chord when its key becomes Sym', () => {
  expect(planRebinding(KEYONE, 'symKey', KEY_CODES.SHIFT_RIGHT)).toMatchObject({
    nextProfile: {bindings: {candidate3: 'Sym+j'}},
    affectedActions: ['candidate3'],
  });
});

test('swaps Sym and Alt when Sym is assigned the Alt key', () => {
  const {nextProfile} = planRebinding(KEYONE, 'symKey', KEY_CODES.ALT_LEFT);

  expect(nextProfile.keyMap).toMatchObject({
    [KEY_CODES.ALT_LEFT]: 'Sym',
    [KEY_CODES.SYM]: 'Alt',
  });
});

test('deletes the override when the default is assigned again', () => {
  const profile = applyOverrides(KEYONE.id, {cut: 'Sym+z'});

  expect(planRebinding(profile, 'cut', 'Sym+x').nextProfile.overrides).toEqual(
    {},
  );
});

test.each([
  ['candidate2', 'q', 'typingKey'],
  ['candidate2', 'Alt', 'typingKey'],
  ['candidate2', 'Backspace', 'typingKey'],
  ['cut', 'Shift+x', 'typingKey'],
  ['cut', 'Alt+x', 'typingKey'],
  ['cut', 'Space', 'chordRequired'],
  ['cut', 'Sym', 'chordRequired'],
  ['cut', 'Ctrl+x', 'hostShortcut'],
  ['cut', 'Sym+Shift+x', 'unsupported'],
  ['symKey', KEY_CODES.SPACE, 'typingKey'],
  ['symKey', KEY_CODES.SHIFT_LEFT, 'typingKey'],
])('rejects %s = %s with %s', (action, value, errorCode) => {
  expect(planRebinding(KEYONE, action, value)).toEqual({errorCode});
});

describe('after any sequence of rebindings', () => {
  const assignment = oneof(
    tuple(
      constantFrom(...CANDIDATE_ACTIONS, ...PREDICTION_ACTIONS, 'cut', 'copy'),
      constantFrom(...Object.values(KEYONE.bindings), '0', 'Sym+Currency'),
    ),
    tuple(
      constantFrom(...MODIFIER_ACTIONS),
      constantFrom(
        ...KEYONE.keyRows
          .slice(2)
          .flat()
          .map(key => key.keyCode),
        KEY_CODES.MENU,
      ),
    ),
  );
  const reboundProfile = array(assignment, {maxLength: 30, size: 'max'}).map(
    assignments =>
      assignments.reduce(
        (profile, [action, value]) =>
          planRebinding(profile, action, value).nextProfile ?? profile,
        KEYONE,
      ),
  );

  function checkProfiles(predicate) {
    assert(property(reboundProfile, predicate), {seed: 1, numRuns: 200});
  }

  test('no binding has two meanings', () => {
    checkProfiles(({selectionBindings, shortcutBindings}) => {
      const bindings = [
        ...selectionBindings.flat(),
        ...Object.values(shortcutBindings),
      ];

      expect([...new Set(bindings)]).toEqual(bindings);
    });
  });

  test('every binding can be pressed', () => {
    checkProfiles(profile => {
      const missingKeys = Object.values(profile.bindings)
        .flatMap(binding => Object.values(parseBinding(binding)))
        .filter(key => key && !findProfileKeyCode(profile, key));

      expect(missingKeys).toEqual([]);
    });
  });
});
