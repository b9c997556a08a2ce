import * as SplashScreen from 'expo-splash-screen';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Background from '../components/Background.js';
import LoadingView from '../components/LoadingView.js';
import PomeloMark from '../components/PomeloMark.js';
import StatusView from '../components/StatusView.js';

export default function StartupScreen({hasFailed, onRetry}) {
  const {t} = useTranslation();

  // The router hides the splash screen only once it renders, which a failure prevents.
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <Background>
      {hasFailed ? (
        <StatusView
          icon="error-outline"
          iconVariant="danger"
          title={t('startupFailure.title')}
          message={t('startupFailure.message')}
          actionLabel={t('retry')}
          onAction={onRetry}
        />
      ) : (
        <View style={styles.content}>
          <PomeloMark size={112} />
          <View>
            <LoadingView />
          </View>
        </View>
      )}
    </Background>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', flex: 1, justifyContent: 'center'},
});
