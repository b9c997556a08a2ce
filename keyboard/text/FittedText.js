import {StyleSheet} from 'react-native';
import KeyboardText from './KeyboardText.js';

/** Draws the result of `fitText`. */
export default function FittedText({
  fittedText: {text, fontSize, lineCount},
  ...textProps
}) {
  return (
    <KeyboardText
      size={fontSize}
      numberOfLines={lineCount}
      isCentered
      style={lineCount > 1 && styles.twoLines}
      {...textProps}>
      {text}
    </KeyboardText>
  );
}

const styles = StyleSheet.create({
  twoLines: {lineHeight: 15, paddingHorizontal: 3},
});
