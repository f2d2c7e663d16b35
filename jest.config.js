module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@notifee|@sentry|@react-navigation|standard-navigation|uuid))',
  ],
  // The first whole-app test of a run transforms React Native with an empty cache.
  testTimeout: 120_000,
};
