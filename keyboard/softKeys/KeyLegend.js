import {memo} from 'react';
import {Translation} from 'react-i18next';
import Icon from '../../components/Icon.js';
import KeyboardText from '../text/KeyboardText.js';
import ShiftIcon, {SHIFT_ICON_NAMES} from './ShiftIcon.js';
import ZhuyinLegend from './ZhuyinLegend.js';

const ICON_SIZE = 22;

/** What is printed in the middle of a keycap. */
function KeyLegend({softKey: {variant, frame}, face}) {
  const {symbols, letter, icon, labelKey, label} = face;

  if (symbols) {
    return <ZhuyinLegend letter={letter} symbols={symbols} frame={frame} />;
  }
  if (SHIFT_ICON_NAMES.includes(icon)) {
    return <ShiftIcon name={icon} size={ICON_SIZE} />;
  }
  if (icon) {
    return (
      <Icon
        name={icon}
        size={ICON_SIZE}
        color={variant === 'accent' ? 'onAccent' : 'text'}
      />
    );
  }
  if (labelKey) {
    return (
      <KeyboardText
        size={14}
        color={variant === 'character' ? 'secondaryText' : 'text'}>
        <Translation ns="keyboard">{t => t(labelKey)}</Translation>
      </KeyboardText>
    );
  }
  return (
    <KeyboardText
      size={label.length === 1 ? 20 : 14}
      isSystemFont={!/[a-z\d]/i.test(label)}>
      {label}
    </KeyboardText>
  );
}

export default memo(KeyLegend);
