import {StyleSheet, View} from 'react-native';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';
import KeyboardText from '../text/KeyboardText.js';

const MAX_SYMBOL_SIZE = 17;

/** The share of its frame that each of a key's two symbols can take. */
const SYMBOL_WIDTH_SHARE = 0.395;

/** A wider key, as in landscape, has its letter beside its symbols. */
const MIN_WIDE_ASPECT_RATIO = 1.45;

/** A letter and its symbols. The second symbol, which takes two presses, is in the accent colour. */
export default function ZhuyinLegend({letter, symbols, frame}) {
  const colors = useTheme();
  const isWide = frame.width > MIN_WIDE_ASPECT_RATIO * frame.height;
  const symbolSize =
    symbols.length === 1
      ? MAX_SYMBOL_SIZE
      : Math.min(MAX_SYMBOL_SIZE, Math.floor(frame.width * SYMBOL_WIDTH_SHARE));

  return (
    <View style={isWide ? styles.sideBySide : styles.stacked}>
      <KeyboardText size={10} color="secondaryText" isBold>
        {letter}
      </KeyboardText>
      <View style={styles.symbols}>
        {symbols.map((symbol, index) => (
          <ZhuyinSymbol
            key={symbol}
            symbol={symbol}
            size={symbolSize}
            color={index === 0 ? colors.text : colors.accentText}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: {alignItems: 'center'},
  sideBySide: {alignItems: 'center', flexDirection: 'row', gap: 5},
  symbols: {alignItems: 'center', flexDirection: 'row', height: 22},
});
