import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS, SCREEN_PADDING} from '../assets/constants/dimensions.js';
import useTheme from '../hooks/useTheme.js';

/** Rows bring their own padding; other content sets `isPadded`. */
export default function Card({isPadded, style, ...viewProps}) {
  const colors = useTheme();

  return (
    <View
      style={[
        styles.card,
        {backgroundColor: colors.surface},
        isPadded && styles.padded,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: CARD_RADIUS, overflow: 'hidden'},
  padded: {gap: 12, padding: SCREEN_PADDING},
});
