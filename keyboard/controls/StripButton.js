import {StyleSheet} from 'react-native';
import Icon from '../../components/Icon.js';
import Touchable from '../../components/Touchable.js';
import KeyboardText from '../text/KeyboardText.js';

export const ICON_BUTTON_WIDTH = 42;

/** A button as tall as its row. It shows `icon`, or else its `label`. */
export default function StripButton({
  icon,
  iconSize = 21,
  label,
  color,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, icon ? styles.withIcon : styles.withLabel, style]}
      {...touchableProps}>
      {icon ? (
        <Icon name={icon} size={iconSize} color={color ?? 'secondaryText'} />
      ) : (
        <KeyboardText size={14} color={color ?? 'accentText'} isBold>
          {label}
        </KeyboardText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
  },
  withIcon: {width: ICON_BUTTON_WIDTH},
  withLabel: {minWidth: 44, paddingHorizontal: 8},
});
