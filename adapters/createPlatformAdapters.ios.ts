import { iCloudFileStore } from './sync/iCloudFileStore';
import { appSystemSettings } from './workouts/appSystemSettings';
import { createHealthKitWorkoutSource } from './workouts/healthKitWorkoutSource';

export function createPlatformAdapters(getCurrentTime: () => number) {
  return {
    workoutSource: createHealthKitWorkoutSource(getCurrentTime),
    systemSettings: appSystemSettings,
    cloudFileStore: iCloudFileStore,
  };
}
