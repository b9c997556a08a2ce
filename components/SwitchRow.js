import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-switch';
import useTheme from '../hooks/useTheme.js';
import ListRow from './ListRow.js';

/** The whole row is the control; the switch only displays `value`. */
export default function SwitchRow({
  title,
  value,
  onChange,
  disabled = false,
  ...rowProps
}) {
  const colors = useTheme();

  return (
    <ListRow
      title={title}
      role="switch"
      aria-label={title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      {...rowProps}>
      <View style={styles.indicator} aria-hidden>
        <Switch
          value={value}
          focusable={false}
          circleSize={20}
          barHeight={26}
          switchWidthMultiplier={2.3}
          circleBorderWidth={0}
          renderActiveText={false}
          renderInActiveText={false}
          backgroundActive={colors.accent}
          backgroundInactive={colors.track}
          circleActiveColor={colors.onAccent}
          circleActiveBorderColor={colors.onAccent}
          circleInActiveColor={colors.secondaryText}
          circleInactiveBorderColor={colors.secondaryText}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
