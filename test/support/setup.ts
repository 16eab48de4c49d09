import { setUpTests } from 'react-native-reanimated';

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
