import { getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from './Connectivity';

export const expoConnectivity: Connectivity = {
  async isOnline() {
    // Unlike isConnected, isInternetReachable is false behind a captive portal on Android.
    const { isInternetReachable } = await getNetworkStateAsync();
    return isInternetReachable === true;
  },
};
