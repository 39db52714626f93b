const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const importSortPlugin = require('eslint-plugin-simple-import-sort');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**', 'e2e/**', 'jest.setup.js'];

const IMPORT_RESTRICTIONS = {
  devCode: { regex: '(^|/)dev/', message: 'Only tests and benchmarks import dev/.' },
  adapters: { regex: '/adapters/', message: 'Only the entry points import adapters.' },
  astronomyEngine: {
    regex: '^astronomy-engine',
    message: 'Only src/astronomy imports astronomy-engine.',
  },
  expoThreeRoot: {
    regex: '^expo-three$',
    message: 'The package root installs DOM polyfills. Import expo-three/build/Renderer.',
  },
  framework: {
    regex: '^(react|expo(?!-three)|@expo|@react|zustand|nativewind|i18next)',
    message: 'Domain modules import no React, Expo or store.',
  },
  applicationLayers: {
    regex:
      '^(@|(\\.\\./)*\\.\\.)/(actions|components|hooks|locales|screens|services|stores|theme)/',
    message: 'Domain modules import no application layer.',
  },
  rendering: {
    regex: '^(@|(\\.\\./)*\\.\\.)/rendering/',
    message: 'src/rendering depends on the other domain modules, never the reverse.',
  },
};

/** Applies every import restriction to `files`, except those in `allowedImports`. */
const restrictImports = (files, allowedImports) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: Object.entries(IMPORT_RESTRICTIONS)
          .filter(([name]) => !allowedImports.includes(name))
          .map(([, pattern]) => pattern),
      },
    ],
  },
});

const APPLICATION_IMPORTS = ['framework', 'applicationLayers', 'rendering'];

const BUILT_INS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto' },
  ...[
    'PluralRules',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'Locale',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
].map((builtIn) => ({ ...builtIn, message: 'Hermes does not implement this built-in.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'test-results', '**/.expo', '**/expo-env.d.ts'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-nested-ternary': 'error',
      // These rules parse every imported package; the type checker already covers them.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['Main.tsx', 'app/**', 'src/**', 'dev/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_FROM_HERMES],
    },
  },
  restrictImports(['Main.tsx'], [...APPLICATION_IMPORTS, 'adapters']),
  restrictImports(['app/**', 'src/**'], APPLICATION_IMPORTS),
  restrictImports(['src/{camera,catalog,helpers,orientation,types}/**'], []),
  restrictImports(['src/astronomy/**'], ['astronomyEngine']),
  restrictImports(['src/rendering/**'], ['rendering']),
  {
    ...jestPlugin.configs['flat/recommended'],
    files: ['**/*.test.{ts,tsx}', 'dev/testing/**/*.{ts,tsx}', 'jest.setup.js'],
  },
]);
