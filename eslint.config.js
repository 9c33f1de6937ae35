const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**'];

const PROPERTIES_ABSENT_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  { ignores: ['dist/', 'ios/', 'android/', '.expo/', '**/*.generated.ts'] },
  expoConfig,
  {
    // tsc and dependency-cruiser resolve imports; these rules would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Adapters implement asynchronous interfaces on synchronous libraries.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/adapters/node/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'crypto', 'document', 'window'],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_ABSENT_IN_HERMES,
        { object: 'Math', property: 'random', message: 'Use CryptoProvider.getRandomBytes.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'expo-crypto',
              importNames: ['getRandomBytes', 'getRandomBytesAsync'],
              message: 'They fall back to Math.random in development. Use getRandomValues.',
            },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The barrel bundles every icon. Import each icon by its own path.',
            },
          ],
        },
      ],
    },
  },
]);
