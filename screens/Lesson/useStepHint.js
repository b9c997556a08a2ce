import {useTranslation} from 'react-i18next';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useInputState from '../../store/useInputState.js';

/** Describes a step of findNextStep with this phone's keys, or for touch. */
export default function useStepHint({type, symbol, letter, slotIndex}, hanzi) {
  const {t} = useTranslation('tutorial');
  const profile = useInputState(state => state.profile);
  const hasHardwareKeyboard = useInputState(state => state.hasHardwareKeyboard);
  const formatBinding = useBindingLabel(profile);

  if (letter || type === 'delete') {
    return t(`hints.${type}`, {symbol, key: letter?.toUpperCase()});
  }
  if (!hasHardwareKeyboard) {
    return t(`touchHints.${type}`, {hanzi});
  }
  const bindings = {
    select: profile.selectionBindings[slotIndex]?.[0],
    turnPage: profile.shortcutBindings.cursorRight,
    switchLanguage: profile.shortcutBindings.toggleLanguage,
  };
  return t(`hints.${type}`, {hanzi, key: formatBinding(bindings[type])});
}
