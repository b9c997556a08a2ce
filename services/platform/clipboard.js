import * as Clipboard from 'expo-clipboard';

/**
 * Android's clipboard, for the app's Copy action. History comes from
 * the input method instead: expo-clipboard does not report the sensitive flag.
 */
export const systemClipboard = {
  writeText: text => Clipboard.setStringAsync(text),
};
