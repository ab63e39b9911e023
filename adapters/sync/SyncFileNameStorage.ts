/** Holds the name of this installation's sync file outside OS backups, so that a restore cannot clone it. */
export interface SyncFileNameStorage {
  readFileName(): Promise<string | null>;
  writeFileName(fileName: string): Promise<void>;
  deleteFileName(): Promise<void>;
}
