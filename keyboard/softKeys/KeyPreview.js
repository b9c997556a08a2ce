import {StyleSheet, View} from 'react-native';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';
import useInputState from '../../store/useInputState.js';
import useSettings from '../../store/useSettings.js';
import useTouchState from '../touch/useTouchState.js';

const WIDTH = 52;
const MAX_HEIGHT = 56;
const EDGE_MARGIN = 2;

function getPreviewText({symbols, label, hint}, isLongPressed) {
  const [tapText, longPressText] = symbols ?? [label, hint];
  return isLongPressed ? longPressText : tapText;
}

/** The bubble above the pressed key. A password is never previewed. */
export default function KeyPreview({keyboardWidth}) {
  const colors = useTheme();
  const keyPreviewOn = useSettings(state => state.keyPreviewOn);
  const target = useTouchState(state => state.pressedTarget);
  const isLongPressed = useTouchState(state => state.isLongPressed);
  const text = useInputState(state =>
    keyPreviewOn && target?.hasPreview && !state.field.isPassword
      ? getPreviewText(target.getFace(state), isLongPressed)
      : null,
  );

  if (!text) {
    return null;
  }
  const {frame} = target;
  const height = Math.min(MAX_HEIGHT, frame.height + 4);
  const centeredLeft = frame.left + (frame.width - WIDTH) / 2;
  const left = Math.max(
    EDGE_MARGIN,
    Math.min(centeredLeft, keyboardWidth - WIDTH - EDGE_MARGIN),
  );

  return (
    <View
      testID="keyPreview"
      aria-hidden
      style={[
        styles.bubble,
        {backgroundColor: colors.accent, height, left, top: frame.top - height},
      ]}>
      <ZhuyinSymbol symbol={text} size={28} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignItems: 'center',
    borderRadius: 10,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.35)',
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    width: WIDTH,
  },
});
