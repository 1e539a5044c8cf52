const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/__tests__/**', 'e2e/**'];
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'domain'];
const PRESENTATION = ['constants', 'locales', 'utils'];
const ADAPTERS = ['device', 'modules'];
const TOOLING = ['dev', 'scripts', 'e2e'];

const forbid = (target, folders) => ({
  target: `./${target}`,
  from: folders.filter((folder) => folder !== target).map((folder) => `./${folder}`),
});

const zones = [
  ...LAYERS.map((layer, depth) =>
    forbid(layer, [...LAYERS.slice(0, depth), ...ADAPTERS, ...TOOLING]),
  ),
  ...['store', 'services', 'domain', ...ADAPTERS].map((folder) => forbid(folder, PRESENTATION)),
  ...[...PRESENTATION, ...ADAPTERS].map((folder) =>
    forbid(folder, ['app', 'components', 'hooks', 'store', ...ADAPTERS, ...TOOLING]),
  ),
  forbid('index.ts', TOOLING),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'test-results/']),
  expo,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo(-|/|$)|zustand|node:)' }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'The domain is given the time.' },
      ],
    },
  },
]);
