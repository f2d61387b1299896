// Component tests (.tsx) run under jest-expo. Logic and HTTP tests (.ts) run in plain Node,
// because jest-expo replaces `fetch`.
module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'components',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
      moduleNameMapper: {
        '^(react-native-gesture-handler)/(ReanimatedSwipeable)$': '$1/src/components/$2',
      },
    },
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
    },
  ],
};
