// Starts the production entry, with fakes only for the native modules and the files they read.

import {act, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {createKeyEvent} from '../dev/fakes/createKeyEvent.js';
import {createNodePlatform} from '../dev/fakes/createNodePlatform.js';
import {createTextEditor} from '../dev/fakes/ime/createTextEditor.js';
import {getProfile} from '../engine/input/devices/profiles.js';
import {findNames, readKotlinClass} from './modules/ime/sourceFiles.js';

const APP_ONLY_MODULES = [
  'expo-router',
  'jszip',
  'papaparse',
  '../App.js',
  '../components/Screen.js',
];

const evaluatedModules = [];
const componentProviders = {};
let modulesEvaluatedAtStartup;
let getRootViewStyle;
let platform;

beforeAll(async () => {
  platform = await createNodePlatform();
  const nativeModules = {
    BopomeloIme: platform.imeModule,
    BopomeloAccessibility: platform.accessibilityModule,
    BopomeloBluetooth: platform.bluetoothModule,
  };
  const expo = jest.requireActual('expo');
  jest.doMock('expo', () => ({
    ...expo,
    requireNativeModule: name =>
      nativeModules[name] ?? expo.requireNativeModule(name),
  }));
  jest.doMock(
    '@react-native-async-storage/async-storage',
    () => platform.storage,
  );
  jest.doMock('expo-contacts', () => ({}));
  jest.doMock('../services/platform/lexiconFiles.js', () => ({
    createLexiconFiles: () => platform.lexiconFiles,
  }));
  jest.doMock('../services/platform/userDatabaseFile.js', () => ({
    createUserDatabaseFile: () => platform.userDatabaseFile,
  }));
  for (const moduleName of APP_ONLY_MODULES) {
    jest.doMock(moduleName, () => {
      evaluatedModules.push(moduleName);
      return jest.requireActual(moduleName);
    });
  }
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, provider) => {
      componentProviders[name] = provider;
    });
  jest
    .spyOn(AppRegistry, 'setRootViewStyleProvider')
    .mockImplementation(provider => {
      getRootViewStyle = provider;
    });

  require('../index.js');
  modulesEvaluatedAtStartup = [...evaluatedModules];
});

function renderRegisteredComponent(name) {
  const Component = componentProviders[name]();
  render(<Component />);
}

test('start-up evaluates no module that only the app needs', () => {
  expect(modulesEvaluatedAtStartup).toEqual([]);
});

test('the registered keyboard shows candidates for hardware keys', async () => {
  const {simulator} = platform.imeModule;
  renderRegisteredComponent('BopomeloKeyboard');

  await act(async () => {
    simulator.focusEditor(createTextEditor());
    simulator.dispatchKey(createKeyEvent('f', getProfile('generic')));
    simulator.dispatchKey(createKeyEvent('d', getProfile('generic')));
    await simulator.waitUntilIdle();
  });

  expect(await screen.findByText('情況')).toBeOnTheScreen();
});

test('the registered app opens the setup wizard', async () => {
  renderRegisteredComponent('main');

  expect(await screen.findByText('Step 3 of 3')).toBeOnTheScreen();
});

test("the keyboard surface's initial props select a root view that does not grow", () => {
  const [propName] = findNames(
    readKotlinClass('app.bopomelo.ime.KeyboardSurface'),
    /putBoolean\("(\w+)", true\)/g,
  );

  expect(getRootViewStyle({initialProps: {[propName]: true}})).toEqual({
    flex: 0,
  });
});

test("the app's root view fills its window", () => {
  expect(getRootViewStyle({initialProps: {}})).toEqual({flex: 1});
});
