import {StyleSheet, View} from 'react-native';
import useBindingLabel from '../../hooks/useBindingLabel.js';
import useTheme from '../../hooks/useTheme.js';
import useInputState from '../../store/useInputState.js';
import KeyboardText from '../text/KeyboardText.js';

const LINE_HEIGHT = 18;

/** One line of `{binding, label}` for this phone's keys. Hints that do not fit are left out. */
export default function ShortcutHints({hints, style}) {
  const colors = useTheme();
  const formatBinding = useBindingLabel(useInputState(state => state.profile));

  return (
    <View style={[styles.container, style]}>
      <View style={styles.line}>
        {hints.map(({binding, label}) => (
          <View key={label} style={styles.hint}>
            <View style={[styles.key, {backgroundColor: colors.track}]}>
              <KeyboardText size={10}>{formatBinding(binding)}</KeyboardText>
            </View>
            <KeyboardText size={12} color="secondaryText">
              {label}
            </KeyboardText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center', paddingHorizontal: 6},
  line: {
    columnGap: 14,
    flexDirection: 'row',
    flexWrap: 'wrap',
    height: LINE_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  hint: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 5,
    height: LINE_HEIGHT,
  },
  key: {borderRadius: 4, paddingHorizontal: 5, paddingVertical: 2},
});
