import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';

export default function Badge({label}) {
  const colors = useTheme();

  return (
    <View style={[styles.badge, {backgroundColor: colors.accentTint}]}>
      <AppText variant="caption" color="accentText" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: PILL_RADIUS,
    minWidth: 26,
    paddingHorizontal: 9,
    paddingVertical: 2,
  },
});
