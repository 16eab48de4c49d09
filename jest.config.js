// Used as a glob in testMatch and as a regular expression in testPathIgnorePatterns.
const LOGIC_TEST_PATTERN =
  '<rootDir>/test/(actions|content|faults|helpers|i18n|native|repository|rules|search)/';

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      // These layers do not import React Native, so they run in plain Node.
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: [`${LOGIC_TEST_PATTERN}**/*.test.ts`],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: [LOGIC_TEST_PATTERN],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
      transformIgnorePatterns: [
        'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|nativewind|uuid)/)',
      ],
    },
  ],
};
