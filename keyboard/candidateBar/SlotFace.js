import {StyleSheet, View} from 'react-native';
import useTheme from '../../hooks/useTheme.js';
import FittedText from '../text/FittedText.js';
import KeyboardText from '../text/KeyboardText.js';
import {getFittingFontSize} from '../text/textWidth.js';

const MAX_HINT_SIZE = 11;
const MIN_HINT_SIZE = 8;

/** A candidate above its key `hint`. The preferred one is what Space commits. */
export default function SlotFace({slot, hint, isPreferred, isPressed}) {
  const colors = useTheme();

  function renderHint() {
    const fittingSize = getFittingFontSize(hint, slot.frame.width);
    return (
      <KeyboardText
        size={Math.max(MIN_HINT_SIZE, Math.min(MAX_HINT_SIZE, fittingSize))}
        color={isPreferred ? 'accentText' : 'secondaryText'}
        isBold={isPreferred}
        style={styles.hint}>
        {hint}
      </KeyboardText>
    );
  }

  return (
    <View
      style={[
        styles.face,
        isPreferred && {backgroundColor: colors.accentTint},
        isPressed && {backgroundColor: colors.track},
      ]}>
      {slot.hasDivider && (
        <View
          style={[styles.divider, {backgroundColor: colors.secondaryText}]}
        />
      )}
      <FittedText
        fittedText={slot.fittedText}
        color={isPreferred ? 'accentText' : 'text'}
        isBold={isPreferred}
      />
      {Boolean(hint) && renderHint()}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    borderRadius: 8,
    flex: 1,
    justifyContent: 'center',
    marginVertical: 3,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  divider: {
    bottom: 12,
    left: 0,
    opacity: 0.3,
    position: 'absolute',
    top: 12,
    width: 1,
  },
  hint: {lineHeight: 13},
});
