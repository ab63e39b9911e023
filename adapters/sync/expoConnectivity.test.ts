import { getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from './expoConnectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [true, { type: 'WIFI', isConnected: true, isInternetReachable: true }],
  [false, { type: 'WIFI', isConnected: true, isInternetReachable: false }],
  [false, { type: 'NONE', isConnected: false, isInternetReachable: false }],
])('returns %p for the network state %j', async (expected, networkState) => {
  getNetworkStateAsync.mockResolvedValue(networkState);
  expect(await expoConnectivity.isOnline()).toBe(expected);
});
