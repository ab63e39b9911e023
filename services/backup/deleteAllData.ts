import type { FileSharing } from '@/adapters/files/FileSharing';
import { finishDatabaseReset, resetDatabase } from '@/database/resetDatabase';
import { readSyncState } from '@/database/syncState';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SyncEngine } from '@/services/sync/createSyncEngine';

type DeleteAllOptions = { syncEngine: SyncEngine; fileSharing: FileSharing; includesCloudCopy: boolean };

/** Runs the steps that follow a reset of the database. It also runs at launch, in case the process was killed. */
export async function finishPendingDeletion(
  context: ServiceContext,
  fileSharing: FileSharing,
): Promise<void> {
  const { isResetPending } = await readSyncState(context.database);
  if (!isResetPending) return;
  await context.settingsStorage.removeAllItems();
  try {
    await fileSharing.deleteCachedFiles();
  } finally {
    // A reset that stayed pending would clear the user's new settings at the next launch.
    await finishDatabaseReset(context.database);
  }
}

/**
 * Returns the app to a fresh install. When the cloud copy cannot be deleted, rejects with a CloudDeletionError
 * and deletes nothing local.
 */
export function deleteAllData(
  context: ServiceContext,
  { syncEngine, fileSharing, includesCloudCopy }: DeleteAllOptions,
): Promise<void> {
  return syncEngine.resetSync({
    includesCloudCopy,
    async deleteLocalData() {
      await resetDatabase(context.database);
      await finishPendingDeletion(context, fileSharing);
    },
  });
}
