import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import Icon from './Icon.js';

const VARIANT_COLORS = {
  tint: {fillColor: 'accentTint', iconColor: 'accentText'},
  solid: {fillColor: 'accent', iconColor: 'onAccent'},
  neutral: {fillColor: 'divider', iconColor: 'secondaryText'},
  danger: {fillColor: 'dangerTint', iconColor: 'dangerText'},
};

export default function IconCircle({icon, size = 40, variant = 'tint'}) {
  const colors = useTheme();
  const {fillColor, iconColor} = VARIANT_COLORS[variant];

  return (
    <View
      style={[
        styles.circle,
        {backgroundColor: colors[fillColor], height: size, width: size},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    justifyContent: 'center',
  },
});
