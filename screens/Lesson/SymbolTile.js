import {StyleSheet, View} from 'react-native';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';

export default function SymbolTile({symbol, size, isTyped, isNext}) {
  const colors = useTheme();
  const backgroundColor = isTyped ? colors.accent : colors.background;
  const pendingColor = isNext ? colors.accentText : colors.secondaryText;

  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor,
          borderColor: isNext ? colors.accentText : backgroundColor,
          height: size * 1.1,
          width: size,
        },
      ]}>
      <ZhuyinSymbol
        symbol={symbol}
        size={size * 0.58}
        color={isTyped ? colors.onAccent : pendingColor}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 2,
    justifyContent: 'center',
  },
});
