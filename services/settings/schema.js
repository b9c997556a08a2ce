import * as v from 'valibot';

export const MULTI_TAP_RANGE = {minimum: 300, maximum: 1500, step: 50};
export const SENSITIVITY_RANGE = {minimum: 1, maximum: 10, step: 1};
export const DEBOUNCE_RANGE = {minimum: 0, maximum: 100, step: 10};

export const COLOUR_KEYS = [
  'barBg',
  'barText',
  'boxBg',
  'boxText',
  'keyBg',
  'keyLabel',
];

function createRangeSchema({minimum, maximum, step}) {
  return v.pipe(
    v.number(),
    v.minValue(minimum),
    v.maxValue(maximum),
    v.multipleOf(step),
  );
}

const layoutIdSchema = v.picklist(['dachen26', 'dachen']);

const colourSchemeSchema = v.object({
  id: v.string(),
  ...v.entriesFromList(
    COLOUR_KEYS,
    v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  ),
});

/** Profile id -> action -> binding or key code. */
const keyBindingsSchema = v.record(
  v.string(),
  v.record(v.string(), v.union([v.string(), v.number()])),
);

/** Lesson id -> best result. */
const lessonResultsSchema = v.record(
  v.string(),
  v.object({charactersPerMinute: v.number(), accuracy: v.number()}),
);

/** Each setting as [schema, default value]. */
const SETTING_DEFINITIONS = {
  multiTapMs: [createRangeSchema(MULTI_TAP_RANGE), 500],
  abbrevOn: [v.boolean(), true],
  toneOptional: [v.boolean(), true],
  predictOn: [v.boolean(), true],
  predictionKeysOn: [v.boolean(), false],
  singleTapOn: [v.boolean(), false],
  spaceAsFirstTone: [v.boolean(), false],
  script: [v.picklist(['trad', 'simp']), 'trad'],
  symDelShortcut: [v.boolean(), true],
  gestureOn: [v.boolean(), true],
  gestureSensitivity: [createRangeSchema(SENSITIVITY_RANGE), 5],
  gestureArea: [v.picklist(['bar', 'keys', 'both']), 'both'],
  shiftEnterSend: [v.boolean(), true],
  autoTapSend: [v.boolean(), false],
  softKeyboardForce: [v.boolean(), false],
  softLayoutId: [layoutIdSchema, 'dachen26'],
  hardwareLayoutId: [layoutIdSchema, 'dachen26'],
  hapticsOn: [v.boolean(), true],
  keyPreviewOn: [v.boolean(), true],
  deviceId: [v.nullable(v.string()), null],
  debounceMs: [createRangeSchema(DEBOUNCE_RANGE), 0],
  keyBindings: [keyBindingsSchema, {}],
  clipboardHistoryOn: [v.boolean(), true],
  recentSymbols: [v.array(v.string()), []],
  bluetoothZhuyinOn: [v.boolean(), false],
  theme: [v.picklist(['light', 'dark', 'system']), 'system'],
  colourScheme: [v.nullable(colourSchemeSchema), null],
  language: [v.picklist(['system', 'zh-TW', 'en']), 'system'],
  isSetupComplete: [v.boolean(), false],
  lessonResults: [lessonResultsSchema, {}],
};

export const SETTING_KEYS = Object.keys(SETTING_DEFINITIONS);

function mapSettings(getValue) {
  return Object.fromEntries(SETTING_KEYS.map(key => [key, getValue(key)]));
}

export const SETTING_SCHEMAS = mapSettings(key => SETTING_DEFINITIONS[key][0]);
export const DEFAULT_SETTINGS = mapSettings(key => SETTING_DEFINITIONS[key][1]);

/** Returns every setting. A missing or invalid value gives its default. */
export function parseSettings(values) {
  return mapSettings(key =>
    v.parse(
      v.fallback(SETTING_SCHEMAS[key], DEFAULT_SETTINGS[key]),
      values[key],
    ),
  );
}
