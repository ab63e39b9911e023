import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { findPracticePageData } from '@/services/practices/findPracticePageData';

/** Stays enabled under other screens, so that the note field never offers outdated text for editing. */
export function usePracticePageData(practiceId: string) {
  return useServiceQuery(
    ['practicePage', practiceId],
    (context) => findPracticePageData(context, practiceId),
    { enabled: true },
  );
}
