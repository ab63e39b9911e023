import { CloudError } from '@/adapters/sync/CloudFileStore';
import type { ServiceContext } from '@/services/ServiceContext';
import { updateSettings } from '@/services/settings/settings';

import type { SyncOutcome } from './synchronizeLog';
import type { SyncStatus } from './SyncStatus';

const MAX_PENDING_RUN_COUNT = 6;

/** Turns the result of each run into a SyncStatus, and calls `onStatusChange` when the status changes. */
export function createStatusReporter(context: ServiceContext, onStatusChange: (status: SyncStatus) => void) {
  let currentStatus: SyncStatus | null = null;
  let pendingRunCount = 0;

  function reportStatus(status: SyncStatus): void {
    if (status.state === 'off') pendingRunCount = 0;
    if (JSON.stringify(status) === JSON.stringify(currentStatus)) return;
    currentStatus = status;
    onStatusChange(status);
  }

  return {
    reportStatus,
    /** A paused status stays until a run succeeds, so that automatic retries do not make it flicker. */
    reportRunStart(): void {
      if (currentStatus?.state !== 'paused') reportStatus({ state: 'syncing' });
    },
    /** Saves lastSyncAt after a complete run. */
    async recordOutcome(outcome: SyncOutcome): Promise<SyncStatus> {
      pendingRunCount = outcome === 'pending' ? pendingRunCount + 1 : 0;
      if (pendingRunCount > MAX_PENDING_RUN_COUNT) return { state: 'paused', reason: 'unavailable' };
      if (outcome === 'pending') return { state: 'syncing' };
      if (outcome === 'newerVersion') return { state: 'paused', reason: 'newerVersion' };
      const lastSyncAt = context.getCurrentTime();
      await updateSettings(context, { lastSyncAt });
      return { state: 'synced', lastSyncAt };
    },
    reportFailure(error: unknown): void {
      console.warn(error);
      reportStatus({ state: 'paused', reason: error instanceof CloudError ? error.reason : 'localError' });
    },
  };
}
