jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock.js'));

// require.context exists only in Metro.
jest.mock('../../routes.js', () =>
  require('expo-router/internal/testing').requireContext(
    './app',
    true,
    /\.js$/,
  ),
);

// Otherwise each icon loads its font, and re-renders, after the test has moved on.
jest.mock('expo-font', () => ({isLoaded: () => true}));
