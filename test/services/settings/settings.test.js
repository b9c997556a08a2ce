import {createFakeStorage} from '../../../dev/fakes/createFakeStorage.js';
import {createNotices} from '../../../services/notices.js';
import {DEFAULT_SETTINGS} from '../../../services/settings/schema.js';
import {openSettings} from '../../../services/settings/settings.js';

const rejectOperation = () =>
  Promise.reject(new Error('database or disk is full'));

async function openTestSettings(storage = createFakeStorage()) {
  const notices = createNotices();
  return {settings: await openSettings({storage, notices}), notices};
}

test('gives the defaults when nothing is stored', async () => {
  const {settings} = await openTestSettings();

  expect(settings.store.getState()).toMatchObject({
    multiTapMs: 500,
    script: 'trad',
    autoTapSend: false,
    deviceId: null,
  });
});

test.each([
  ['malformed JSON', '{5'],
  ['the wrong type', '"700"'],
  ['below the minimum', '250'],
  ['above the maximum', '1550'],
  ['off the step', '510'],
])(
  'gives the default for a stored value that is %s',
  async (_description, json) => {
    const {settings} = await openTestSettings(
      createFakeStorage({multiTapMs: json, script: '"simp"'}),
    );

    expect(settings.store.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      script: 'simp',
    });
  },
);

test('gives the defaults and a notice when storage cannot be read', async () => {
  const {settings, notices} = await openTestSettings({
    multiGet: rejectOperation,
  });

  expect(settings.store.getState()).toEqual(DEFAULT_SETTINGS);
  expect(notices.store.getState().codes).toEqual(['settingsUnreadable']);
});

test('applies an update before its write completes', async () => {
  const {settings} = await openTestSettings();

  settings.update({multiTapMs: 700});

  expect(settings.store.getState().multiTapMs).toBe(700);
});

test('keeps an update across a restart', async () => {
  const storage = createFakeStorage();
  const firstRun = await openTestSettings(storage);
  await firstRun.settings.update({multiTapMs: 700});

  const secondRun = await openTestSettings(storage);

  expect(secondRun.settings.store.getState().multiTapMs).toBe(700);
});

test('rejects an update that the schema forbids', async () => {
  const {settings} = await openTestSettings();

  await expect(settings.update({multiTapMs: 100})).rejects.toThrow(
    'Expected >=300',
  );
});

test('shows a notice when an update cannot be written', async () => {
  const {settings, notices} = await openTestSettings({
    ...createFakeStorage(),
    multiSet: rejectOperation,
  });

  await settings.update({script: 'simp'});

  expect(notices.store.getState().codes).toEqual(['saveFailed']);
});

test('keeps the old settings when a replacement cannot be written', async () => {
  const {settings} = await openTestSettings({
    ...createFakeStorage(),
    multiSet: rejectOperation,
  });

  await expect(settings.replaceAll({script: 'simp'})).rejects.toThrow(
    'disk is full',
  );

  expect(settings.store.getState().script).toBe('trad');
});
