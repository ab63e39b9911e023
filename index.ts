import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import type { Adapters } from '@/adapters/Adapters';
import { createAsyncSettingsStorage } from '@/adapters/asyncSettingsStorage';
import { cacheSyncFileNameStorage } from '@/adapters/cacheSyncFileNameStorage';
import { createPlatformAdapters } from '@/adapters/createPlatformAdapters';
import { expoConnectivity } from '@/adapters/expoConnectivity';
import { expoFilePicker } from '@/adapters/expoFilePicker';
import { expoFileSharing } from '@/adapters/expoFileSharing';
import { openExpoSqlDriver } from '@/adapters/expoSqlDriver';
import { expoStoreReview } from '@/adapters/expoStoreReview';
import { systemDateTimePicker } from '@/adapters/systemDateTimePicker';
import { App } from '@/app/App';

const adapters: Adapters = {
  ...createPlatformAdapters(Date.now),
  openSqlDriver: () => openExpoSqlDriver('keikocho.db'),
  settingsStorage: createAsyncSettingsStorage('settings'),
  generateId: randomUUID,
  getCurrentTime: Date.now,
  dateTimePicker: systemDateTimePicker,
  connectivity: expoConnectivity,
  syncFileNameStorage: cacheSyncFileNameStorage,
  fileSharing: expoFileSharing,
  filePicker: expoFilePicker,
  storeReview: expoStoreReview,
};

registerRootComponent(() => createElement(App, { adapters }));
