import {useTranslation} from 'react-i18next';
import useInputState from '../../store/useInputState.js';
import useNotices from '../../store/useNotices.js';
import BarCaption from './BarCaption.js';
import IdleMessage from './IdleMessage.js';
import InlineNotice from './InlineNotice.js';

/** Says why the bar has no candidates. A notice waits until nothing is being typed. */
export default function BarMessage() {
  const {t} = useTranslation('keyboard');
  const mode = useInputState(state => state.mode);
  const errorCode = useInputState(state => state.errorCode);
  const noticeCode = useNotices(state => state.codes[0]);

  if (errorCode === 'calculation') {
    return (
      <BarCaption
        isAnnounced
        icon="error-outline"
        title={t('errors.calculation')}
        message={t('calculator.correct')}
      />
    );
  }
  if (mode === 'calc') {
    return <BarCaption message={t('calculator.incomplete')} />;
  }
  if (mode === 'composing') {
    return (
      <BarCaption
        isAnnounced
        message={t(errorCode ? 'errors.invalidReading' : 'noCandidates')}
      />
    );
  }
  return noticeCode ? <InlineNotice code={noticeCode} /> : <IdleMessage />;
}
