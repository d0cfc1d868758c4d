const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** What each layer may import from src/, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['screens'],
  screens: ['state', 'domain', 'ui'],
  state: ['domain', 'storage', 'device/device.ts'],
  storage: ['domain', 'device/device.ts'],
  ui: [],
  domain: [],
  device: [],
};

const SCREENS = readdirSync(`${__dirname}/src/screens`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed],
    message: `src/${layer} may import only: ${[layer, ...allowed].join(', ')}.`,
  })),
  ...SCREENS.map((screen) => ({
    target: `./src/screens/${screen}`,
    from: './src/screens',
    except: [...new Set([screen, 'shared'])],
    message: 'Move a part that two screens use to src/screens/shared.',
  })),
  {
    target: './src',
    from: ['./dev', './test', './bench', './scripts'],
    message: 'Pass a fake to Root from an entry point instead.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-native', 'android', 'ios', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Put it in dev/ instead.' }],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog from @/ui/dialog.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Use [...array].sort().' },
        {
          object: 'Intl',
          property: 'Segmenter',
          message: 'Hermes lacks it. Use unicode-segmenter.',
        },
        {
          property: 'withExclusiveTransactionAsync',
          message: 'It throws in a browser. Use Database.runTransaction.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,storage}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react*', 'expo*'], message: 'Take what you need from Device.' }] },
      ],
    },
  },
  // Its dependencies are installed separately.
  {
    files: ['test/device/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^detox$'] }] },
  },
  {
    files: ['**/*.js', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
