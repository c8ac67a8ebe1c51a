const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/tests/**', 'e2e/**'];
const DEV_IMPORTS = {
  group: ['**/dev/**', '@downroute/dev'],
  message: 'Only dev/ and tests import from dev/.',
};
const APP_IMPORTS = {
  group: ['@downroute/mobile', '@downroute/web', '**/apps/**'],
  message: 'Packages must not import from apps.',
};
const PLATFORM_IMPORTS = {
  group: ['react-native*', 'react-dom', 'expo*', 'node:*'],
  message: 'Packages receive platform APIs as parameters.',
};
const CLIENT_IMPORTS = {
  group: ['react', '@downroute/client'],
  message: 'The aviation package imports neither React nor the client.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: [...TEST_FILES, '**/dev/**'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.*',
    'server',
    'apps/mobile/{ios,android}',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // TypeScript reports these faults, and the import plugin parses every dependency to repeat them.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  // Playwright fixtures call a parameter named `use`, which is not the React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['apps/**'], [DEV_IMPORTS]),
  restrictImports(['packages/**'], [DEV_IMPORTS, APP_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(['packages/aviation/**'], [DEV_IMPORTS, APP_IMPORTS, PLATFORM_IMPORTS, CLIENT_IMPORTS]),
  {
    files: ['packages/aviation/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The aviation package reads no clock: pass the time as a parameter.',
        },
      ],
    },
  },
]);
