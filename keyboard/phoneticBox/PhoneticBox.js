import {StyleSheet, View} from 'react-native';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';
import {getPhoneticText} from '../../services/input/inputView.js';
import KeyboardText from '../text/KeyboardText.js';
import {fitComposition} from './fitComposition.js';

const LEFT_PADDING = 12;
const PINYIN_GAP = 5;

/** The part of the box's width that holds no text. */
export const BOX_SPACING = LEFT_PADDING + PINYIN_GAP;

/** Consecutive letters share one text view. Each tone mark is drawn on its own. */
const SEGMENT_PATTERN = /[ㄅ-ㄩ…]+|./g;

/** The typed symbols and their Pinyin. The label has the whole text, however little of it fits. */
export default function PhoneticBox({symbols, pinyin, width}) {
  const colors = useTheme();
  const fitted = fitComposition({symbols, pinyin}, width - BOX_SPACING);
  const segments = fitted.symbols.join('').match(SEGMENT_PATTERN) ?? [];

  return (
    <View
      testID="phoneticBox"
      accessible
      aria-label={getPhoneticText({mode: 'composing', symbols, pinyin})}
      style={[styles.box, !fitted.isStacked && styles.singleLine]}>
      <View style={styles.symbols}>
        {segments.map((segment, index) => (
          <ZhuyinSymbol
            key={index}
            symbol={segment}
            size={fitted.symbolSize}
            color={colors.text}
          />
        ))}
      </View>
      <KeyboardText
        size={fitted.pinyinSize}
        color="secondaryText"
        ellipsizeMode="head"
        style={styles.pinyin}>
        [{fitted.pinyin}]
      </KeyboardText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {flex: 1, overflow: 'hidden', paddingLeft: LEFT_PADDING},
  singleLine: {alignItems: 'center', flexDirection: 'row', gap: PINYIN_GAP},
  symbols: {alignItems: 'center', flexDirection: 'row'},
  pinyin: {flexShrink: 1},
});
