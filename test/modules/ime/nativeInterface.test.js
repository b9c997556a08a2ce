// No compiler checks across Kotlin and JavaScript, so these tests compare their sources.

import appConfig from '../../../app.json' with {type: 'json'};
import {createFakeAccessibilityModule} from '../../../dev/fakes/createFakeAccessibilityModule.js';
import {createFakeBluetoothModule} from '../../../dev/fakes/createFakeBluetoothModule.js';
import {createFakeImeModule} from '../../../dev/fakes/ime/createFakeImeModule.js';
import moduleConfig from '../../../modules/ime/expo-module.config.json' with {type: 'json'};
import {
  MAX_CLIP_LENGTH,
  MAX_HISTORY_COUNT,
} from '../../../services/clipboard/limits.js';
import {createTestBridge} from '../../support/createTestBridge.js';
import {findNames, readKotlinClass, readSource} from './sourceFiles.js';

const NATIVE_MODULES = [
  {
    moduleName: 'BopomeloIme',
    className: 'app.bopomelo.ime.ImeModule',
    wrapperFileNames: ['imeBridge.js', 'inputEvents.js'],
    fakePath: 'dev/fakes/ime/createFakeImeModule.js',
    createFake: createFakeImeModule,
  },
  {
    moduleName: 'BopomeloAccessibility',
    className: 'app.bopomelo.ime.accessibility.AccessibilityModule',
    wrapperFileNames: ['accessibility.js'],
    fakePath: 'dev/fakes/createFakeAccessibilityModule.js',
    createFake: createFakeAccessibilityModule,
  },
  {
    moduleName: 'BopomeloBluetooth',
    className: 'app.bopomelo.ime.bluetooth.BluetoothModule',
    wrapperFileNames: ['bluetooth.js'],
    fakePath: 'dev/fakes/createFakeBluetoothModule.js',
    createFake: createFakeBluetoothModule,
  },
];

/** Each argument of `Events(...)` is a string literal or a constant of the same file. */
function findKotlinEvents(source) {
  return source
    .match(/\bEvents\(([^)]+)\)/)[1]
    .match(/\w+/g)
    .map(name => source.match(`const val ${name} = "(\\w+)"`)?.[1] ?? name)
    .sort();
}

describe.each(NATIVE_MODULES)(
  '$moduleName',
  ({moduleName, className, wrapperFileNames, fakePath, createFake}) => {
    const kotlinSource = readKotlinClass(className);
    const functionNames = findNames(
      kotlinSource,
      /Function(?:<.+>)?\("(\w+)"\)/g,
    );
    const eventNames = findKotlinEvents(kotlinSource);
    const wrapperSource = wrapperFileNames
      .map(fileName => readSource(`services/imeBridge/${fileName}`))
      .join('');

    test('is listed for autolinking', () => {
      expect(moduleConfig.android.modules).toContain(className);
    });

    test('has the name that the production platform requires', () => {
      expect(kotlinSource).toContain(`Name("${moduleName}")`);
      expect(readSource('services/platform/createPlatform.js')).toContain(
        `requireNativeModule('${moduleName}')`,
      );
    });

    test('defines exactly the functions that its wrapper calls', () => {
      expect(
        findNames(wrapperSource, /Module\s*\.(?!addListener)(\w+)\(/g),
      ).toEqual(functionNames);
    });

    test('defines exactly the functions of its fake', () => {
      expect(Object.keys(createFake()).sort()).toEqual(
        [...functionNames, 'addListener', 'simulator'].sort(),
      );
    });

    test('declares exactly the events that its wrapper listens to', () => {
      expect(findNames(wrapperSource, /\.addListener\(\s*'(\w+)'/g)).toEqual(
        eventNames,
      );
    });

    test.each(eventNames)(
      'declares the event %s, which its fake knows',
      eventName => {
        expect(readSource(fakePath)).toContain(`'${eventName}'`);
      },
    );
  },
);

test('Kotlin and the fake apply the same operation types', () => {
  const kotlinSource = readKotlinClass('app.bopomelo.ime.EditorOperations');
  const fakeSource = readSource('dev/fakes/ime/createInputMethodService.js');

  expect(findNames(fakeSource, /case '(\w+)':/g)).toEqual(
    findNames(kotlinSource, /"(\w+)" ->/g),
  );
});

describe('payloads', () => {
  function findKotlinFields(functionName) {
    const functionSource = readKotlinClass('app.bopomelo.ime.Payloads')
      .split(/^(?:internal|private) fun /m)
      .find(source => source.startsWith(`${functionName}(`));
    return findNames(functionSource, /"(\w+)" to\b/g);
  }

  async function getFakePayloads() {
    const {dispatchKey, getEvents, imeBridge} = await createTestBridge();
    dispatchKey('a');
    await imeBridge.commitText('好');
    const [key] = await getEvents('key');
    const [selection] = await getEvents('selection');
    return {
      createKeyPayload: {...key, ...key.device},
      createSelectionPayload: selection,
      createSessionPayload: imeBridge.getSession(),
      createEditorPayload: imeBridge.getSession().editor,
      createBuildInfoPayload: await imeBridge.getBuildInfo(),
    };
  }

  test.each([
    'createKeyPayload',
    'createSelectionPayload',
    'createSessionPayload',
    'createEditorPayload',
    'createBuildInfoPayload',
  ])('%s has the same fields as the fake', async functionName => {
    const fakePayloads = await getFakePayloads();

    expect(Object.keys(fakePayloads[functionName]).sort()).toEqual(
      findKotlinFields(functionName),
    );
  });
});

test.each([
  ['core.ClipBuffer', 'MAX_CLIP_LENGTH', MAX_CLIP_LENGTH],
  ['core.ClipBuffer', 'MAX_HISTORY_COUNT', MAX_HISTORY_COUNT],
  ['SystemServices', 'APP_SCHEME', appConfig.expo.scheme],
])('%s has the same %s as JavaScript', (fileName, constantName, value) => {
  expect(readKotlinClass(`app.bopomelo.ime.${fileName}`)).toContain(
    `const val ${constantName} = ${JSON.stringify(value)}\n`,
  );
});

test('index.js registers the component that the keyboard surface renders', () => {
  const [componentName] = findNames(
    readKotlinClass('app.bopomelo.ime.KeyboardSurface'),
    /COMPONENT_NAME = "(\w+)"/g,
  );

  expect(readSource('index.js')).toContain(`'${componentName}'`);
});
