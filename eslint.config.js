const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '.data',
    'dev/public',
    'test-results',
    'playwright-report',
    'mobile/src/api/schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
    },
  },
  {
    files: ['mobile/**'],
    ignores: ['mobile/*.config.js'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message:
                'Import from lucide-react-native/icons/<name>; the index bundles every icon.',
            },
            {
              name: 'date-fns',
              message: 'Import from date-fns/<function>; the index bundles every function.',
            },
          ],
          patterns: [
            {
              group: ['@fourscore/dev', '**/dev/**', '**/e2e/**'],
              message: 'The app must not depend on dev tooling.',
            },
          ],
        },
      ],
    },
  },
  // Playwright fixtures take a callback named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
