const {transformIgnorePatterns} = require('jest-expo/android/jest-preset');

const UNTRANSPILED_PACKAGES = 'reanimated-color-picker|@gorhom|@exodus';

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 60000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/setup.js',
  ],
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
  ),
};
