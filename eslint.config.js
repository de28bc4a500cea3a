const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const baseLayers = ['./src/pinyin', './src/api', './src/device', './src/theme'];
const appCode = ['./index.tsx', './app', './src', './modules'];

/** The dependency direction that docs/architecture.md describes. */
const importZones = [
  { target: './src', from: './app' },
  { target: ['./src/features', './src/components', ...baseLayers], from: './src/screens' },
  { target: ['./src/features', ...baseLayers], from: './src/components' },
  { target: baseLayers, from: './src/features' },
  { target: appCode, from: ['./server', './content/src', './bench'] },
  { target: ['./server', './content'], from: ['./app', './src/screens', './src/components'] },
  { target: [...appCode, './server', './content', './bench'], from: ['./dev', './test'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'content/.cache', 'content/packs', 'dev/packs'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The pack builder generates this module.
      'import/no-unresolved': ['error', { ignore: ['/freePackAssets$'] }],
      // The type checker covers these two, without their false positives.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass stand-ins in from dev/ instead.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['expo', 'expo-*'], message: 'Only src/device uses Expo modules.' }],
        },
      ],
    },
  },
  {
    files: ['**/*.test.ts', '**/*.test.tsx'],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
