import {createNativeNetworkMonitor} from './createNativeNetworkMonitor';

const mockState: {isConnected: boolean | null} = {isConnected: null};

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: object) => void) => listener(mockState),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected=%s to isOnline=%s', (isConnected, expected) => {
  mockState.isConnected = isConnected;
  const listener = jest.fn();

  createNativeNetworkMonitor().subscribe(listener);

  expect(listener.mock.calls).toEqual([[expected]]);
});
