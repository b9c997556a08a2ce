import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {compileModsAsync, XML} from 'expo/config-plugins';
import appConfig from '../../../app.json' with {type: 'json'};
import withInputMethod from '../../../modules/ime/app.plugin.cjs';
import {MAIN_DIRECTORY} from './sourceFiles.js';

const INTERNET = {'android:name': 'android.permission.INTERNET'};

const TEMPLATE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <uses-permission android:name="android.permission.INTERNET" />
  <application android:name=".MainApplication">
    <activity android:name=".MainActivity" android:configChanges="keyboard|keyboardHidden" />
  </application>
</manifest>`;

let projectRoot;
let config;

function getManifestPath(sourceSet) {
  return path.join(
    projectRoot,
    'android/app/src',
    sourceSet,
    'AndroidManifest.xml',
  );
}

async function readManifest(sourceSet) {
  return (await XML.readXMLAsync({path: getManifestPath(sourceSet)})).manifest;
}

function applyPlugin() {
  return compileModsAsync(withInputMethod({_internal: {projectRoot}}), {
    projectRoot,
    platforms: ['android'],
  });
}

async function readConfigChanges() {
  const {application} = await readManifest('main');
  return application[0].activity[0].$['android:configChanges'];
}

beforeAll(async () => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'bopomelo-plugin-'));
  mkdirSync(path.dirname(getManifestPath('main')), {recursive: true});
  writeFileSync(getManifestPath('main'), TEMPLATE_MANIFEST);
  config = await applyPlugin();
});

afterAll(() => rmSync(projectRoot, {recursive: true}));

test('app.json applies the plugin', () => {
  expect(appConfig.expo.plugins).toContain('./modules/ime/app.plugin.cjs');
});

test('turns off cloud backup', () => {
  expect(config.android.allowBackup).toBe(false);
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes every storage domain from %s',
  async transport => {
    const {application} = await readManifest('main');
    const resourceName =
      application[0].$['android:dataExtractionRules'].slice(1);

    const rules = await XML.readXMLAsync({
      path: `${MAIN_DIRECTORY}/res/${resourceName}.xml`,
    });

    const [{exclude}] = rules['data-extraction-rules'][transport];
    expect(exclude.map(({$}) => $.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('removes INTERNET from the release build', async () => {
  const manifest = await readManifest('release');

  expect(manifest['uses-permission']).toEqual([
    {$: {...INTERNET, 'tools:node': 'remove'}},
  ]);
});

test('keeps INTERNET for the debug build', async () => {
  const manifest = await readManifest('main');

  expect(manifest['uses-permission']).toEqual([{$: INTERNET}]);
});

test('adds navigation to the configuration changes that MainActivity handles', async () => {
  expect(await readConfigChanges()).toBe('keyboard|keyboardHidden|navigation');
});

test('a second prebuild leaves the configuration changes as they are', async () => {
  const expectedChanges = await readConfigChanges();

  await applyPlugin();

  expect(await readConfigChanges()).toBe(expectedChanges);
});
