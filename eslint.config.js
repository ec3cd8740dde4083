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

/** The navigator imports the screens, so lower layers may use only its types and helpers. */
const navigationZone = {
  target: LAYER_TIERS.flat().map((layer) => `./src/${layer}`),
  from: './src/navigation',
  except: ['./routes.ts', './tabBarMetrics.ts', './useAppNavigation.ts'],
};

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

/** Node and browsers have these members; Hermes does not. */
const MISSING_IN_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  { property: 'toSorted' },
  { property: 'formatRange' },
].map((member) => ({ ...member, message: 'Hermes lacks this API.' }));

const dynamicAriaHidden = "JSXAttribute[name.name='aria-hidden'] > JSXExpressionContainer";
const collapsable = "JSXAttribute[name.name='collapsable']";

/** Code that works in Jest and in the browser, and fails on a phone. */
const PHONE_RESTRICTIONS = [
  {
    selector: `JSXOpeningElement[name.name='View']:has(${dynamicAriaHidden}):not(:has(${collapsable}))`,
    message: 'Add collapsable={false}: a change of aria-hidden detaches the native children.',
  },
  {
    selector:
      "JSXOpeningElement[name.name=/^(ActivityIndicator|ScrollView)$/] > JSXAttribute[name.name='aria-label']",
    message: 'This component drops aria-label on a phone; use accessibilityLabel.',
  },
  {
    selector:
      'CallExpression[callee.name=/^(memo|forwardRef)$/] CallExpression[callee.name=/^use(EffectEvent|AppStateChange|BackButton)$/]',
    message: 'React 19.2 never updates an effect event in a memo or forwardRef component.',
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'][arguments.length>0]",
    message: "Expo's TextDecoder decodes only UTF-8.",
  },
  {
    selector: "MemberExpression[object.property.name='Data'][property.name='fromURI']",
    message: 'Skia.Data.fromURI never settles for a missing file on Android; use fromBytes.',
  },
  {
    selector: "ImportDeclaration[source.value='react-native'] > [imported.name=/^(Alert|Modal)$/]",
    message: 'Use overlays.openSheet: iOS cannot present a picker while a native modal closes.',
  },
  {
    selector: 'JSXText[value=/[A-Za-z]/]',
    message: 'Text that users see comes from i18next.',
  },
];

/** These Skia types declare `dispose`, which only their CanvasKit implementations have. */
const UNDISPOSABLE_SKIA_TYPE = /^Sk(MaskFilter|ParagraphBuilder|FontMgr)$/;

const noMissingDispose = {
  create: (context) => ({
    "MemberExpression[property.name='dispose']"(node) {
      const { program, getTypeAtLocation } = context.sourceCode.parserServices;
      const type = getTypeAtLocation(node.object).getNonNullableType();
      const typeName = program.getTypeChecker().typeToString(type);
      if (!UNDISPOSABLE_SKIA_TYPE.test(typeName)) return;
      context.report({ node, message: `${typeName} has no dispose method on a phone.` });
    },
  }),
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
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    plugins: { skia: { rules: { 'no-missing-dispose': noMissingDispose } } },
    rules: {
      'skia/no-missing-dispose': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...PHONE_RESTRICTIONS],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            navigationZone,
            { target: './src', from: ['./dev', './test', './tools'] },
          ],
        },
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
