import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import useTheme from '../hooks/useTheme.js';
import AppText from './AppText.js';

export default function LoadingView() {
  const {t} = useTranslation();
  const colors = useTheme();

  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accentText} />
      <AppText variant="label" color="secondaryText">
        {t('loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 12,
    justifyContent: 'center',
    padding: 20,
  },
});
