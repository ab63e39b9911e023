import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Connectivity } from './Connectivity';

export const expoConnectivity: Connectivity = {
  async isOnline() {
    // Unlike isConnected, isInternetReachable is false behind a captive portal on Android.
    const { isInternetReachable } = await getNetworkStateAsync();
    return isInternetReachable === true;
  },

  addOnlineListener(listener) {
    // Android also sends an event for each change of signal strength or bandwidth.
    let wasOnline = false;
    const subscription = addNetworkStateListener(({ isInternetReachable = false }) => {
      if (isInternetReachable && !wasOnline) listener();
      wasOnline = isInternetReachable;
    });
    return () => subscription.remove();
  },
};
