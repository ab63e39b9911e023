import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from './expoConnectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

it.each([
  [true, { type: 'WIFI', isConnected: true, isInternetReachable: true }],
  [false, { type: 'WIFI', isConnected: true, isInternetReachable: false }],
  [false, { type: 'NONE', isConnected: false, isInternetReachable: false }],
])('returns %p for the network state %j', async (expected, networkState) => {
  getNetworkStateAsync.mockResolvedValue(networkState);
  expect(await expoConnectivity.isOnline()).toBe(expected);
});

it('calls an online listener once for each return of the network', () => {
  const listener = jest.fn();
  expoConnectivity.addOnlineListener(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  for (const isInternetReachable of [false, true, true, false, true]) emitState({ isInternetReachable });
  expect(listener).toHaveBeenCalledTimes(2);
});
