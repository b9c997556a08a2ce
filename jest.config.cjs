const {transformIgnorePatterns} = require('jest-expo/android/jest-preset');

const UNTRANSPILED_PACKAGES = 'reanimated-color-picker|@gorhom|@exodus';

module.exports = {
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  testTimeout: 120000,
  // Each suite loads the lexicon, and Jest keeps a finished suite's memory.
  workerIdleMemoryLimit: '1GB',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/setup.js',
  ],
  // Jest's "node" export condition would pick a build that the phone does not run.
  moduleNameMapper: {
    '^@exodus/bytes/utf16\\.js$':
      '<rootDir>/node_modules/@exodus/bytes/utf16.native.js',
  },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
  ),
};
