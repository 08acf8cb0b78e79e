import { builtinModules } from 'node:module';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/testing/**', '**/__mocks__/**', 'tests/**'];

const NODE = { regex: `^(node:|(${builtinModules.join('|')})$)`, message: 'This runs on phones.' };
const UI = { regex: '^(react|@react|expo|@expo)', message: 'Only the app knows React and Expo.' };
const SERVER = { group: ['@field-service/server'], message: 'The server is reached over HTTP.' };
const SYNC = { group: ['@field-service/sync'], message: 'app → sync → domain ← server.' };
const SYNC_ON_NODE = { group: ['@field-service/sync/node'], message: 'This runs on phones.' };
const TEST_HELPERS = { group: ['**/testing'], message: 'Test helpers do not ship.' };
const DEVICE = {
  regex: '^(expo-(?!status-bar|font|splash-screen|constants)|@react-native-async-storage)',
  message: 'Reach the device through platform/.',
};
const DATA = {
  regex: '^(axios|@tanstack/react-query|(@|\\.\\.)(/\\.\\.)*/api(/|$))',
  allowTypeImports: true,
  message: 'Screens and components reach data through hooks.',
};
const HOOKED_WORDS = { group: ['react-i18next'], message: 'Below a screen, use `wordsOf`.' };

/** For one file the last matching entry wins, so a narrower entry repeats the wider one's bans. */
const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [...patterns, TEST_HELPERS] }] },
});

/** The folders of `packages/sync`, lowest first. Each may import only from those before it. */
const SYNC_LAYERS = [
  'pacing',
  'db',
  'transport',
  'engine',
  'notices',
  'overlay',
  'files',
  'queue',
  'download',
  'pings',
  'queries',
  'worker',
  'account',
].map((folder) => `packages/sync/src/${folder}`);
const UPWARD_IMPORTS = SYNC_LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: SYNC_LAYERS.slice(index + 1),
  message: 'The folders of sync depend one way: see docs/architecture.md.',
}));

const AMBIENT = 'Time and randomness are handed in, so that a simulation can repeat a run.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'app/android', 'app/ios', 'test-results']),

  js.configs.recommended,
  { files: ['app/**'], extends: [expo] },
  tseslint.configs.recommended,
  {
    plugins: importPlugin.flatConfigs.recommended.plugins,
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      ...importPlugin.flatConfigs.typescript.settings,
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'app/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Import circles are left to oxlint, which finds them in a second where this takes a minute.
      'import/no-cycle': 'off',
      // The compiler checks these, and the plugin would parse every dependency to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // Metro, Babel and Jest load their configuration, mocks and assets with `require`.
    files: ['app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  // These hand functions to a page.
  {
    files: ['bench/screens.js', 'bench/screens/*.js', 'scripts/screenshots.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['app/**/*.js'], languageOptions: { globals: globals.jest } },

  {
    files: ['packages/*/src/**/*.ts', 'server/src/**/*.ts', 'app/App.tsx', 'app/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import/no-relative-packages': 'error',
    },
  },

  {
    files: ['packages/sync/src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: UPWARD_IMPORTS },
      ],
    },
  },
  forbid(['packages/domain/src/**'], [NODE, UI, SERVER, SYNC]),
  forbid(['packages/sync/src/**'], [NODE, UI, SERVER]),
  forbid(['packages/sync/src/node/**'], [UI, SERVER]),
  forbid(['server/src/**'], [UI, SYNC]),
  forbid(['app/App.tsx', 'app/src/**'], [NODE, SERVER, SYNC_ON_NODE]),
  forbid(['app/src/hooks/**'], [NODE, SERVER, SYNC_ON_NODE, HOOKED_WORDS]),
  forbid(['app/src/screens/**'], [NODE, SERVER, SYNC_ON_NODE, DEVICE, DATA]),
  forbid(['app/src/components/**'], [NODE, SERVER, SYNC_ON_NODE, DEVICE, DATA, HOOKED_WORDS]),
  {
    files: ['packages/*/src/**'],
    ignores: [...TESTS, 'packages/sync/src/node/**'],
    rules: {
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'process', 'Buffer'],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: AMBIENT },
        { object: 'Math', property: 'random', message: AMBIENT },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: AMBIENT },
      ],
    },
  },
);
