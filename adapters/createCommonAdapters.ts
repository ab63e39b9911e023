import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Adapters } from './Adapters';
import { systemDateTimePicker } from './dateTimePicker/systemDateTimePicker';
import { expoFilePicker } from './files/expoFilePicker';
import { expoFileSharing } from './files/expoFileSharing';
import { createAsyncSettingsStorage } from './storage/asyncSettingsStorage';
import { openExpoSqlDriver } from './storage/expoSqlDriver';
import { expoStoreReview } from './storeReview/expoStoreReview';
import { cacheSyncFileNameStorage } from './sync/cacheSyncFileNameStorage';
import { expoConnectivity } from './sync/expoConnectivity';

type CommonAdapters = Omit<Adapters, 'workoutSource' | 'systemSettings' | 'cloudFileStore'>;

/** The adapters that both platforms share and that Expo Go includes. `storageName` names the database and settings. */
export function createCommonAdapters(storageName: string): CommonAdapters {
  return {
    openSqlDriver: () => openExpoSqlDriver(`${storageName}.db`),
    settingsStorage: createAsyncSettingsStorage(storageName),
    generateId: randomUUID,
    getCurrentTime: () => Date.now(),
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    dateTimePicker: systemDateTimePicker,
    connectivity: expoConnectivity,
    syncFileNameStorage: cacheSyncFileNameStorage,
    fileSharing: expoFileSharing,
    filePicker: expoFilePicker,
    storeReview: expoStoreReview,
    privacyPolicyUrl: Constants.expoConfig?.extra?.privacyPolicyUrl,
  };
}
