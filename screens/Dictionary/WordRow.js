import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import SwipeToDeleteRow from '../../components/SwipeToDeleteRow.js';
import Touchable from '../../components/Touchable.js';

export default function WordRow({word, onEdit, onDelete}) {
  const {t} = useTranslation('dictionary');

  return (
    <SwipeToDeleteRow onDelete={() => onDelete(word)}>
      <Touchable onPress={() => onEdit(word)} style={styles.row}>
        <View style={styles.texts}>
          <AppText style={styles.hanzi}>{word.hanzi}</AppText>
          <AppText variant="label" color="secondaryText">
            {word.zhuyin}
          </AppText>
        </View>
        <Badge label={t(`sources.${word.source}`)} />
        <AppText
          variant="caption"
          color="secondaryText"
          style={styles.frequency}>
          {t('frequency', {freq: word.freq})}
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
