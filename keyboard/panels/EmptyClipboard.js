import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconCircle from '../../components/IconCircle.js';
import useSetting from '../../store/useSetting.js';
import StripButton from '../controls/StripButton.js';
import KeyboardText from '../text/KeyboardText.js';

export default function EmptyClipboard({tabId}) {
  const {t} = useTranslation('keyboard');
  const [isRecording, setIsRecording] = useSetting('clipboardHistoryOn');
  const isPaused = tabId === 'history' && !isRecording;

  return (
    <View style={styles.container}>
      <IconCircle
        icon={tabId === 'history' ? 'content-paste' : 'push-pin'}
        size={44}
      />
      <KeyboardText size={15} isBold style={styles.title}>
        {t(isPaused ? 'clipboard.paused' : `clipboard.empty.${tabId}.title`)}
      </KeyboardText>
      {isPaused ? (
        <StripButton
          label={t('clipboard.resume')}
          onPress={() => setIsRecording(true)}
          style={styles.action}
        />
      ) : (
        <KeyboardText size={13} color="secondaryText">
          {t(`clipboard.empty.${tabId}.message`)}
        </KeyboardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', flex: 1, justifyContent: 'center'},
  title: {marginBottom: 3, marginTop: 10},
  action: {alignSelf: 'center', height: 44},
});
