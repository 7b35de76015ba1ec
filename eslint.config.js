// Lint rules, and the one-way order of imports.
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.js', 'backend/tests/**', 'test/**'];
const PHONE = ['index.js', 'App.js', 'src/**', 'core/**'];
const UI = ['./src/screens', './src/navigation', './src/components', './src/hooks'];

const zones = [
  { target: ['./index.js', './App.js', './src', './core', './backend'], from: ['./dev', './test'] },
  { target: './core', from: ['./src', './backend'] },
  { target: './backend', from: './src' },
  { target: './src', from: './backend' },
  { target: './backend/services', from: './backend/routes' },
  { target: './src/services', from: [...UI, './src/stores', './src/device'] },
  { target: './src/stores', from: [...UI, './src/device'] },
  { target: ['./src/components', './src/hooks'], from: './src/screens' },
  { target: UI, from: './src/device' },
];

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({
      object: 'Intl',
      property,
    }),
  ),
].map((rule) => ({ ...rule, message: "The phone's engine lacks it." }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'test-results/', 'playwright-report/']),
  expo,
  {
    rules: {
      'import/extensions': ['error', 'ignorePackages'],
      // These parse every imported package, and Metro and Node already refuse a wrong name.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: [...PHONE, 'backend/**'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: PHONE,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'document', 'window', 'localStorage'],
      'no-restricted-properties': ['error', ...missingInHermes],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use confirm() or showToast().' },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo', 'expo-*', 'node:*'] }],
    },
  },
  {
    files: ['backend/**', 'dev/**', 'scripts/**', 'plugins/**', '*.config.*js', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
