const { availableParallelism } = require('node:os');

// Used as a glob in testMatch and as a regular expression in testPathIgnorePatterns.
const LOGIC_TEST_PATTERN =
  '<rootDir>/test/(actions|content|faults|helpers|i18n|native|repository|rules|search)/';

// Excludes Gesture Handler, which needs the Worklets Babel plugin.
const LIBRARY_PATTERN = 'node_modules/(?!react-native-gesture-handler/).+';

/** Class fields are assigned instead of defined, so that a field with only a type emits nothing. */
function createSwcTransformer(parser) {
  const transform = { react: { runtime: 'automatic' }, useDefineForClassFields: false };
  return ['@swc/jest', { jsc: { parser, transform } }];
}

const SWC_TYPESCRIPT = createSwcTransformer({ syntax: 'typescript' });
const SWC_FLOW = createSwcTransformer({ syntax: 'flow', jsx: true, components: true, enums: true });

const PROJECT_OPTIONS = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Reading a global is slow inside Jest's sandbox. These become local variables of each module.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Uint8Array',
  ],
};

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
      ...PROJECT_OPTIONS,
      displayName: 'logic',
      testMatch: [`${LOGIC_TEST_PATTERN}**/*.test.ts`],
      transform: { '\\.ts$': SWC_TYPESCRIPT },
    },
    {
      ...PROJECT_OPTIONS,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
      clearMocks: true,
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      // SWC is many times faster than Babel. The preset transforms the rest with babel.config.js.
      transform: {
        [`${LIBRARY_PATTERN}\\.js$`]: SWC_FLOW,
        [`${LIBRARY_PATTERN}\\.tsx?$`]: SWC_TYPESCRIPT,
        '\\.(suite|test)\\.tsx?$': SWC_TYPESCRIPT,
      },
      transformIgnorePatterns: [
        'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|nativewind|uuid)/)',
      ],
    },
  ],
};
