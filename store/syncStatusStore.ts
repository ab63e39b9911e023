import { create } from 'zustand';

import type { SyncStatus } from '@/services/sync/SyncStatus';

export const useSyncStatusStore = create<{ status: SyncStatus }>(() => ({ status: { state: 'off' } }));

export function setSyncStatus(status: SyncStatus): void {
  useSyncStatusStore.setState({ status });
}
