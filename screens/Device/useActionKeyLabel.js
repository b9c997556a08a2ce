import {useTranslation} from 'react-i18next';
import {MODIFIER_BY_ACTION} from '../../engine/input/devices/bindings.js';
import {getKeyName} from '../../engine/input/devices/keyMap.js';
import {toKeycapBinding} from '../../engine/input/devices/profiles.js';
import {getActionValue} from '../../engine/input/devices/rebinding.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';

function getKeycap(profile, keyCode) {
  return (
    profile.keyRows.flat().find(key => key.keyCode === keyCode)?.keycap ??
    getKeyName(profile.physicalKeyMap, keyCode)
  );
}

/** Returns `getActionKeyLabel(profile, action)`, which names the assigned key. */
export default function useActionKeyLabel() {
  const {t} = useTranslation('device');
  const formatBinding = useBindingLabel();

  return (profile, action) => {
    const value = getActionValue(profile, action);
    if (value === undefined) {
      return t('unassigned');
    }
    return formatBinding(
      action in MODIFIER_BY_ACTION
        ? getKeycap(profile, value)
        : toKeycapBinding(value, profile),
    );
  };
}
