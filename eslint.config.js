const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const NO_NETWORK = 'The app makes no network calls.';
const NOT_IN_HERMES = 'Hermes does not implement this API.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const TEST_IMPORTS = {
  regex: '^@test/|^(\\.\\./)+test/',
  message: 'Only tests and scripts/ import test/.',
};
const SOURCE_PATTERNS = [
  TEST_IMPORTS,
  { regex: '(^|/)(dev|scripts|e2e)/', message: 'src/ imports no tooling.' },
  {
    regex: '^\\.\\./(\\.\\.|app|features|ui|data)/',
    message: 'Import another layer or feature through its path alias.',
  },
  {
    regex:
      '/(createOpSqliteConnection|createNotifeeNotifier|createSystemClock|clock/NativeUptime|createKeepAwakeWakeLock)$|^@react-native-clipboard/',
    message: 'Only index.js imports the native adapters.',
  },
];

/** Returns a config that bans `regex` imports in `directory`, tests excepted. */
function restrictImports(directory, regex, message) {
  const patterns = [...SOURCE_PATTERNS, { regex, message }];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  {
    ignores: ['android', 'ios', 'build', 'coverage', 'test-results', 'vendor'],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.mts'],
    languageOptions: reactNativeConfig.find(
      config => config.plugins?.['@typescript-eslint'],
    ).languageOptions,
  },
  { files: ['test/**'], languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'react-native/no-color-literals': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NO_NETWORK })),
        { name: 'structuredClone', message: NOT_IN_HERMES },
        { name: 'performance', message: 'It stops while the phone sleeps.' },
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map(property => ({ property, message: NO_NETWORK })),
        ...['toSorted', 'randomUUID', 'PluralRules', 'Segmenter'].map(
          property => ({ property, message: NOT_IN_HERMES }),
        ),
        { object: 'Date', property: 'now', message: 'Use services.clock.' },
      ],
    },
  },
  restrictImports(
    'src/domain',
    '^(@data/|@ui/|react|zustand)',
    'domain/ is pure: no React, data/ or ui/.',
  ),
  restrictImports(
    'src/data',
    '^(@ui/|react$)',
    'data/ imports no React or ui/.',
  ),
  restrictImports(
    'src/ui/shared',
    '^@ui/(app|features)/',
    'ui/shared imports neither ui/app nor a feature.',
  ),
  restrictImports(
    'src/ui/features',
    '^@ui/(app/|features/[^/]+/)',
    'A feature imports another through its index.ts, and never ui/app.',
  ),
  restrictImports(
    'src/ui/app',
    '^@ui/features/[^/]+/',
    'Import a feature through its index.ts.',
  ),
  {
    files: ['dev/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TEST_IMPORTS] }] },
  },
];
