import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Touchable from '../../components/Touchable.js';
import ZhuyinSymbol from '../../components/ZhuyinSymbol.js';
import useTheme from '../../hooks/useTheme.js';
import {deriveAreaPalettes} from '../../keyboard/theme/areaPalettes.js';

const SAMPLE_SYMBOLS = ['ㄅ', 'ㄆ', 'ㄇ'];

/** A miniature keyboard in the colours of `colourScheme`. */
export default function PresetTile({name, colourScheme, isSelected, onPress}) {
  const colors = useTheme();
  const {keys} = deriveAreaPalettes(colors, colourScheme);
  const keyStyle = [styles.key, {backgroundColor: keys.key}];

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}>
      <View
        style={[styles.ring, isSelected && {borderColor: colors.accentText}]}>
        <View style={[styles.keyboard, {backgroundColor: keys.background}]}>
          <View style={styles.symbolRow}>
            {SAMPLE_SYMBOLS.map(symbol => (
              <View key={symbol} style={keyStyle}>
                <ZhuyinSymbol symbol={symbol} size={11} color={keys.text} />
              </View>
            ))}
          </View>
          <View style={styles.bottomRow}>
            <View style={[keyStyle, styles.spaceKey]} />
            <View style={[styles.key, {backgroundColor: keys.accent}]} />
          </View>
        </View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? 'accentText' : 'text'}
        isBold={isSelected}
        isCentered>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {borderRadius: CARD_RADIUS, gap: 2, padding: 2, width: '25%'},
  ring: {
    borderColor: 'transparent',
    borderRadius: CARD_RADIUS + 2,
    borderWidth: 2,
    padding: 2,
  },
  keyboard: {borderRadius: CARD_RADIUS - 2, gap: 3, padding: 6},
  symbolRow: {flexDirection: 'row', gap: 3, height: 24},
  bottomRow: {flexDirection: 'row', gap: 3, height: 14},
  key: {
    alignItems: 'center',
    borderRadius: 4,
    flex: 1,
    justifyContent: 'center',
  },
  spaceKey: {flex: 2.2},
});
