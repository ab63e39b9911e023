import type { CloudErrorReason } from '@/adapters/sync/CloudFileStore';

/** `newerVersion`: a cloud file needs an app update. `localError`: the run failed outside the cloud store. */
export type SyncPauseReason = CloudErrorReason | 'newerVersion' | 'localError';

export type SyncStatus =
  | { state: 'off' }
  | { state: 'syncing' }
  | { state: 'synced'; lastSyncAt: number }
  | { state: 'paused'; reason: SyncPauseReason };
