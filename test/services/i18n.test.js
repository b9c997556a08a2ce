import {resolveLanguage} from '../../services/i18n.js';

test.each([
  [['zh-Hant-TW'], 'zh-TW'],
  [['zh-CN'], 'zh-TW'],
  [['en-GB', 'zh-TW'], 'en'],
  [['ja-JP', 'zh-TW'], 'zh-TW'],
  [['de-DE'], 'en'],
])('system languages %j give %s', (languageTags, expectedLanguage) => {
  expect(resolveLanguage('system', languageTags)).toBe(expectedLanguage);
});

test('a chosen language overrides the system language', () => {
  expect(resolveLanguage('en', ['zh-TW'])).toBe('en');
});
