import {useEffect} from 'react';
import useServices from './useServices.js';

// The input method picker can close before Android has stored the choice.
const RECHECK_DELAY_MS = 500;

/** Reads the system status now, and whenever the user returns to the app. */
export default function useSystemStatusRefresh() {
  const {systemStatus, subscribeToAppFocus} = useServices();

  useEffect(() => {
    let timeoutId;
    systemStatus.refresh();
    const unsubscribe = subscribeToAppFocus(isFocused => {
      clearTimeout(timeoutId);
      if (isFocused) {
        systemStatus.refresh();
        timeoutId = setTimeout(systemStatus.refresh, RECHECK_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [systemStatus, subscribeToAppFocus]);
}
