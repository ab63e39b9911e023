import { Linking } from 'react-native';
import { openHealthConnectSettings } from 'react-native-health-connect';

import { appSystemSettings } from './appSystemSettings';
import { isHealthConnectAvailable } from './isHealthConnectAvailable';
import type { SystemSettings } from './SystemSettings';

const HEALTH_CONNECT_STORE_URL = 'market://details?id=com.google.android.apps.healthdata';

export const healthConnectSystemSettings: SystemSettings = {
  ...appSystemSettings,

  async openHealthConnectSettings() {
    // The library call crashes the app when no activity handles the Health Connect settings intent.
    if (await isHealthConnectAvailable()) openHealthConnectSettings();
    else await Linking.openURL(HEALTH_CONNECT_STORE_URL);
  },
};
