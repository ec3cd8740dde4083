const rootConfig = require('../../jest.config');

// The generator runs in Jest, which provides React Native's modules and Skia to Node.
module.exports = {
  ...rootConfig,
  testMatch: ['<rootDir>/tools/sample-cards/generateSamples.ts'],
};
