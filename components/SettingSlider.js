import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {TOUCH_TARGET} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import useSetting from '../store/useSetting.js';
import AppText from './AppText.js';
import ListRow from './ListRow.js';

function snapToRange(value, {minimum, maximum, step}) {
  return Math.min(maximum, Math.max(minimum, Math.round(value / step) * step));
}

/** `range` is one of the ranges in services/settings/schema.js. */
export default function SettingSlider({
  settingKey,
  range,
  title,
  description,
  formatValue = String,
}) {
  const colors = useTheme();
  const [value, setValue] = useSetting(settingKey);

  return (
    <View>
      <ListRow title={title} description={description}>
        <AppText color="accentText" isBold>
          {formatValue(value)}
        </AppText>
      </ListRow>
      <Slider
        testID={`${settingKey}Slider`}
        accessibilityLabel={title}
        value={value}
        minimumValue={range.minimum}
        maximumValue={range.maximum}
        step={range.step}
        onValueChange={nextValue => setValue(snapToRange(nextValue, range))}
        minimumTrackTintColor={colors.accentText}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accentText}
        style={styles.slider}
      />
      <View style={styles.limits} aria-hidden>
        <AppText variant="caption" color="secondaryText">
          {range.minimum}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {range.maximum}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: TOUCH_TARGET, marginHorizontal: 10, marginVertical: -10},
  limits: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingBottom: 10,
    paddingHorizontal: 14,
    pointerEvents: 'none',
  },
});
