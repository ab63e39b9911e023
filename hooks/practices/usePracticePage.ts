import { useNavigation } from '@react-navigation/native';

import { useConfirmedDelete } from '@/hooks/common/useConfirmedDelete';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { useDeletePrompts } from '@/hooks/log/useDeletePrompts';
import type { Practice } from '@/lib/schemas/entities';
import { findPracticePageData } from '@/services/practices/findPracticePageData';
import { deletePractice } from '@/services/practices/practices';

/** Stays enabled under other screens, so that the note field never offers outdated text for editing. */
export function usePracticePageData(practiceId: string) {
  return useServiceQuery(
    ['practicePage', practiceId],
    (context) => findPracticePageData(context, practiceId),
    { enabled: true },
  );
}

export function useDeletePractice(practice: Practice) {
  const navigation = useNavigation();
  const confirmAndDelete = useConfirmedDelete(deletePractice);
  const prompt = useDeletePrompts().getPracticePrompt(practice);
  return async () => {
    if ((await confirmAndDelete(practice.id, prompt)) && navigation.isFocused()) navigation.goBack();
  };
}
