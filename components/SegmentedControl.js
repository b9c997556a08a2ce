import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** `options` is a list of `{value, label}`. */
export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  style,
}) {
  const colors = useTheme();

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.track}, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={4}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors.accent},
            ]}>
            <AppText
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              isBold={isSelected}
              isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: PILL_RADIUS, flexDirection: 'row', padding: 3},
  segment: {
    borderRadius: PILL_RADIUS,
    flex: 1,
    justifyContent: 'center',
    minHeight: 42,
    paddingHorizontal: 8,
  },
});
