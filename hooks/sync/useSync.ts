import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/common/useRuntime';
import type { SyncPauseReason } from '@/services/sync/SyncStatus';
import { requestConfirmation } from '@/store/dialogStore';
import { useSyncStatusStore } from '@/store/syncStatusStore';
import { reportFailure } from '@/store/toastStore';

export function useSync() {
  const { t } = useTranslation();
  const { adapters, syncEngine } = useRuntime();
  const status = useSyncStatusStore((state) => state.status);
  const provider = t(`sync.providers.${adapters.cloudFileStore.provider}`);

  const confirmUpload = () =>
    requestConfirmation({
      icon: 'cloud-upload',
      tone: 'accent',
      title: t('sync.enableTitle'),
      message: t(`sync.enableMessages.${adapters.cloudFileStore.provider}`),
      confirmLabel: t('sync.enableConfirm'),
    });

  async function setSyncEnabled(isEnabled: boolean) {
    try {
      if (!isEnabled) await syncEngine.disableSync();
      else if (await confirmUpload()) await syncEngine.enableSync();
    } catch (error) {
      reportFailure(error, t('errors.saveFailed'));
    }
  }

  return {
    status,
    provider,
    setSyncEnabled,
    retrySync: syncEngine.retrySync,
    formatPauseReason: (reason: SyncPauseReason) => t(`sync.reasons.${reason}`, { provider }),
  };
}
