const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Imports point down this list. */
const LAYERS = ['app', 'components', 'hooks', 'lib/sync', 'lib/mutations', 'lib/domain'];
const PHONE_FILES = ['*.tsx', '{app,components,constants,hooks,lib}/**'];

const TOOLING_IMPORTS = {
  regex: '^(@/|(\\.\\.?/)+)(dev|test|bench|scripts)/',
  message: 'App and server code must not import development code.',
};
const SERVER_IMPORTS = {
  regex: '^(@/functions/|firebase-admin|firebase-functions)',
  message: 'App code must not import server code.',
};
const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only lib/firebase/ imports the Firebase SDK.',
};
const ICON_BARREL_IMPORTS = {
  regex: '^@expo/vector-icons$',
  message: 'Import @expo/vector-icons/Ionicons: the barrel bundles every icon font.',
};
const PARENT_IMPORTS = { regex: '^\\.\\./', message: 'Import through the @/ alias.' };
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo/|@react-native|zustand|@/lib/(firebase|services)/)',
  message: 'Domain rules and reducers must not depend on React, Expo or I/O.',
};
const PHONE_IMPORTS = [TOOLING_IMPORTS, SERVER_IMPORTS, ICON_BARREL_IMPORTS, PARENT_IMPORTS];

const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes lacks this API on at least one platform.' }));

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function restrictLayerImports(layer, layerIndex) {
  const upperLayerImports = LAYERS.slice(0, layerIndex).map((upperLayer) => ({
    regex: `^@/${upperLayer}(/|$)`,
    message: `${layer}/ must not import from ${upperLayer}/.`,
  }));
  const isPureLayer = layerIndex >= LAYERS.indexOf('lib/mutations');
  return restrictImports(
    [`${layer}/**`],
    [
      ...PHONE_IMPORTS,
      FIREBASE_IMPORTS,
      ...upperLayerImports,
      ...(isPureLayer ? [PLATFORM_IMPORTS] : []),
    ],
  );
}

module.exports = defineConfig([
  globalIgnores(['**/build/', '**/dist/', '**/.expo/', '**/generated/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    // tsc reports these faults, and the rules parse every dependency to find them.
    files: ['**/*.{ts,tsx}'],
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // A jest.mock factory can load a module only with require.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: PHONE_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_HERMES_APIS],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Entry points choose the services.' },
      ],
    },
  },
  restrictImports(PHONE_FILES, [...PHONE_IMPORTS, FIREBASE_IMPORTS]),
  ...LAYERS.map(restrictLayerImports),
  restrictImports(['lib/firebase/**'], PHONE_IMPORTS),
  restrictImports(['functions/**'], [TOOLING_IMPORTS, FIREBASE_IMPORTS]),
]);
