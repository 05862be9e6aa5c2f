const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const TEST_FILES = ['**/__tests__/**', 'mobile/test/**', 'e2e/**']

module.exports = defineConfig([
  {
    ignores: [
      'build',
      'server',
      'screenshots',
      'test-results',
      '**/.expo',
      'mobile/android',
      'mobile/ios',
      'mobile/src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and the import plugin would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index', 'internal', 'unknown']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/src/**', 'mobile/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['**/dev/*', '**/test/*', '@test/*'], message: 'The release must build without dev/ and test/.' },
          ],
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use useDialogs.' },
            {
              name: 'zod',
              message: 'Import from zod/v3: the default entry adds 0.6 MB of locales and tools to the bundle.',
            },
            {
              name: 'date-fns',
              allowTypeImports: true,
              message: 'Import from date-fns/<function>: Metro bundles all that the index exports.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    // A jest.mock factory is hoisted above the imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
])
