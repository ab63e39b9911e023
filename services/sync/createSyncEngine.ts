import type { Connectivity } from '@/adapters/sync/Connectivity';
import { runAbortable, throwIfAborted } from '@/lib/runAbortable';
import { readSettings, updateSettings } from '@/services/settings/settings';

import { createRunQueue } from './createRunQueue';
import { createStatusReporter } from './createStatusReporter';
import { createSyncScheduler } from './createSyncScheduler';
import { deleteCloudCopy } from './deleteCloudCopy';
import { synchronizeLog, type SyncDependencies } from './synchronizeLog';
import type { SyncStatus } from './SyncStatus';

type SyncEngineOptions = SyncDependencies & {
  connectivity: Connectivity;
  onStatusChange(status: SyncStatus): void;
};

export type SyncEngine = {
  /** Call once at launch. Runs now, when the network returns, and every minute in the foreground. */
  startSync(): void;
  /** Runs on foreground, and on background when an edit is waiting for its run. */
  handleAppStateChange(isForeground: boolean): void;
  /** A user action: saves the setting, requests access and runs. Rejects only if the setting is not saved. */
  enableSync(): Promise<void>;
  /** Keeps the local log and the cloud copy. */
  disableSync(): Promise<void>;
  /** Never prompts and never rejects; a failure becomes the paused status. */
  runSync(): Promise<void>;
  /** Call after an edit. Runs 3 s after the last call, or at once in the background. */
  scheduleSync(): void;
  /** A user action: requests access again and runs. Never rejects. */
  retrySync(): Promise<void>;
  /** Permanent: the engine starts no further run and calls no callback. */
  stopSync(): void;
  /**
   * Cancels all runs, deletes the cloud copy if asked to, turns sync off, signs out, discards the file name and
   * calls `deleteLocalData`. No run overlaps these steps, and a failed step rejects without the later ones.
   */
  resetSync(options: { includesCloudCopy: boolean; deleteLocalData(): Promise<void> }): Promise<void>;
};

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { context, cloudFileStore, connectivity, syncFileNameStorage } = options;
  let queuedRun: Promise<void> | null = null;
  let isStopped = false;
  const runQueue = createRunQueue();
  const scheduler = createSyncScheduler(connectivity, runSync);
  const reporter = createStatusReporter(context, (status) => {
    if (!isStopped) options.onStatusChange(status);
  });

  function reportMerge(): void {
    if (!isStopped) options.onMerge();
  }

  function cancelRuns(): void {
    scheduler.cancelScheduledRuns();
    runQueue.abortOperations();
    queuedRun = null;
  }

  async function attemptSync(signal: AbortSignal, isUserAction: boolean): Promise<SyncStatus> {
    const { syncEnabled } = await readSettings(context);
    if (!syncEnabled) return { state: 'off' };
    // iCloud accepts writes offline, so its errors alone do not reveal a missing network.
    if (!(await connectivity.isOnline())) return { state: 'paused', reason: 'offline' };
    throwIfAborted(signal);
    reporter.reportRunStart();
    if (isUserAction) await runAbortable(signal, () => cloudFileStore.requestAccess());
    const outcome = await synchronizeLog({ ...options, onMerge: reportMerge }, signal);
    throwIfAborted(signal);
    return reporter.recordOutcome(outcome);
  }

  async function executeRun(signal: AbortSignal, { isUserAction }: { isUserAction: boolean }): Promise<void> {
    if (isStopped) return;
    try {
      const status = await attemptSync(signal, isUserAction);
      if (signal.aborted) return;
      if (status.state === 'syncing' || (isUserAction && status.state === 'synced'))
        scheduler.scheduleFollowUp();
      reporter.reportStatus(status);
    } catch (error) {
      if (!signal.aborted) reporter.reportFailure(error);
    }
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
    reporter.reportStatus({ state: 'syncing' });
    return runQueue.enqueueOperation((signal) => executeRun(signal, { isUserAction: true }));
  }

  async function disableSync(): Promise<void> {
    await updateSettings(context, { syncEnabled: false });
    cancelRuns();
    reporter.reportStatus({ state: 'off' });
  }

  function scheduleSync(): void {
    if (!isStopped) scheduler.handleEdit();
  }

  return {
    runSync,
    retrySync,
    scheduleSync,
    disableSync,
    startSync: scheduler.startScheduler,
    handleAppStateChange: scheduler.handleAppStateChange,
    async enableSync() {
      await updateSettings(context, { syncEnabled: true });
      await retrySync();
    },
    stopSync() {
      isStopped = true;
      scheduler.stopScheduler();
      cancelRuns();
    },
    async resetSync({ includesCloudCopy, deleteLocalData }) {
      cancelRuns();
      try {
        await runQueue.enqueueOperation(async () => {
          if (includesCloudCopy) await deleteCloudCopy(cloudFileStore, connectivity);
          await disableSync();
          // A failed sign-out must not stop the user from deleting the data on this phone.
          await cloudFileStore.signOut().catch(console.warn);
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
