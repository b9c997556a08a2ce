import path from 'node:path';
import {AndroidConfig, XML} from 'expo/config-plugins';
import appConfig from '../../../app.json' with {type: 'json'};
import {
  findNames,
  listFiles,
  MAIN_DIRECTORY,
  readKotlinClass,
  readSource,
} from './sourceFiles.js';

const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

/** Resolves names such as 'string/keyboard_service_label'. */
async function listValueResources(directoryName) {
  const files = await Promise.all(
    listFiles(`${RESOURCE_DIRECTORY}/${directoryName}`).map(filePath =>
      XML.readXMLAsync({path: filePath}),
    ),
  );
  return files
    .flatMap(({resources}) => Object.entries(resources))
    .flatMap(([type, elements]) => elements.map(({$}) => `${type}/${$.name}`))
    .sort();
}

test('every resource that Kotlin or XML refers to is defined', async () => {
  const source = listFiles(MAIN_DIRECTORY).map(readSource).join('');
  const references = [
    ...findNames(source, /"@(\w+\/\w+)"/g),
    ...findNames(source, /(?<![\w.])R\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
  ];

  const definitions = [
    ...(await listValueResources('values')),
    ...listFiles(`${RESOURCE_DIRECTORY}/xml`).map(
      filePath => `xml/${path.parse(filePath).name}`,
    ),
  ];

  expect(references).toContain('xml/method');
  expect(definitions).toEqual(expect.arrayContaining(references));
});

test('every string has a Traditional Chinese translation', async () => {
  const defaultNames = await listValueResources('values');

  expect(await listValueResources('values-b+zh+Hant')).toEqual(
    defaultNames.filter(name => name.startsWith('string/')),
  );
});

test.each([
  ['BIND_INPUT_METHOD', 'InputMethodService'],
  ['BIND_ACCESSIBILITY_SERVICE', 'AccessibilityService'],
])('the manifest service with %s is an %s', async (permission, superclass) => {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    `${MAIN_DIRECTORY}/AndroidManifest.xml`,
  );

  const className = manifest.manifest.application[0].service.find(
    ({$}) => $['android:permission'] === `android.permission.${permission}`,
  ).$['android:name'];

  expect(readKotlinClass(className)).toContain(
    `\nclass ${className.split('.').at(-1)} : ${superclass}()`,
  );
});

test("the input method's settings activity is in the app's package", () => {
  expect(readSource(`${RESOURCE_DIRECTORY}/xml/method.xml`)).toContain(
    `android:settingsActivity="${appConfig.expo.android.package}.MainActivity"`,
  );
});

test('no Kotlin file writes to a log', () => {
  const loggingFiles = listFiles(`${MAIN_DIRECTORY}/java`).filter(filePath =>
    /android\.util\.Log|println|printStackTrace/.test(readSource(filePath)),
  );

  expect(loggingFiles).toEqual([]);
});
