import {registerRootComponent} from 'expo';
import {AppRegistry} from 'react-native';
import KeyboardRoot from './keyboard/KeyboardRoot.js';
import {createPlatform} from './services/platform/createPlatform.js';
import {createStartup} from './services/startup.js';

const platform = createPlatform();
const startup = createStartup(platform);
startup.start();

// In a release build the default handler logs the error, which could quote
// typed text, and ends the process, which would take the keyboard with it.
if (!__DEV__) {
  ErrorUtils.setGlobalHandler(() =>
    startup.store.getState().services?.notices.show('unexpectedError'),
  );
}

function Keyboard() {
  return <KeyboardRoot startup={startup} />;
}

function Main() {
  // Required on first render, so that the keyboard starts without evaluating any screen.
  const App = require('./App.js').default;
  return <App startup={startup} platform={platform} />;
}

// React Native wraps each root in a `flex: 1` view. A debug build fills that view
// with an overlay, which would make the keyboard's window as tall as the screen.
AppRegistry.setRootViewStyleProvider(({initialProps}) => ({
  flex: initialProps.isKeyboard ? 0 : 1,
}));
AppRegistry.registerComponent('BopomeloKeyboard', () => Keyboard);
registerRootComponent(Main);
