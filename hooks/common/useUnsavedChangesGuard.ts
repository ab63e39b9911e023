import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type StackActionType,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/store/dialogStore';

/**
 * Asks before Back or swipe-back discards changes, and calls `onCancel` when the user leaves that way.
 * Returns a function that closes screens without either.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean, onCancel?: () => void) {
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
    if (!isClosingRef.current) {
      if (!(await confirmDiscard())) return;
      onCancel?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (hasUnsavedChanges) return;
    return navigation.addListener('beforeRemove', () => {
      if (!isClosingRef.current) onCancel?.();
    });
  }, [hasUnsavedChanges, navigation, onCancel]);

  return (action: StackActionType = StackActions.pop()) => {
    // After a slow save, the user may already have left this screen.
    if (!navigation.isFocused()) return;
    isClosingRef.current = true;
    navigation.dispatch(action);
  };
}
