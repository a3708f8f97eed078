module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  // The first test of a file also pays for transforming the app.
  testTimeout: 60000,
  transform: {'^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@noble|@notifee|@reduxjs/toolkit|immer|lodash-es|lucide-react-native|react-redux))',
  ],
};
