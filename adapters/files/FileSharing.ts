export interface FileSharing {
  /** Writes `json` to a new cache file and opens the share sheet. Also resolves when the user cancels. */
  shareJsonFile(fileName: string, json: string): Promise<void>;
  deleteCachedFiles(): Promise<void>;
}
