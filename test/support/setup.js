const { configure } = require('@testing-library/react-native');

// Importing and exporting run real Skia, which can take seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The sheet library warns that the test renderer has no native scroll view.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('scrollable node handle')) printWarning(message, ...details);
};
