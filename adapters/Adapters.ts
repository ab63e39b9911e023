import type { CloudFileStore } from './CloudFileStore';
import type { Connectivity } from './Connectivity';
import type { DateTimePicker } from './DateTimePicker';
import type { FilePicker } from './FilePicker';
import type { FileSharing } from './FileSharing';
import type { SettingsStorage } from './SettingsStorage';
import type { SqlDriver } from './SqlDriver';
import type { StoreReview } from './StoreReview';
import type { SyncFileNameStorage } from './SyncFileNameStorage';
import type { SystemSettings } from './SystemSettings';
import type { WorkoutSource } from './WorkoutSource';

/** Every interface to the phone. An entry point builds this object and passes it to `App`. */
export type Adapters = {
  openSqlDriver(): Promise<SqlDriver>;
  settingsStorage: SettingsStorage;
  generateId(): string;
  /** Milliseconds since the Unix epoch. */
  getCurrentTime(): number;
  /** Sets the color scheme of system views, such as pickers and the navigation bar. */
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
};
