import {StyleSheet, TextInput} from 'react-native';
import {TOUCH_TARGET} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';

/** A TextInput in the app's font and colours, with no frame. */
export default function AppTextInput({style, ...inputProps}) {
  const colors = useTheme();

  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accentText}
      selectionHandleColor={colors.accentText}
      style={[styles.input, {color: colors.text}, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: 'Raleway',
    fontSize: 16,
    fontVariant: ['lining-nums'],
    minHeight: TOUCH_TARGET,
    minWidth: 0,
  },
});
