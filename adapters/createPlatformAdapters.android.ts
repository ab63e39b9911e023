import Constants from 'expo-constants';

import { createGoogleAccessTokenProvider } from './googleAccessTokenProvider';
import { createGoogleDriveFileStore } from './googleDriveFileStore';
import { healthConnectSystemSettings } from './healthConnectSystemSettings';
import { createHealthConnectWorkoutSource } from './healthConnectWorkoutSource';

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
