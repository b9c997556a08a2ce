import {StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import IconButton from './IconButton.js';

const DIAMETER = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = DIAMETER + 2 * SCREEN_PADDING;

export default function AddButton({label, onPress}) {
  const colors = useTheme();

  return (
    <IconButton
      icon="add"
      size={28}
      color="onAccent"
      label={label}
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors.accent}]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    bottom: SCREEN_PADDING,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.3)',
    height: DIAMETER,
    position: 'absolute',
    right: SCREEN_PADDING,
    width: DIAMETER,
  },
});
