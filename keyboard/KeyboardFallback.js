import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PomeloMark from '../components/PomeloMark.js';
import useTheme from '../hooks/useTheme.js';
import BarAlert from './candidateBar/BarAlert.js';
import BarCaption from './candidateBar/BarCaption.js';
import StripButton from './controls/StripButton.js';
import {STRIP_HEIGHT} from './metrics.js';

/** Takes the strip's position while `status` is 'starting', 'failed' or 'crashed'. */
export default function KeyboardFallback({status, onRetry}) {
  const {t} = useTranslation('keyboard');
  const colors = useTheme();
  const message = t(`status.${status}`);

  return (
    <View style={[styles.strip, {backgroundColor: colors.keyboard}]}>
      {status === 'starting' ? (
        <BarCaption message={message}>
          <PomeloMark size={24} />
        </BarCaption>
      ) : (
        <BarAlert icon="error-outline" message={message}>
          <StripButton label={t('common:retry')} onPress={() => onRetry()} />
        </BarAlert>
      )}
    </View>
  );
}

const styles = StyleSheet.create({strip: {height: STRIP_HEIGHT}});
