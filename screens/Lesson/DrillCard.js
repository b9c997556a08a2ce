import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import LiveRegion from '../../components/LiveRegion.js';
import SymbolTile from './SymbolTile.js';

export default function DrillCard({drill, matchedCount, wrongText, isCompact}) {
  const {t} = useTranslation('tutorial');

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <View style={isCompact && styles.compactWord}>
          <AppText
            testID="drillWord"
            variant="title"
            isCentered
            style={!isCompact && styles.hanzi}>
            {drill.hanzi}
          </AppText>
          <AppText
            variant={isCompact ? 'caption' : 'body'}
            color="secondaryText"
            isCentered>
            {drill.pinyin}
          </AppText>
        </View>
        <View style={[styles.tiles, isCompact && styles.compactTiles]}>
          {[...drill.symbols].map((symbol, index) => (
            <SymbolTile
              key={index}
              symbol={symbol}
              size={isCompact ? 26 : 38}
              isTyped={index < matchedCount}
              isNext={index === matchedCount}
            />
          ))}
        </View>
      </View>
      {Boolean(wrongText) && (
        <LiveRegion>
          <AppText variant="caption" color="dangerText" isCentered>
            {t('wrongText', {text: wrongText})}
          </AppText>
        </LiveRegion>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8, padding: 16},
  compactCard: {paddingHorizontal: 14, paddingVertical: 6},
  content: {alignItems: 'center', gap: 12},
  compactContent: {flexDirection: 'row'},
  compactWord: {maxWidth: '50%'},
  hanzi: {fontSize: 40, lineHeight: 54},
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 5,
    justifyContent: 'center',
  },
  compactTiles: {flex: 1, gap: 3, justifyContent: 'flex-end'},
});
