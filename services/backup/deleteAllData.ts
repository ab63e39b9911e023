import type { FileSharing } from '@/adapters/files/FileSharing';
import { resetDatabase } from '@/database/resetDatabase';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SyncEngine } from '@/services/sync/createSyncEngine';

type DeleteAllOptions = { syncEngine: SyncEngine; fileSharing: FileSharing; includesCloudCopy: boolean };

/**
 * Returns the app to a fresh install. When the cloud copy cannot be deleted, rejects with the CloudError and
 * deletes nothing local.
 */
export function deleteAllData(
  context: ServiceContext,
  { syncEngine, fileSharing, includesCloudCopy }: DeleteAllOptions,
): Promise<void> {
  return syncEngine.resetSync({
    includesCloudCopy,
    async deleteLocalData() {
      await fileSharing.deleteCachedFiles();
      await resetDatabase(context.database);
      await context.settingsStorage.removeAllItems();
    },
  });
}
