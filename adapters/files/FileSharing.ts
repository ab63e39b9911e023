export interface FileSharing {
  /** Writes `json` to a new cache file and opens the share sheet. Also resolves when the user cancels. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /**
   * Writes `json` to a new file in a directory that the user picks. Returns false when the user cancels.
   * Android only: its share sheet may have no target that keeps the file on the phone.
   */
  saveJsonFile?(fileName: string, json: string): Promise<boolean>;
  deleteCachedFiles(): Promise<void>;
}
