import type { DateTimePicker } from './dateTimePicker/DateTimePicker';
import type { FilePicker } from './files/FilePicker';
import type { FileSharing } from './files/FileSharing';
import type { SettingsStorage } from './storage/SettingsStorage';
import type { SqlDriver } from './storage/SqlDriver';
import type { StoreReview } from './storeReview/StoreReview';
import type { CloudFileStore } from './sync/CloudFileStore';
import type { Connectivity } from './sync/Connectivity';
import type { SyncFileNameStorage } from './sync/SyncFileNameStorage';
import type { SystemSettings } from './workouts/SystemSettings';
import type { WorkoutSource } from './workouts/WorkoutSource';

/** Every interface to the phone. An entry point builds this object and passes it to `App`. */
export type Adapters = {
  openSqlDriver(): Promise<SqlDriver>;
  settingsStorage: SettingsStorage;
  generateId(): string;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  /** Sets the color scheme of system views, such as pickers. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
  dateTimePicker: DateTimePicker;
  workoutSource: WorkoutSource;
  systemSettings: SystemSettings;
  cloudFileStore: CloudFileStore;
  connectivity: Connectivity;
  syncFileNameStorage: SyncFileNameStorage;
  fileSharing: FileSharing;
  filePicker: FilePicker;
  storeReview: StoreReview;
  /** Absent in a build without PRIVACY_POLICY_URL. */
  privacyPolicyUrl?: string;
};
