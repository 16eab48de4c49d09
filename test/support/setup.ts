import { Platform, StyleSheet } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// React captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 5;

// React calls this for each component, and the preset's jest.fn would record every call.
performance.now = Date.now;

// These getters call require, which is slow in Jest, and libraries read them for each element.
Object.defineProperties(require('react-native'), {
  Platform: { value: Platform },
  StyleSheet: { value: StyleSheet },
});

setUpTests();
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
