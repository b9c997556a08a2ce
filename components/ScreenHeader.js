import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SCREEN_PADDING} from '../assets/constants/dimensions.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

export default function ScreenHeader({title, hasBackButton, children}) {
  const {t} = useTranslation();

  return (
    <View style={[styles.header, !hasBackButton && styles.withoutBackButton]}>
      {hasBackButton && (
        <IconButton
          icon="arrow-back"
          label={t('back')}
          onPress={() => router.back()}
        />
      )}
      <AppText
        variant="title"
        role="heading"
        numberOfLines={1}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: 4,
  },
  withoutBackButton: {paddingLeft: SCREEN_PADDING},
  title: {flex: 1},
});
