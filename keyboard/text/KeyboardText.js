import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText.js';

const LINE_HEIGHT_RATIO = 1.3;

/**
 * Text at a fixed `size`: the keyboard's rows cannot grow with the font scale.
 * `isSystemFont` is for punctuation and operators, which Raleway draws too small.
 */
export default function KeyboardText({
  size,
  isSystemFont,
  style,
  ...textProps
}) {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        {fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT_RATIO)},
        isSystemFont && styles.systemFont,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({systemFont: {fontFamily: 'sans-serif'}});
