import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from '../../assets/constants/dimensions.js';
import AppText from '../../components/AppText.js';
import Icon from '../../components/Icon.js';
import PomeloMark from '../../components/PomeloMark.js';
import useTheme from '../../hooks/useTheme.js';

/** Android's list of keyboards, as it should look after the step. */
export default function KeyboardListIllustration({stepId, otherIcon, ownIcon}) {
  const {t} = useTranslation('setup');
  const colors = useTheme();

  return (
    <View>
      <AppText isBold>{t(`${stepId}.listTitle`)}</AppText>
      <View style={styles.row}>
        <Icon name={otherIcon} size={28} color="secondaryText" />
        <AppText color="secondaryText">{t('otherKeyboard')}</AppText>
      </View>
      <View style={[styles.row, {backgroundColor: colors.accentTint}]}>
        <Icon name={ownIcon} size={28} color="accentText" />
        <AppText isBold style={styles.appName}>
          {t('common:appName')}
        </AppText>
        <PomeloMark size={32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderRadius: CARD_RADIUS,
    flexDirection: 'row',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 10,
  },
  appName: {flex: 1},
});
