import type { SyncFileNameStorage } from '@/adapters/sync/SyncFileNameStorage';

export function createFakeSyncFileNameStorage(): SyncFileNameStorage {
  let storedFileName: string | null = null;
  return {
    readFileName: async () => storedFileName,
    async writeFileName(fileName) {
      storedFileName = fileName;
    },
    async deleteFileName() {
      storedFileName = null;
    },
  };
}
