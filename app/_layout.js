import {Stack} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {useEffect} from 'react';
import {Appearance, KeyboardAvoidingView, StyleSheet} from 'react-native';
import {RootSiblingParent} from 'react-native-root-siblings';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import SheetProvider from '../components/SheetProvider.js';
import useNoticeToasts from '../hooks/useNoticeToasts.js';
import useSystemStatusRefresh from '../hooks/useSystemStatusRefresh.js';
import useTheme from '../hooks/useTheme.js';
import useSettings from '../store/useSettings.js';

// A screen that the keyboard opens by link gets the tabs beneath it, for Back.
export const unstable_settings = {anchor: '(tabs)'};

export default function RootLayout() {
  const colors = useTheme();
  const theme = useSettings(state => state.theme);
  const backgroundStyle = {backgroundColor: colors.background};
  useSystemStatusRefresh();
  useNoticeToasts();

  // Native parts, such as the text selection menu, follow the chosen theme too.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  // An edge-to-edge window is not resized for the keyboard, so the root pads itself.
  // Insets are measured inside that padding, which already covers the navigation bar.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, backgroundStyle]}>
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <SafeAreaProvider>
        <RootSiblingParent>
          <SheetProvider>
            <Stack
              screenOptions={{
                headerShown: false,
                animation: 'slide_from_right',
                contentStyle: backgroundStyle,
              }}
            />
          </SheetProvider>
        </RootSiblingParent>
      </SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
