const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/context',
  'src/store',
  'src/services',
  'src/domain',
  'src/types',
];
const SHIPPED = ['app', 'src', 'functions/src', 'index.ts'];
const SHIPPED_FILES = ['app/**', 'src/**', 'functions/src/**', 'index.ts'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: ['src/domain', 'src/types'], from: ['src/config', 'src/i18n', 'src/styles'] },
  { target: 'functions', from: 'src', except: ['./domain', './types'] },
  { target: ['app', 'src', 'index.ts'], from: 'functions' },
  { target: SHIPPED, from: ['dev', 'test'] },
];

// React Native throws on a string outside <Text>, whereas the web build renders it.
const NON_TEXT_PARENT = ':matches(JSXFragment, JSXElement[openingElement.name.name!=/^(Text|Hint)$/])';
const STRING_CHILD = ':matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])';
const noRawText = { selector: `${NON_TEXT_PARENT} > ${STRING_CHILD}`, message: 'Wrap strings in <Text>.' };

module.exports = defineConfig([
  { ignores: ['**/dist', '**/lib', '**/.expo', '.cache', '.dev-data', 'test-results'] },
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // TypeScript checks these, many times faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: SHIPPED_FILES, rules: { 'no-console': 'error', 'no-restricted-syntax': ['error', noRawText] } },
]);
