import { buildFixedWorkouts, createFakeWorkoutSource } from '@/dev/fakes/fakeWorkoutSource';

import { createFakeCloudFileStore } from './fakes/fakeCloudFileStore';
import { createFakeConnectivity } from './fakes/fakeConnectivity';
import { createFakeDateTimePicker } from './fakes/fakeDateTimePicker';
import { createFakeSyncFileNameStorage } from './fakes/fakeSyncFileNameStorage';

/** Returns fake adapters on the database, settings and clock of a test context. */
export function createTestAdapters(context) {
  return {
    // The connection stays open, so that a test can restart the app on the same in-memory database.
    openSqlDriver: async () => ({
      executeStatement: (sql, parameters) => context.sqlDriver.executeStatement(sql, parameters),
      closeConnection: async () => {},
    }),
    settingsStorage: context.settingsStorage,
    generateId: context.generateId,
    getCurrentTime: context.getCurrentTime,
    setColorScheme: jest.fn(),
    dateTimePicker: createFakeDateTimePicker(),
    workoutSource: createFakeWorkoutSource('fixed', buildFixedWorkouts(context.getCurrentTime())),
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    cloudFileStore: createFakeCloudFileStore(),
    connectivity: createFakeConnectivity(),
    syncFileNameStorage: createFakeSyncFileNameStorage(),
    fileSharing: { shareJsonFile: jest.fn(async () => {}), deleteCachedFiles: jest.fn(async () => {}) },
    filePicker: { pickFile: jest.fn(async () => null) },
    storeReview: { requestReview: jest.fn(async () => {}) },
  };
}
