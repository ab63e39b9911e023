import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export type QueryState = { data: unknown; isError: boolean; refetch(): unknown };

/** What a query without data shows: an error with Retry, a deleted-record notice for null, or a skeleton. */
export function QueryFallback({ query, cardCount }: { query: QueryState; cardCount?: number }) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('errors.loadTitle')}
        message={t('errors.loadMessage')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon="delete-outline"
        tone="neutral"
        title={t('errors.missingTitle')}
        message={t('errors.missingMessage')}
      />
    );
  }
  return <Skeleton cardCount={cardCount} />;
}
