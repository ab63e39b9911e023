import { hideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/backup/ExportRow';
import { RowGroup } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { HomeHeader } from '@/components/home/HomeHeader';
import { useBackup } from '@/hooks/backup/useBackup';

type RetryProps = { onRetry(): void };
type ErrorScreenProps = RetryProps & { title: string; message: string; children?: ReactNode };

function ErrorScreen({ title, message, onRetry, children }: ErrorScreenProps) {
  const { t } = useTranslation();

  useEffect(() => void hideAsync(), []);

  return (
    <Screen header={<HomeHeader />}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={title}
        message={message}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      {children}
    </Screen>
  );
}

/** Shown when the database does not open. */
export function StartupErrorScreen({ onRetry }: RetryProps) {
  const { t } = useTranslation();
  return (
    <ErrorScreen title={t('errors.startupTitle')} message={t('errors.startupMessage')} onRetry={onRetry} />
  );
}

/** Shown when a screen throws. The database is open, so the user can still export the log. */
export function CrashScreen({ onRetry }: RetryProps) {
  const { t } = useTranslation();
  const backup = useBackup();
  return (
    <ErrorScreen title={t('errors.crashTitle')} message={t('errors.loadMessage')} onRetry={onRetry}>
      <RowGroup>
        <ExportRow backup={backup} subtitle={t('backup.exportAfterCrash')} />
      </RowGroup>
    </ErrorScreen>
  );
}
