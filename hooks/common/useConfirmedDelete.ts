import { useTranslation } from 'react-i18next';

import type { ServiceContext } from '@/services/ServiceContext';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useServiceMutation } from './useServiceMutation';

export type DeletePrompt = { title: string; message: string };

/** Returns a function that asks, deletes `target`, and resolves to true when it was deleted. */
export function useConfirmedDelete<Target>(
  service: (context: ServiceContext, target: Target) => Promise<void>,
) {
  const { t } = useTranslation();
  const deleteTarget = useServiceMutation(service);

  return async (target: Target, prompt: DeletePrompt): Promise<boolean> => {
    const confirmLabel = t('common.delete');
    if (!(await requestConfirmation({ ...prompt, icon: 'delete-outline', tone: 'danger', confirmLabel })))
      return false;
    const { isSuccess } = await deleteTarget(target);
    if (isSuccess) showToast('success', t('common.deletedToast'));
    return isSuccess;
  };
}
