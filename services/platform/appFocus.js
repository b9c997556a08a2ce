import {AppState} from 'react-native';

/**
 * Calls `listener(isFocused)` when the app's window gains or loses focus.
 * AppState's 'change' event cannot serve: it misses system dialogs, and it
 * reports 'active' while the keyboard is shown in another app.
 */
export function subscribeToAppFocus(listener) {
  const subscriptions = [
    AppState.addEventListener('focus', () => listener(true)),
    AppState.addEventListener('blur', () => listener(false)),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
