import {StyleSheet, View} from 'react-native';
import {PILL_RADIUS} from '../../assets/constants/dimensions.js';
import Touchable from '../../components/Touchable.js';
import useTheme from '../../hooks/useTheme.js';
import KeyboardText from '../text/KeyboardText.js';

export const PILL_HEIGHT = 24;

/** A small pill whose touch target is as tall as its row. */
export default function PillButton({
  text,
  isSelected,
  color = 'text',
  ...touchableProps
}) {
  const colors = useTheme();

  return (
    <Touchable style={styles.button} {...touchableProps}>
      <View
        style={[styles.pill, isSelected && {backgroundColor: colors.accent}]}>
        <KeyboardText
          size={13}
          color={isSelected ? 'onAccent' : color}
          isBold={isSelected}>
          {text}
        </KeyboardText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'stretch', justifyContent: 'center'},
  pill: {
    borderRadius: PILL_RADIUS,
    height: PILL_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: 10,
  },
});
