import {StyleSheet, View} from 'react-native';
import Icon from '../../components/Icon.js';
import useTheme from '../../hooks/useTheme.js';
import KeyboardText from '../text/KeyboardText.js';
import KeyLegend from './KeyLegend.js';

const FILL_TOKENS = {
  character: 'key',
  function: 'functionKey',
  accent: 'accent',
};

/** Rows shorter than this have a narrower gap between them. */
const MIN_TALL_ROW_HEIGHT = 48;

export default function SoftKeycap({softKey, face, isPressed = false}) {
  const colors = useTheme();
  const {variant, frame} = softKey;
  const hintColor = variant === 'character' ? 'secondaryText' : 'text';

  return (
    <View
      style={[
        styles.keycap,
        frame.height < MIN_TALL_ROW_HEIGHT && styles.short,
        {
          backgroundColor:
            colors[isPressed ? 'pressedKey' : FILL_TOKENS[variant]],
        },
      ]}>
      <KeyLegend softKey={softKey} face={face} />
      {face.hint && (
        <KeyboardText size={9} color={hintColor} style={styles.hint}>
          {face.hint}
        </KeyboardText>
      )}
      {face.hintIcon && (
        <Icon
          name={face.hintIcon}
          size={9}
          color={hintColor}
          style={styles.hintIcon}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keycap: {
    alignItems: 'center',
    borderRadius: 7,
    boxShadow: '0 1px 0 rgba(0, 0, 0, 0.22)',
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: 2.5,
    marginVertical: 3.5,
    pointerEvents: 'none',
  },
  short: {marginVertical: 2.5},
  hint: {position: 'absolute', right: 3, top: 1},
  hintIcon: {position: 'absolute', right: 3, top: 3},
});
