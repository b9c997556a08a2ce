import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../assets/constants/dimensions.js';
import useTheme from '../../hooks/useTheme.js';
import PillButton, {PILL_HEIGHT} from './PillButton.js';

const TRACK_PADDING = 2;

/** `options` is a list of `{value, text, label}`; TalkBack reads `label` if it is given. */
export default function PillToggle({options, value, onChange}) {
  const colors = useTheme();

  return (
    <View role="radiogroup" style={styles.toggle}>
      <View style={[styles.track, {backgroundColor: colors.track}]} />
      {options.map(option => (
        <PillButton
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          text={option.text}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    alignItems: 'center',
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginLeft: 4,
    marginRight: 6,
    paddingHorizontal: TRACK_PADDING,
  },
  track: {
    borderRadius: PILL_RADIUS,
    height: PILL_HEIGHT + 2 * TRACK_PADDING,
    left: 0,
    position: 'absolute',
    right: 0,
  },
});
