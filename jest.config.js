/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(assets|dev)/(.*)$': '<rootDir>/$1/$2',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/test-utilities/jest-setup.ts'],
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|toastify-react-native))',
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
  // The first render of a test file also transforms React Native's lazily imported modules.
  testTimeout: 120_000,
};
