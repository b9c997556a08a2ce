import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import Toast from 'react-native-root-toast';
import useTheme from './useTheme.js';

// Below the header, where neither the keyboard nor a bottom sheet covers it.
const TOP_OFFSET = 64;

/** Returns `showToast(message)`. */
export default function useToast() {
  const colors = useTheme();

  return useCallback(
    message => {
      Toast.show(message, {
        duration: Toast.durations.LONG,
        position: TOP_OFFSET,
        backgroundColor: colors.text,
        textColor: colors.background,
        opacity: 1,
        shadow: false,
        containerStyle: styles.container,
        textStyle: styles.text,
      });
    },
    [colors],
  );
}

const styles = StyleSheet.create({
  container: {borderRadius: 22, paddingHorizontal: 18, paddingVertical: 12},
  text: {fontFamily: 'Raleway', fontSize: 14, fontVariant: ['lining-nums']},
});
