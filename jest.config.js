const { availableParallelism } = require('node:os');

// Used as a glob in testMatch and as a regular expression in testPathIgnorePatterns.
const LOGIC_TEST_PATTERN =
  '<rootDir>/test/(actions|content|faults|helpers|i18n|native|repository|rules|search)/';

// Omits the NativeWind and Worklets plugins, which take most of Babel's time.
const PLAIN_BABEL_OPTIONS = { configFile: false, presets: ['module:@react-native/babel-preset'] };

// Reading a global is slow inside Jest's sandbox. These become local variables of each module.
const sandboxInjectedGlobals = ['Array', 'Error', 'JSON', 'Math', 'Number', 'Object', 'Set'];

module.exports = {
  maxWorkers: Math.min(availableParallelism(), 4),
  // Jest waits 500 ms for a worker to exit, and freeing the heap of a long file takes longer.
  workerIdleMemoryLimit: '300MB',
  testSequencer: '<rootDir>/test/support/sequencer.js',
  // Only ends a test that hangs. With an empty cache, the first test of a file waits for Babel.
  testTimeout: 300_000,
  projects: [
    {
      // These layers do not import React Native, so they run in plain Node.
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: [`${LOGIC_TEST_PATTERN}**/*.test.ts`],
      sandboxInjectedGlobals,
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
      sandboxInjectedGlobals,
      clearMocks: true,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      transform: {
        'node_modules/(?!react-native-gesture-handler/).+\\.(js|tsx?)$': [
          'babel-jest',
          PLAIN_BABEL_OPTIONS,
        ],
      },
      transformIgnorePatterns: [
        'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|nativewind|uuid)/)',
      ],
    },
  ],
};
