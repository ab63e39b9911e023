import type { QueryClient } from '@tanstack/react-query';

import type { Runtime } from '@/hooks/common/useRuntime';
import { DATABASE_QUERY_KEY } from '@/hooks/common/useServiceQuery';

export function createDataReloader(queryClient: QueryClient): Runtime['reloadData'] {
  let latestReload: Promise<void>;

  async function restartQueries() {
    const filters = { queryKey: [DATABASE_QUERY_KEY] };
    // A read that started before the write would otherwise be stored as fresh.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  }

  /** A later reload cancels the queries of an earlier one, which then resolves while the data is still old. */
  async function waitForLatestReload() {
    const reload = latestReload;
    await reload;
    if (reload !== latestReload) await waitForLatestReload();
  }

  return () => {
    latestReload = restartQueries();
    return waitForLatestReload();
  };
}
