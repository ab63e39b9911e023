import { File, Paths } from 'expo-file-system';

import type { SyncFileNameStorage } from './SyncFileNameStorage';

function getStorageFile(): File {
  return new File(Paths.cache, 'sync-file-name.txt');
}

export const cacheSyncFileNameStorage: SyncFileNameStorage = {
  async readFileName() {
    const file = getStorageFile();
    // File.write is not atomic, so an interrupted write leaves an empty file.
    return file.exists && file.size > 0 ? file.text() : null;
  },

  async writeFileName(fileName) {
    getStorageFile().write(fileName);
  },

  async deleteFileName() {
    const file = getStorageFile();
    if (file.exists) file.delete();
  },
};
