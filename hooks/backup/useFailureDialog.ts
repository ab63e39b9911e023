import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/store/dialogStore';

/** Like reportFailure, for a message that is too long to read in a toast. */
export function useFailureDialog() {
  const { t } = useTranslation();
  return (error: unknown, title: string, message: string): void => {
    console.warn(error);
    void requestConfirmation({
      icon: 'error-outline',
      tone: 'warning',
      title,
      message,
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  };
}
