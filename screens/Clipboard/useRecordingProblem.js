import {useTranslation} from 'react-i18next';
import useImeProblem from '../../hooks/useImeProblem.js';
import useSetting from '../../store/useSetting.js';

/** Returns why copied text is not being recorded and the action that fixes it, or null. */
export default function useRecordingProblem() {
  const {t} = useTranslation('clipboard');
  const [isHistoryOn, setIsHistoryOn] = useSetting('clipboardHistoryOn');
  const imeProblem = useImeProblem();

  if (!isHistoryOn) {
    return {
      icon: 'content-paste-off',
      title: t('history.pausedTitle'),
      message: t('history.pausedMessage'),
      actionLabel: t('history.resume'),
      onAction: () => setIsHistoryOn(true),
    };
  }
  return (
    imeProblem && {
      icon: 'keyboard',
      title: t('history.unavailableTitle'),
      ...imeProblem,
    }
  );
}
