const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Babel must transform these packages' ES modules and worklets.
const TRANSFORMED_PACKAGES = ['@gorhom', '@shopify/react-native-skia', 'image-dimensions'];

module.exports = {
  preset: 'jest-expo',
  rootDir: __dirname,
  testEnvironment: '<rootDir>/test/support/skiaEnvironment.js',
  resolver: '<rootDir>/test/support/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
  ),
  testMatch: ['<rootDir>/{src,dev,test,plugins}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
};
