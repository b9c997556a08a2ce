import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import useNotices from '../store/useNotices.js';
import useAppFocus from './useAppFocus.js';
import useServices from './useServices.js';
import useToast from './useToast.js';

/** Shows pending notices once, as a toast. In the background they are left to the keyboard. */
export default function useNoticeToasts() {
  const {t} = useTranslation('notices');
  const {notices} = useServices();
  const codes = useNotices(state => state.codes);
  const isAppFocused = useAppFocus();
  const showToast = useToast();

  useEffect(() => {
    if (isAppFocused && codes.length > 0) {
      showToast(codes.map(code => t(code)).join('\n'));
      codes.forEach(notices.dismiss);
    }
  }, [codes, isAppFocused, notices, showToast, t]);
}
