import {useTranslation} from 'react-i18next';
import useDeviceProfile from '../../hooks/useDeviceProfile.js';
import useSettings from '../../store/useSettings.js';
import useUserWordCount from '../../store/useUserWordCount.js';

/** Returns area id -> its current value, as one line. */
export default function useAreaSummaries() {
  const {t} = useTranslation('settings');
  const settings = useSettings();
  const {profileName} = useDeviceProfile();
  const wordCount = useUserWordCount();
  const tapMode = settings.singleTapOn
    ? t('summary.singleTap')
    : t('summary.multiTap', {timeoutMs: settings.multiTapMs});
  const sendMode = t(
    settings.autoTapSend ? 'summary.autoTap' : 'summary.shiftEnter',
  );

  return {
    input: `${t(`inputSettings:script.${settings.script}`)} · ${tapMode}`,
    device: profileName,
    gestures: settings.gestureOn
      ? t('summary.sensitivity', {level: settings.gestureSensitivity})
      : t('common:off'),
    appearance: t(`summary.theme.${settings.theme}`),
    quickSend: settings.shiftEnterSend ? sendMode : t('common:off'),
    clipboard: t(
      settings.clipboardHistoryOn
        ? 'summary.recording'
        : 'summary.notRecording',
    ),
    dictionary: wordCount !== null && t('summary.words', {wordCount}),
    bluetooth: t('summary.bluetooth'),
  };
}
