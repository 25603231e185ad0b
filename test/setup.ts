import '@shopify/flash-list/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Its timer would update state outside act(), and only a real tap can hit its overlay.
jest.mock('../src/shared/ui/DoubleTapGuard', () => ({
  DoubleTapGuard: require('react-native').View,
}));
