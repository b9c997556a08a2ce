export const FORMAT_VERSION = 1;

export const SETTINGS_FILE_NAME = 'settings.json';
export const CLIPS_FILE_NAME = 'clips.json';

export const WORDS_FILE = {
  name: 'userwords.tsv',
  columns: ['hanzi', 'zhuyin', 'freq', 'source', 'createdAt'],
};

export const BIGRAMS_FILE = {
  name: 'bigrams.tsv',
  columns: ['prev', 'next', 'count'],
};

/** Settings that describe one phone. A backup omits them, and a restore keeps them. */
const DEVICE_SETTING_KEYS = ['autoTapSend', 'deviceId', 'isSetupComplete'];

function filterSettings(values, isDeviceSetting) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key]) => DEVICE_SETTING_KEYS.includes(key) === isDeviceSetting,
    ),
  );
}

export function pickDeviceSettings(values) {
  return filterSettings(values, true);
}

export function omitDeviceSettings(values) {
  return filterSettings(values, false);
}
