import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/store/dialogStore';

/** Asks before Back or swipe-back discards changes. Returns a function that closes screens without asking. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isClosingRef = useRef(false);

  const confirmDiscard = () =>
    requestConfirmation({
      icon: 'edit-off',
      tone: 'danger',
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
    });

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isClosingRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (screenCount = 1) => {
    // After a slow save, the user may already have left this screen.
    if (!navigation.isFocused()) return;
    isClosingRef.current = true;
    navigation.dispatch(StackActions.pop(screenCount));
  };
}
