import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { HomeHeader } from '@/components/home/HomeHeader';

type ErrorScreenProps = { cause: 'startup' | 'crash'; onRetry(): void };

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps) {
  const { t } = useTranslation();

  useEffect(() => void hideAsync(), []);

  return (
    <Screen header={<HomeHeader />}>
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t(`errors.${cause}Title`)}
        message={cause === 'startup' ? t('errors.startupMessage') : t('errors.loadMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
