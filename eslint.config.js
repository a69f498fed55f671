import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_FILES = ['index.js', 'App.js', 'src/**'];
const PRODUCTION_PATHS = [
  './index.js',
  './App.js',
  './src',
  './domain',
  './data',
  './server',
  './config',
];
const UI_PATHS = ['./src/navigation', './src/screens', './src/components', './src/hooks'];

// Each zone forbids the files in `target` to import from `from`.
const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ['./dev', './test', './bench'] },
  { target: './dev', from: ['./test', './bench'] },
  { target: './domain', from: ['./src', './data', './server'] },
  { target: './data', from: ['./src', './server'] },
  { target: './server', from: './src' },
  { target: './src', from: ['./data', './server'] },
  { target: ['./src/components', './src/hooks'], from: ['./src/screens', './src/navigation'] },
  { target: ['./src/features', './src/api', './src/device', './src/utils'], from: UI_PATHS },
  {
    target: [...UI_PATHS, './src/features', './src/app'],
    from: ['./src/api', './src/device'],
    message: 'Use the services that the entry point hands in.',
  },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'generated', 'test-results']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // generated/ does not exist until the first build.
      'import/no-unresolved': ['error', { ignore: ['/generated/'] }],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand stand-ins in from dev/.' },
      ],
    },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  // Playwright requires a fixture's first parameter to be an object pattern.
  { files: ['test/browser/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
