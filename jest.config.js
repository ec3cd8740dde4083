const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages publish ES modules only, so Babel must transform them.
const ES_MODULE_PACKAGES = ['@shopify/react-native-skia', 'image-dimensions', 'geolib'];

module.exports = {
  preset: 'jest-expo',
  rootDir: __dirname,
  testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
  testMatch: ['<rootDir>/{src,dev,test,plugins}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
};
