import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import {isCharacterKey} from '../../engine/input/devices/bindings.js';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useTheme from '../../hooks/useTheme.js';
import SlotBadge from './SlotBadge.js';

const ICON_BY_KEYCAP = {
  Space: 'space-bar',
  Enter: 'keyboard-return',
  Backspace: 'backspace',
  Tab: 'keyboard-tab',
  Shift: 'keyboard-capslock',
  AnyShift: 'keyboard-capslock',
  RightShift: 'keyboard-capslock',
  SpeedKey: 'apps',
  Up: 'arrow-upward',
  Down: 'arrow-downward',
  Left: 'arrow-back',
  Right: 'arrow-forward',
  Code3: 'radio-button-unchecked',
  Code4: 'chevron-left',
  Code187: 'crop-square',
  Code666: 'mood',
  Code667: 'mic',
};

const HIGHLIGHT_COLORS = {
  solid: {fillColor: 'accent', labelColor: 'onAccent'},
  tint: {fillColor: 'accentTint', labelColor: 'accentText'},
};

/** `highlight` is 'solid' or 'tint'. The label is part of a picture and does not scale. */
export default function PictureKey({keycap, flex, highlight, slotIndex}) {
  const colors = useTheme();
  const label = useBindingLabel()(keycap);
  const icon = ICON_BY_KEYCAP[keycap];
  const {fillColor, labelColor} = HIGHLIGHT_COLORS[highlight] ?? {
    fillColor: isCharacterKey(keycap) ? 'key' : 'functionKey',
    labelColor: 'text',
  };

  return (
    <View
      style={[
        styles.key,
        {flex, backgroundColor: colors[fillColor]},
        highlight && [styles.highlighted, {borderColor: colors.accentText}],
      ]}>
      {icon ? (
        <Icon name={icon} size={17} color={labelColor} />
      ) : (
        <AppText
          allowFontScaling={false}
          color={labelColor}
          isBold={Boolean(highlight)}
          style={label.length === 1 ? styles.character : styles.word}>
          {label}
        </AppText>
      )}
      {slotIndex !== undefined && (
        <SlotBadge slotIndex={slotIndex} style={styles.badge} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: 'center',
    borderRadius: 5,
    height: 30,
    justifyContent: 'center',
  },
  highlighted: {borderWidth: 1, zIndex: 1},
  character: {fontSize: 13, lineHeight: 17},
  word: {fontSize: 10, lineHeight: 14},
  badge: {position: 'absolute', right: -2, top: -6},
});
