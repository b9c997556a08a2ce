import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isCharacterKey,
  parseBinding,
} from '../engine/input/devices/bindings.js';
import {toKeycapBinding} from '../engine/input/devices/profiles.js';

function formatKey(key, t) {
  if (isCharacterKey(key)) {
    return key.toUpperCase();
  }
  return t([`names.${key}`, 'unnamed'], {keyCode: key.replace('Code', '')});
}

/**
 * Returns `formatBinding(binding)`, which gives a label such as 'Sym+K'. With
 * `profile`, keys are named as printed on that phone; omit it for the output of
 * getSelectionHints, which is already so named.
 */
export default function useBindingLabel(profile) {
  const {t} = useTranslation('keys');

  return useCallback(
    binding => {
      const {modifier, key} = parseBinding(
        profile ? toKeycapBinding(binding, profile) : binding,
      );
      if (!modifier) {
        return formatKey(key, t);
      }
      // Either Shift key works in a chord.
      const modifierKey = modifier === 'Shift' ? 'AnyShift' : modifier;
      return `${formatKey(modifierKey, t)}+${formatKey(key, t)}`;
    },
    [profile, t],
  );
}
