const { configure } = require('@testing-library/react-native');

// Importing and exporting run real Skia, which can take seconds on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native scroll view, and these library components update from timers.
const LIBRARY_MESSAGE = /scrollable node handle|wrapped in act[^]*(BottomTabView|VirtualizedList)/;

for (const level of ['warn', 'error']) {
  const printMessage = console[level];
  console[level] = (...parts) => {
    if (!LIBRARY_MESSAGE.test(parts.map(String).join(' '))) printMessage(...parts);
  };
}
