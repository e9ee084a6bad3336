const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const playwrightPlugin = require('eslint-plugin-playwright');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'playwright.config.ts'];

/** Each layer can import only from the layers after it. */
const LAYERS = ['app', 'components', 'context', 'stores', 'storage', 'services', 'lib'];

const TOOLING_IMPORTS = {
  regex: '^(@|\\.)/(dev|test|e2e|benchmarks)/',
  message: 'The app must build without its tooling.',
};
const PARENT_IMPORTS = {
  regex: '^\\.\\./',
  message: 'Import from another directory with the @/ path.',
};
const ADAPTER_IMPORTS = {
  regex: '^@/services/(\\w+/)?(device|native|store)[A-Z]',
  message: 'Only index.ts reaches the real adapters.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^@?(react|expo|zustand)',
  message: 'lib/ is plain TypeScript.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import by subpath to keep the bundle small.',
};

const HERMES_UNSAFE_IMPORTS = {
  name: 'd3-array',
  importNames: ['median', 'quantile'],
  message:
    'These pass an iterator to Float64Array.from, for which Hermes 0.12 returns an empty array.',
};

const layerConfigs = LAYERS.map((layer, layerIndex) => {
  const patterns = [TOOLING_IMPORTS, PARENT_IMPORTS, ADAPTER_IMPORTS, BARREL_IMPORTS];
  if (layerIndex > 0) {
    patterns.push({
      regex: `^@/(${LAYERS.slice(0, layerIndex).join('|')})/`,
      message: `Imports follow the order ${LAYERS.join(', ')}.`,
    });
  }
  if (layer === 'lib') patterns.push(FRAMEWORK_IMPORTS);
  return {
    files: [`${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: [HERMES_UNSAFE_IMPORTS] }] },
  };
});

const strictTypeRules = Object.assign(
  {},
  ...typescriptEslint.configs.strictTypeChecked.map((config) => config.rules),
);

module.exports = defineConfig([
  { ignores: ['**/build/', 'android/', 'ios/', '**/.expo/', 'expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package to repeat what tsc checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...strictTypeRules,
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowNullish: false },
      ],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/require-await': 'off',
    },
  },
  ...layerConfigs,
  {
    ...jestPlugin.configs['flat/recommended'],
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'],
  },
  { ...playwrightPlugin.configs['flat/recommended'], files: ['e2e/**/*.ts'] },
]);
