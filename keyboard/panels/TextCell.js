import {memo} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import useTheme from '../../hooks/useTheme.js';
import {fitText} from '../text/fitText.js';
import FittedText from '../text/FittedText.js';
import KeyboardText from '../text/KeyboardText.js';
import useTouchController from '../touch/useTouchController.js';

const MARGIN = 2;
const MAX_FONT_SIZE = 21;

/** A symbol, an emoji or a candidate in a panel, with the letter that selects it. */
function TextCell({text, keyHint, index, width, isFocused}) {
  const colors = useTheme();
  const {selectPanelItem} = useTouchController();
  const fittedText = fitText(text, {
    width: width - 5 * MARGIN,
    maxFontSize: MAX_FONT_SIZE,
  });

  return (
    <Pressable
      testID={`panelItem-${index}`}
      role="button"
      aria-label={text}
      aria-selected={isFocused}
      onPress={() => selectPanelItem(index)}
      style={({pressed}) => [
        styles.cell,
        keyHint && styles.withHint,
        {backgroundColor: pressed ? colors.pressedKey : colors.key},
        isFocused && [styles.focused, {outlineColor: colors.accentText}],
      ]}>
      <FittedText fittedText={fittedText} isSystemFont />
      {keyHint && (
        <KeyboardText size={9} color="secondaryText" isBold style={styles.hint}>
          {keyHint.toUpperCase()}
        </KeyboardText>
      )}
    </Pressable>
  );
}

export default memo(TextCell);

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    borderRadius: 7,
    flex: 1,
    justifyContent: 'center',
    margin: MARGIN,
  },
  withHint: {paddingTop: 7},
  focused: {outlineOffset: -1.5, outlineStyle: 'solid', outlineWidth: 1.5},
  hint: {left: 5, position: 'absolute', top: 2},
});
