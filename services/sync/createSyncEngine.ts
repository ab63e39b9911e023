import { CloudError } from '@/adapters/sync/CloudFileStore';
import type { Connectivity } from '@/adapters/sync/Connectivity';
import { runAbortable, throwIfAborted } from '@/lib/runAbortable';
import { readSettings, updateSettings } from '@/services/settings/settings';

import { createCloudArea } from './CloudArea';
import { createRunQueue } from './createRunQueue';
import { synchronizeLog, type SyncDependencies, type SyncOutcome } from './synchronizeLog';
import type { SyncStatus } from './SyncStatus';

const EDIT_DEBOUNCE_MS = 3000;
// iCloud lists and downloads files some time after it is first asked for them.
const FOLLOW_UP_DELAY_MS = 10_000;
const MAX_PENDING_RUN_COUNT = 6;

type SyncEngineOptions = SyncDependencies & {
  connectivity: Connectivity;
  onStatusChange(status: SyncStatus): void;
};

export type SyncEngine = {
  /** A user action: saves the setting, requests access and runs. Rejects only if the setting is not saved. */
  enableSync(): Promise<void>;
  /** Keeps the local log and the cloud copy. */
  disableSync(): Promise<void>;
  /** Never prompts and never rejects; a failure becomes the paused status. */
  runSync(): Promise<void>;
  /** Runs EDIT_DEBOUNCE_MS after the last call. */
  scheduleSync(): void;
  /** A user action: requests access again and runs. Never rejects. */
  retrySync(): Promise<void>;
  /** Permanent: the engine starts no further run and calls no callback. */
  stopSync(): void;
  /**
   * Cancels all runs, deletes the cloud copy if asked to, turns sync off, discards the file name and calls
   * `deleteLocalData`. No run overlaps these steps, and a failed step rejects without the later ones.
   */
  resetSync(options: { includesCloudCopy: boolean; deleteLocalData(): Promise<void> }): Promise<void>;
};

function toPausedStatus(error: unknown): SyncStatus {
  return { state: 'paused', reason: error instanceof CloudError ? error.reason : 'localError' };
}

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { context, cloudFileStore, connectivity, syncFileNameStorage } = options;
  const runQueue = createRunQueue();
  let queuedRun: Promise<void> | null = null;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let followUpTimer: ReturnType<typeof setTimeout> | undefined;
  let pendingRunCount = 0;
  let currentStatus: SyncStatus | null = null;
  let isStopped = false;

  function reportStatus(status: SyncStatus): void {
    if (isStopped || JSON.stringify(status) === JSON.stringify(currentStatus)) return;
    currentStatus = status;
    options.onStatusChange(status);
  }

  function reportMerge(): void {
    if (!isStopped) options.onMerge();
  }

  function cancelRuns(): void {
    clearTimeout(debounceTimer);
    clearTimeout(followUpTimer);
    runQueue.abortOperations();
    queuedRun = null;
    pendingRunCount = 0;
  }

  function scheduleFollowUp(): void {
    clearTimeout(followUpTimer);
    followUpTimer = setTimeout(runSync, FOLLOW_UP_DELAY_MS);
  }

  /** iCloud accepts writes and deletions offline, so its errors alone do not reveal a missing network. */
  async function assertOnline(): Promise<void> {
    if (!(await connectivity.isOnline())) throw new CloudError('offline', 'isOnline returned false');
  }

  async function recordOutcome(outcome: SyncOutcome): Promise<SyncStatus> {
    pendingRunCount = outcome === 'pending' ? pendingRunCount + 1 : 0;
    if (pendingRunCount > MAX_PENDING_RUN_COUNT) return { state: 'paused', reason: 'unavailable' };
    if (outcome === 'pending') return { state: 'syncing' };
    if (outcome === 'newerVersion') return { state: 'paused', reason: 'newerVersion' };
    const lastSyncAt = context.getCurrentTime();
    await updateSettings(context, { lastSyncAt });
    return { state: 'synced', lastSyncAt };
  }

  async function attemptSync(signal: AbortSignal, isUserAction: boolean): Promise<SyncStatus> {
    const { syncEnabled } = await readSettings(context);
    if (!syncEnabled) return { state: 'off' };
    await assertOnline();
    throwIfAborted(signal);
    reportStatus({ state: 'syncing' });
    if (isUserAction) await runAbortable(signal, () => cloudFileStore.requestAccess());
    const outcome = await synchronizeLog({ ...options, onMerge: reportMerge }, signal);
    throwIfAborted(signal);
    return recordOutcome(outcome);
  }

  async function executeRun(signal: AbortSignal, { isUserAction }: { isUserAction: boolean }): Promise<void> {
    if (isStopped) return;
    const status = await attemptSync(signal, isUserAction).catch(toPausedStatus);
    if (signal.aborted) return;
    if (status.state === 'syncing' || (isUserAction && status.state === 'synced')) scheduleFollowUp();
    reportStatus(status);
  }

  /** Calls share one queued run. A running one is not shared, because it may have missed the latest edit. */
  function runSync(): Promise<void> {
    queuedRun ??= runQueue.enqueueOperation((signal) => {
      queuedRun = null;
      return executeRun(signal, { isUserAction: false });
    });
    return queuedRun;
  }

  function retrySync(): Promise<void> {
    reportStatus({ state: 'syncing' });
    return runQueue.enqueueOperation((signal) => executeRun(signal, { isUserAction: true }));
  }

  async function disableSync(): Promise<void> {
    await updateSettings(context, { syncEnabled: false });
    cancelRuns();
    reportStatus({ state: 'off' });
  }

  async function deleteCloudCopy(): Promise<void> {
    await assertOnline();
    await createCloudArea(cloudFileStore).deleteAllFiles();
  }

  function scheduleSync(): void {
    clearTimeout(debounceTimer);
    if (!isStopped) debounceTimer = setTimeout(runSync, EDIT_DEBOUNCE_MS);
  }

  return {
    runSync,
    retrySync,
    scheduleSync,
    disableSync,
    async enableSync() {
      await updateSettings(context, { syncEnabled: true });
      await retrySync();
    },
    stopSync() {
      isStopped = true;
      cancelRuns();
    },
    async resetSync({ includesCloudCopy, deleteLocalData }) {
      cancelRuns();
      try {
        await runQueue.enqueueOperation(async () => {
          if (includesCloudCopy) await deleteCloudCopy();
          await disableSync();
          await syncFileNameStorage.deleteFileName();
          await deleteLocalData();
        });
      } catch (error) {
        // Sync may still be on, and the cancelled runs have left its status and the cloud copy out of date.
        scheduleSync();
        throw error;
      }
    },
  };
}
