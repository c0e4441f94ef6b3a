module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  // Picks the worklets library's own files for running without a phone.
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/app/support/nativeModules.ts'],
  transform: {
    '\\.svg$': '<rootDir>/test/app/support/svgTransform.cjs',
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@reduxjs|react-redux|immer|standard-navigation))',
  ],
};
