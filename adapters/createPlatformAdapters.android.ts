import Constants from 'expo-constants';

import { createGoogleAccessTokenProvider } from './sync/googleAccessTokenProvider';
import { createGoogleDriveFileStore } from './sync/googleDriveFileStore';
import { healthConnectSystemSettings } from './workouts/healthConnectSystemSettings';
import { createHealthConnectWorkoutSource } from './workouts/healthConnectWorkoutSource';

const GOOGLE_API_BASE_URL = 'https://www.googleapis.com';

export function createPlatformAdapters(getCurrentTime: () => number) {
  const webClientId: string | undefined = Constants.expoConfig?.extra?.googleWebClientId;
  const tokenProvider = createGoogleAccessTokenProvider(webClientId);
  return {
    workoutSource: createHealthConnectWorkoutSource(getCurrentTime),
    systemSettings: healthConnectSystemSettings,
    cloudFileStore: createGoogleDriveFileStore(GOOGLE_API_BASE_URL, tokenProvider),
  };
}
