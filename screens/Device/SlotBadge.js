import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import useTheme from '../../hooks/useTheme.js';

/** The number that links a candidate to its key in the picture. */
export default function SlotBadge({slotIndex, style}) {
  const colors = useTheme();

  return (
    <View style={[styles.badge, {backgroundColor: colors.text}, style]}>
      <AppText
        allowFontScaling={false}
        color="surface"
        isBold
        style={styles.number}>
        {slotIndex + 1}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: 8,
    height: 15,
    justifyContent: 'center',
    width: 15,
  },
  number: {fontSize: 10, lineHeight: 13},
});
