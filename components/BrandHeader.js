import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AppText from './AppText.js';
import PomeloMark from './PomeloMark.js';

/** The mark and the app's name. `subtitle` defaults to the name in the other language. */
export default function BrandHeader({subtitle}) {
  const {t} = useTranslation();

  return (
    <View style={styles.header}>
      <PomeloMark size={46} />
      <View>
        <AppText variant="title" role="heading">
          {t('appName')}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {subtitle ?? t('alternateAppName')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', flexDirection: 'row', gap: 10, paddingTop: 10},
});
