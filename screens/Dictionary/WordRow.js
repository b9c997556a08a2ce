import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import SwipeToDeleteRow from '../../components/SwipeToDeleteRow.js';
import Touchable from '../../components/Touchable.js';
import ReadingText from './ReadingText.js';

export default function WordRow({word, onEdit, onDelete}) {
  const {t} = useTranslation('dictionary');
  const source = t(`sources.${word.source}`);
  const frequency = t('frequency', {freq: word.freq});

  return (
    <SwipeToDeleteRow onDelete={() => onDelete(word)}>
      <Touchable
        aria-label={[word.hanzi, word.zhuyin, source, frequency].join(', ')}
        onPress={() => onEdit(word)}
        style={styles.row}>
        <View style={styles.texts}>
          <AppText style={styles.hanzi}>{word.hanzi}</AppText>
          <ReadingText zhuyin={word.zhuyin} />
        </View>
        <Badge label={source} />
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.frequency}>
          {frequency}
        </AppText>
      </Touchable>
    </SwipeToDeleteRow>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  texts: {flex: 1},
  hanzi: {fontSize: 18, lineHeight: 25},
  frequency: {minWidth: 44, textAlign: 'right'},
});
