import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';

import type { Adapters } from '@/adapters/Adapters';
import type { ServiceContext } from '@/services/ServiceContext';
import type { SyncEngine } from '@/services/sync/createSyncEngine';

import { useRequiredContext } from './useRequiredContext';

/** The objects that exist once the database is open. */
export type Runtime = {
  adapters: Adapters;
  serviceContext: ServiceContext;
  queryClient: QueryClient;
  syncEngine: SyncEngine;
  /** Rereads the queries of the focused screen, and marks the other queries stale. */
  reloadData(): Promise<void>;
};

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useAdapters(): Adapters {
  return useRuntime().adapters;
}
