import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText.js';

/** `counts` is `{wordCount, bigramCount, clipCount}`, or null while unknown. */
export default function BackupContents({counts}) {
  const {t} = useTranslation('backup');

  return (
    <View style={styles.row}>
      {['wordCount', 'bigramCount', 'clipCount'].map(key => (
        <View key={key} accessible testID={key} style={styles.cell}>
          <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {counts ? t('number', {value: counts[key]}) : '–'}
          </AppText>
          <AppText variant="caption" color="secondaryText" isCentered>
            {t(`contents.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
  cell: {alignItems: 'center', flex: 1},
});
