import { getSdkStatus, SdkAvailabilityStatus } from 'react-native-health-connect';

/** False when Health Connect is not installed or needs an update. */
export async function isHealthConnectAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
}
