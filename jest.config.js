const preset = require('@react-native/jest-preset');

const transformedPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@formatjs',
  '@notifee',
  '@sentry',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {...preset.transform, '^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  // The first render on a cold cache transforms lazily required modules.
  testTimeout: 120000,
};
