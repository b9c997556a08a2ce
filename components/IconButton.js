import {StyleSheet} from 'react-native';
import {PILL_RADIUS, TOUCH_TARGET} from '../assets/constants/dimensions.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `label` is read by TalkBack. */
export default function IconButton({
  icon,
  label,
  color,
  size,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, style]}
      {...touchableProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
});
