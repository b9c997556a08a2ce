jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock.js'));

// require.context exists only in Metro.
jest.mock('../../routes.js', () =>
  require('expo-router/internal/testing').requireContext(
    require('node:path').resolve('app'),
    true,
    /\.js$/,
  ),
);

// Otherwise each icon loads its font, and re-renders, after the test has moved on.
jest.mock('expo-font', () => ({isLoaded: () => true}));

// Where Buffer exists, @exodus/bytes assumes Node's TextDecoder. The phone has neither.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return encoding;
});

// These only draw a value that their parent exposes, with animations that outlive a test.
jest.mock('react-native-switch', () => ({Switch: () => null}));
jest.mock('react-native-progress', () => ({Bar: () => null}));

// expo-linking reads the scheme from the manifest that a native build embeds.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: routePath => `bopomelo://${routePath}`,
}));

// Metro bundles this component's source; its compiled build has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
