const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'bench/**', 'e2e/**', 'tools/sample-cards/**'];

/** A layer imports only from its own tier and from later tiers. */
const LAYER_TIERS = [
  ['screens'],
  ['components', 'hooks'],
  ['contexts'],
  ['rendering', 'storage', 'services', 'i18n', 'theme'],
  ['domain'],
];

const layerZones = LAYER_TIERS.slice(1).map((tier, index) => ({
  target: tier.map((layer) => `./src/${layer}`),
  from: LAYER_TIERS.slice(0, index + 1).flatMap((layers) => layers.map((name) => `./src/${name}`)),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const DEVICE_PACKAGES = [
  'expo-asset',
  'expo-camera',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-image-*',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-media-library',
  'expo-share-intent',
  'expo-sharing',
  'expo-sqlite',
  '@react-native-community/*',
  '@react-native-ml-kit/*',
  '@rnmapbox/*',
];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const devicePackages = {
  group: DEVICE_PACKAGES,
  message: 'Only src/services/device imports device packages.',
};
const deviceAdapters = {
  group: ['**/services/device', '**/services/device/*', './device', './device/*'],
  message: 'Only index.ts imports src/services/device.',
};
const userInterfacePackages = {
  group: ['react', 'react-*', '@shopify/*', 'expo*'],
  message: 'src/domain is pure TypeScript.',
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', 'android', 'artifacts', 'coverage', 'dist', 'ios']),
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './tools'] }] },
      ],
    },
  },
  {
    files: ['src/**', 'dev/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: restrictImports(deviceAdapters),
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/services/device/**'],
    rules: restrictImports(devicePackages, deviceAdapters),
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports(devicePackages, userInterfacePackages),
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  // The gazetteer build has its own package.json, which the root install does not read.
  { files: ['tools/gazetteer/**'], rules: { 'import/no-unresolved': 'off' } },
]);
