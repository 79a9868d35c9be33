const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'src/testing/**'];

const DEV_AND_TEST_IMPORTS = {
  regex: '(^|/)(dev|e2e|scripts|testing)(/|$)',
  message: 'Product code must work without dev/, e2e/, scripts/ and src/testing/.',
};

/** Forbids `files` to import from the directories of src/ in `layers`. */
function restrictImports(files, layers, options = {}) {
  const layerImports = {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    message: 'Imports go one way: screens, components and hooks, lib and services, utils.',
    ...options,
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS, layerImports] }],
    },
  };
}

const REACT_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'contexts'];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    '.cache/',
    '.data/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/lib/api/schema.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks the same, without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['App.tsx', 'index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_IMPORTS] }] },
  },
  restrictImports(['src/{components,hooks,contexts}/**'], ['screens']),
  restrictImports(['src/{lib,services,config,constants}/**'], REACT_LAYERS),
  restrictImports(['src/utils/**'], [...REACT_LAYERS, 'lib', 'services'], {
    allowTypeImports: true,
  }),
  {
    files: ['App.tsx', 'src/**'],
    ignores: [...TEST_FILES, 'src/utils/theme/colors.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a token from src/utils/theme/colors.ts.',
        },
      ],
    },
  },
]);
