export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Android only: the health permissions are in Health Connect, not on the app's settings page. */
  openHealthConnectSettings?(): Promise<void>;
}
