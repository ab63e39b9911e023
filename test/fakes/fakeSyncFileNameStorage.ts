import type { SyncFileNameStorage } from '@/adapters/SyncFileNameStorage';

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
