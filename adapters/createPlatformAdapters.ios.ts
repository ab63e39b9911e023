import { appSystemSettings } from './appSystemSettings';
import { createHealthKitWorkoutSource } from './healthKitWorkoutSource';
import { iCloudFileStore } from './iCloudFileStore';

export function createPlatformAdapters(getCurrentTime: () => number) {
  return {
    workoutSource: createHealthKitWorkoutSource(getCurrentTime),
    systemSettings: appSystemSettings,
    cloudFileStore: iCloudFileStore,
  };
}
