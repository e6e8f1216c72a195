import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const TOOL_CONFIGS = ['**/*.{js,cjs,mjs}', '**/*.config.ts', 'vitest.setup.ts'];
const TOOLING = ['./dev', './e2e', './bench'];
const inApp = (...folders) => folders.map((folder) => `./app/src/${folder}`);

// Each `target` may not import what is under `from`.
const IMPORT_DIRECTIONS = [
  { target: './core', from: ['./app', './server', ...TOOLING] },
  { target: './server', from: ['./app', ...TOOLING] },
  { target: './app', from: ['./server', ...TOOLING] },
  {
    target: inApp('services'),
    from: inApp('store', 'screens', 'components', 'navigation', 'hooks'),
  },
  { target: inApp('store'), from: inApp('screens', 'components', 'navigation', 'hooks') },
  { target: inApp('components', 'hooks', 'theme'), from: inApp('screens') },
  { target: inApp('hooks', 'theme'), from: inApp('components') },
  { target: inApp('components/ui'), from: inApp('store', 'services') },
  { target: inApp('components/ui'), from: inApp('components'), except: ['./ui'] },
  ...readdirSync(new URL('app/src/screens', import.meta.url)).map((screen) => ({
    target: inApp(`screens/${screen}`),
    from: inApp('screens'),
    except: [`./${screen}`],
  })),
  {
    target: inApp('screens', 'components', 'hooks'),
    from: inApp('services/api', 'services/cache'),
  },
];

const NOT_IN_HERMES = [
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'crypto' },
  ...['formatRange', 'fromAsync', 'groupBy', 'throwIfAborted', 'toSorted'].map((property) => ({
    property,
  })),
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/']),
  js.configs.recommended,
  tseslint.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'app/tsconfig.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_DIRECTIONS },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['{app,core,server}/src/**'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['{app,core}/src/**', 'dev/app/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      // Metro bundles all that an index file re-exports.
      'no-restricted-imports': [
        'error',
        'date-fns',
        '@expo/vector-icons',
        '@expo-google-fonts/inter',
      ],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((use) => ({ ...use, message: "A phone's Hermes lacks it." })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'Text on a screen goes through i18next.',
        },
      ],
    },
  },
  {
    files: [...TESTS, ...TOOL_CONFIGS],
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
    rules: {
      'import-x/no-restricted-paths': 'off',
      'no-restricted-properties': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
