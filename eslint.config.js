const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'client/src/shared/api/generated.ts']),
  expoConfig,
  {
    // tsc reports the same faults, and these rules parse every imported package to find them.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'client/src/constants/tokens.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes lacks parts of Intl.' }],
      'no-restricted-properties': [
        'error',
        ...[
          'toLocaleString',
          'toLocaleDateString',
          'toLocaleTimeString',
          'toSorted',
          'groupBy',
        ].map((property) => ({ property, message: 'Hermes lacks it or differs from Node.' })),
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import date-fns/NAME; Metro bundles the whole index.' },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/NAME; the index adds 2.6 MB.',
            },
          ],
          patterns: [{ group: ['**/dev/**'], message: 'Production code must not import dev/.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: "Use getServerNow(); the phone's clock can be wrong.",
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour from constants/tokens.',
        },
      ],
    },
  },
]);
