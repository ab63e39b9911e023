import { useTranslation } from 'react-i18next';

import { MissingRecordError } from '@/database/writes';
import type { ServiceContext } from '@/services/ServiceContext';
import { reportFailure } from '@/store/toastStore';

import { useRuntime } from './useRuntime';

type MutationResult<Data> = { isSuccess: true; data: Data } | { isSuccess: false };

/**
 * Binds a service that writes. On success the returned function schedules a sync and waits for the focused
 * screen's queries to refetch; on failure it shows an error toast. It never rejects.
 */
export function useServiceMutation<Arguments extends unknown[], Data>(
  service: (context: ServiceContext, ...serviceArguments: Arguments) => Promise<Data>,
) {
  const { serviceContext, syncEngine, reloadData } = useRuntime();
  const { t } = useTranslation();

  return async (...serviceArguments: Arguments): Promise<MutationResult<Data>> => {
    try {
      const data = await service(serviceContext, ...serviceArguments);
      syncEngine.scheduleSync();
      await reloadData();
      return { isSuccess: true, data };
    } catch (error) {
      reportFailure(
        error,
        error instanceof MissingRecordError ? t('errors.missingTitle') : t('errors.saveFailed'),
      );
      return { isSuccess: false };
    }
  };
}
