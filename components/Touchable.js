import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import useTheme from '../hooks/useTheme.js';

/** A Pressable that shows its pressed, disabled and keyboard-focus states. */
export default function Touchable({style, disabled, ...pressableProps}) {
  const colors = useTheme();
  const [hasFocusRing, setHasFocusRing] = useState(false);

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onFocus={() => setHasFocusRing(true)}
      onBlur={() => setHasFocusRing(false)}
      style={({pressed}) => [
        style,
        hasFocusRing &&
          !pressed && [styles.focused, {outlineColor: colors.text}],
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  focused: {outlineOffset: -2, outlineStyle: 'solid', outlineWidth: 2},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.45},
});
