import {StyleSheet} from 'react-native';
import {PILL_RADIUS, TOUCH_TARGET} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANT_COLORS = {
  primary: {fillColor: 'accent', labelColor: 'onAccent'},
  secondary: {fillColor: 'track', labelColor: 'text'},
  danger: {fillColor: 'danger', labelColor: 'onDanger'},
  text: {labelColor: 'accentText'},
};

export default function AppButton({
  label,
  icon,
  variant = 'primary',
  style,
  ...touchableProps
}) {
  const colors = useTheme();
  const {fillColor, labelColor} = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        fillColor && [styles.filled, {backgroundColor: colors[fillColor]}],
        style,
      ]}
      {...touchableProps}>
      {icon && <Icon name={icon} size={20} color={labelColor} />}
      <AppText color={labelColor} isBold isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  filled: {paddingHorizontal: 24},
  label: {flexShrink: 1},
});
