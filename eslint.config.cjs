const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

/** A directory may import its own layer and the layers below it. */
const LAYERS = [
  ['test', 'scripts'],
  ['dev'],
  ['index.js', 'App.js', 'routes.js', 'app'],
  ['screens'],
  ['keyboard', 'modals'],
  ['components', 'hooks', 'store'],
  ['services'],
  ['engine'],
  ['assets'],
];

const importZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the LAYERS list in eslint.config.cjs.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this.';
const BROWSER_MESSAGE = 'Browser globals exist only in dev/.';
const CLOCK_MESSAGE = 'The engine is deterministic; time enters as eventTime.';

const hermesProperties = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'PluralRules'},
].map(restriction => ({...restriction, message: HERMES_MESSAGE}));

const hermesGlobals = [
  {name: 'WebAssembly', message: HERMES_MESSAGE},
  {name: 'Buffer', message: HERMES_MESSAGE},
  ...['window', 'document', 'localStorage'].map(name => ({
    name,
    message: BROWSER_MESSAGE,
  })),
  ...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
    name,
    message: 'The app makes no network call.',
  })),
];

module.exports = [
  {ignores: ['android', '.cache', '**/dist', '**/.expo', 'assets/generated']},
  ...expoConfig,
  prettierConfig,
  {
    languageOptions: {
      ecmaVersion: 'latest',
      parserOptions: {ecmaVersion: 'latest'},
    },
    rules: {
      curly: 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', {zones: importZones}],
    },
  },
  {
    files: ['**/*.js'],
    ignores: ['dev/**', 'scripts/**', 'test/**'],
    rules: {
      'no-console': 'error',
      'no-eval': 'error',
      'no-restricted-globals': ['error', ...hermesGlobals],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': [
        'error',
        {selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE},
      ],
    },
  },
  {
    files: ['engine/**', 'services/**'],
    ignores: ['services/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|node:)',
              message: 'Platform access is injected from services/platform/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['engine/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...hermesGlobals,
        ...['Date', 'performance', 'setTimeout', 'setInterval'].map(name => ({
          name,
          message: CLOCK_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['**/*.cjs', 'dev/**', 'scripts/**', 'test/**'],
    languageOptions: {globals: globals.node},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
];
