const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformed, ...otherPatterns] = transformIgnorePatterns;
/** These resolve to ES modules under React Native's export conditions. */
const ES_MODULES = 'react-redux|@reduxjs|immer|supercluster|kdbush';

// Expo's own fetch is native, and would replace Node's, which tests use to reach the server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  preset: 'jest-expo',
  setupFiles: ['<rootDir>/testing/native-modules.js'],
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  transformIgnorePatterns: [untransformed.replace('(?!(', `(?!(${ES_MODULES}|`), ...otherPatterns],
};
