import {StyleSheet, View} from 'react-native';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';
import KeyboardText from '../text/KeyboardText.js';

/** A letter and its symbols. The second symbol, which takes two presses, is in the accent colour. */
export default function ZhuyinLegend({letter, symbols, frame}) {
  const colors = useTheme();
  const isWide = frame.width > 1.3 * frame.height;
  const symbolSize =
    symbols.length === 1 ? 17 : Math.min(17, Math.floor(frame.width * 0.395));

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
