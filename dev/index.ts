import type { Adapters } from '@/adapters/Adapters';
import { createCommonAdapters } from '@/adapters/createCommonAdapters';
import { appSystemSettings } from '@/adapters/workouts/appSystemSettings';
import { App } from '@/app/App';
import { createFakeCloudFileStore } from '@/test/fakes/fakeCloudFileStore';
import { createFakeSyncFileNameStorage } from '@/test/fakes/fakeSyncFileNameStorage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { androidFileSharing, browserAdapters } from './browser/browserAdapters';
import { openDatasetDriver } from './datasets/openDatasetDriver';
import { buildFixedWorkouts, createFakeWorkoutSource } from './fakes/fakeWorkoutSource';
import { loadFonts } from './loadFonts';
import { readOptions } from './options';

const isBrowser = Platform.OS === 'web';
const isAndroid = Platform.OS === 'android';
const { dataset, workoutScenario, cloudScenario, storageScenario } = readOptions(
  isBrowser ? window.location.search : '',
);

const commonAdapters = createCommonAdapters(`dev-${dataset}`);
const workouts = buildFixedWorkouts(commonAdapters.getCurrentTime());
const cloudFileStore = createFakeCloudFileStore();
cloudFileStore.setFault(cloudScenario === 'online' ? null : cloudScenario);

const adapters: Adapters = {
  ...commonAdapters,
  openSqlDriver: () => loadFonts().then(() => openDatasetDriver(commonAdapters, dataset)),
  workoutSource: createFakeWorkoutSource(
    workoutScenario,
    workouts,
    isAndroid ? 'healthConnect' : 'healthKit',
  ),
  cloudFileStore: {
    ...cloudFileStore,
    provider: isAndroid || storageScenario === 'android' ? 'googleDrive' : 'iCloud',
  },
  syncFileNameStorage: createFakeSyncFileNameStorage(),
  systemSettings: appSystemSettings,
  ...(isBrowser && browserAdapters),
  ...(isBrowser && storageScenario === 'android' && { fileSharing: androidFileSharing }),
};

registerRootComponent(() => createElement(App, { adapters }));
