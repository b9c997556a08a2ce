import {useLocales} from 'expo-localization';
import {useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import PALETTES from '../assets/constants/colors.js';
import {ThemeContext} from '../hooks/useTheme.js';
import {createI18n, resolveLanguage} from '../services/i18n.js';

/** Provides the palette and the strings. Both follow the system by default. */
export default function InterfaceProvider({
  theme = 'system',
  language = 'system',
  children,
}) {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const languageTags = useLocales().map(locale => locale.languageTag);
  const resolvedLanguage = resolveLanguage(language, languageTags);
  const i18n = useMemo(() => createI18n(resolvedLanguage), [resolvedLanguage]);

  return (
    <ThemeContext value={PALETTES[theme === 'system' ? systemTheme : theme]}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
