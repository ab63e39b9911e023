import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { Adapters } from '@/adapters/Adapters';
import { openDatabase } from '@/database/openDatabase';
import type { Runtime } from '@/hooks/common/useRuntime';
import { finishPendingDeletion } from '@/services/backup/deleteAllData';
import { createSyncEngine } from '@/services/sync/createSyncEngine';
import { observeSettingsStorage, reloadSettings } from '@/store/settingsStore';
import { setSyncStatus } from '@/store/syncStatusStore';

import { createDataReloader } from './createDataReloader';

function createQueryClient(): QueryClient {
  // With the default timer, a write would resolve before its screen has the new data, and old values would flash.
  notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
  // Local data is stale only after a write. With gcTime 0, a reopened editor never starts from an old result.
  const queries = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries } });
}

/** Rejects only when the database does not open. Any other failure is logged, so that it cannot lock the user out. */
export async function startRuntime(adapters: Adapters): Promise<Runtime> {
  const { generateId, getCurrentTime, cloudFileStore, connectivity, syncFileNameStorage } = adapters;
  const [database] = await Promise.all([
    // The settings also load after a failure, so that the error screen has the chosen language.
    adapters
      .openSqlDriver()
      .then(openDatabase)
      .finally(() => reloadSettings(adapters)),
    MaterialIcons.loadFont().catch(console.warn),
  ]);
  const settingsStorage = observeSettingsStorage(adapters.settingsStorage);
  const serviceContext = { database, settingsStorage, generateId, getCurrentTime };
  await finishPendingDeletion(serviceContext, adapters.fileSharing).catch(console.warn);
  const queryClient = createQueryClient();
  const reloadData = createDataReloader(queryClient);
  const syncEngine = createSyncEngine({
    context: serviceContext,
    cloudFileStore,
    connectivity,
    syncFileNameStorage,
    onStatusChange: setSyncStatus,
    onMerge: reloadData,
  });
  syncEngine.startSync();
  return { adapters, serviceContext, queryClient, syncEngine, reloadData };
}

export function stopRuntime({ serviceContext, syncEngine }: Runtime): Promise<void> {
  syncEngine.stopSync();
  return serviceContext.database.destroy();
}
