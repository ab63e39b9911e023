import { StackActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';

import { useConfirmedDelete } from '@/hooks/common/useConfirmedDelete';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import type { Practice } from '@/lib/schemas/entities';
import { deletePractice } from '@/services/practices/practices';

/** Returns the number of stacked screens from the first screen of `practiceId` up to and including this one. */
export function usePracticeScreenCount(practiceId: string): number {
  const routeKey = useRoute().key;
  return useNavigationState(({ routes }) => {
    const firstIndex = routes.findIndex(
      ({ key, params }) =>
        key === routeKey || (params && 'practiceId' in params && params.practiceId === practiceId),
    );
    return routes.findIndex(({ key }) => key === routeKey) - firstIndex + 1;
  });
}

/** Returns a function that closes every screen of `practiceId`, unless the user has already left this one. */
export function useClosePracticeScreens(practiceId: string): () => void {
  const navigation = useNavigation();
  const screenCount = usePracticeScreenCount(practiceId);
  return () => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(screenCount));
  };
}

/** Returns a function that asks, deletes `practice` and closes its screens. */
export function useDeletePractice(practice: Pick<Practice, 'id' | 'date'>): () => Promise<void> {
  const closeScreens = useClosePracticeScreens(practice.id);
  const confirmAndDelete = useConfirmedDelete(deletePractice);
  const prompt = useDeletePrompts().getPracticePrompt(practice);
  return async () => {
    if (await confirmAndDelete(practice.id, prompt)) closeScreens();
  };
}
