import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import type { Adapters } from './Adapters';
import { createAsyncSettingsStorage } from './asyncSettingsStorage';
import { cacheSyncFileNameStorage } from './cacheSyncFileNameStorage';
import { expoConnectivity } from './expoConnectivity';
import { expoFilePicker } from './expoFilePicker';
import { expoFileSharing } from './expoFileSharing';
import { openExpoSqlDriver } from './expoSqlDriver';
import { expoStoreReview } from './expoStoreReview';
import { systemDateTimePicker } from './systemDateTimePicker';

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
  };
}
