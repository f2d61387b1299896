const NATIVE_OPTIONS = {
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
  },
};

// Component tests (.tsx) run under jest-expo, and test/app runs the whole app once per platform.
// Logic and HTTP tests (.ts) run in plain Node, because jest-expo replaces `fetch`.
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...NATIVE_OPTIONS,
      displayName: 'components',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: ['<rootDir>/test/app/'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...NATIVE_OPTIONS,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test/app'],
      setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
    })),
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
  ],
};
