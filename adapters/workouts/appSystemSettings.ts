import { Linking } from 'react-native';

import type { SystemSettings } from './SystemSettings';

export const appSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
