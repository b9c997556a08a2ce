import {StyleSheet, View} from 'react-native';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';
import KeyboardText from '../text/KeyboardText.js';
import {fitComposition} from './fitComposition.js';

const LEFT_PADDING = 12;
const PINYIN_MARGIN = 5;

/** The part of the box's width that holds no text. */
export const BOX_SPACING = LEFT_PADDING + PINYIN_MARGIN;

/** The typed symbols and their Pinyin. The label has the whole text, however little of it fits. */
export default function PhoneticBox({symbols, pinyin, width}) {
  const colors = useTheme();
  const fitted = fitComposition({symbols, pinyin}, width - BOX_SPACING);

  return (
    <View
      testID="phoneticBox"
      accessible
      aria-label={`${symbols.join('')} [${pinyin}]`}
      style={styles.box}>
      {fitted.symbols.map((symbol, index) => (
        <ZhuyinSymbol
          key={index}
          symbol={symbol}
          size={fitted.symbolSize}
          color={colors.text}
        />
      ))}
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
  box: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    paddingLeft: LEFT_PADDING,
  },
  pinyin: {flexShrink: 1, marginLeft: PINYIN_MARGIN},
});
