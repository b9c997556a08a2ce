import {createInstance} from 'i18next';
import en from '../assets/locales/en/index.js';
import zhTW from '../assets/locales/zh-TW/index.js';

/** Resolves the `language` setting. Under 'system', any Chinese locale gives zh-TW. */
export function resolveLanguage(language, languageTags) {
  if (language !== 'system') {
    return language;
  }
  const supportedTag = languageTags.find(tag => /^(zh|en)\b/.test(tag));
  return supportedTag?.startsWith('zh') ? 'zh-TW' : 'en';
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en, 'zh-TW': zhTW},
    defaultNS: 'common',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return i18n;
}
