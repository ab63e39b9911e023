import { CloudError, type CloudErrorReason, type CloudFileStore } from '@/adapters/sync/CloudFileStore';
import type { Connectivity } from '@/adapters/sync/Connectivity';

import { createCloudArea } from './CloudArea';

export class CloudDeletionError extends Error {
  readonly reason: CloudErrorReason;
  /** True once a delete request was sent. Even a request that failed may have deleted its file. */
  readonly hasStarted: boolean;

  constructor(cause: CloudError, hasStarted: boolean) {
    super(`${cause.message} (cloud deletion, hasStarted ${hasStarted})`, { cause });
    this.name = 'CloudDeletionError';
    this.reason = cause.reason;
    this.hasStarted = hasStarted;
  }
}

/** A user action that deletes the files of every installation. Rejects with a CloudDeletionError. */
export async function deleteCloudCopy(
  cloudFileStore: CloudFileStore,
  connectivity: Connectivity,
): Promise<void> {
  let hasStarted = false;
  try {
    // iCloud accepts deletions offline, so its errors alone do not reveal a missing network.
    if (!(await connectivity.isOnline())) throw new CloudError('offline', 'isOnline returned false');
    // Access may have been revoked while sync was off.
    await cloudFileStore.requestAccess();
    await createCloudArea(cloudFileStore).deleteAllFiles(() => {
      hasStarted = true;
    });
  } catch (error) {
    throw error instanceof CloudError ? new CloudDeletionError(error, hasStarted) : error;
  }
}
