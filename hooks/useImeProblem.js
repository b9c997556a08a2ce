import {useTranslation} from 'react-i18next';
import useSystemStatus from '../store/useSystemStatus.js';
import useServices from './useServices.js';

/** Returns why Bopomelo receives no keys and the action that fixes it, or null. */
export default function useImeProblem() {
  const {t} = useTranslation();
  const {imeBridge} = useServices();
  const {isImeEnabled, isImeSelected} = useSystemStatus();

  if (!isImeEnabled) {
    return {
      message: t('ime.disabled'),
      actionLabel: t('ime.enable'),
      onAction: () => imeBridge.openInputMethodSettings(),
    };
  }
  if (!isImeSelected) {
    return {
      message: t('ime.unselected'),
      actionLabel: t('ime.select'),
      onAction: () => imeBridge.showInputMethodPicker(),
    };
  }
  return null;
}
