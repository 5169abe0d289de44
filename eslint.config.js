const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const PRODUCT_CODE = ['./index.ts', './App.tsx', './src', './server', './contract'];
const USER_INTERFACE = ['./src/screens', './src/components', './src/navigation'];
const FOUNDATIONS = ['./src/api', './src/device', './src/imaging', './src/pdf'];

/** Imports point one way: screens → app → api, device, imaging, pdf → lib. */
const FORBIDDEN_IMPORTS = [
  { target: PRODUCT_CODE, from: ['./dev', './test', './bench', './e2e'] },
  { target: './server', from: './src' },
  { target: './src', from: './server' },
  { target: './src/components', from: './src/screens' },
  { target: './src/app', from: USER_INTERFACE },
  { target: FOUNDATIONS, from: ['./src/app', ...USER_INTERFACE] },
  { target: ['./src/lib', './src/data'], from: [...FOUNDATIONS, './src/app', ...USER_INTERFACE] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'dev/.data', 'test-results']),
  expo,
  {
    rules: {
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
    },
  },
]);
