import NetInfo from '@react-native-community/netinfo';
import {networkMonitor} from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({isConnected, isInternetReachable: false});

  expect(listener).toHaveBeenCalledWith(expected);
});
