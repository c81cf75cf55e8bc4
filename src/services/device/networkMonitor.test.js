import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('the reachability probe is disabled before any subscription', () => {
  createNetworkMonitor();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  // With the probe disabled, iOS always reports isInternetReachable as false.
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'none', isConnected: false }, false],
])('state %j reports isOnline %s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetworkMonitor().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
