import type { ServiceContext } from '@/services/ServiceContext';
import { listSuburiCounts } from '@/services/suburi/suburiCounts';

import { getPracticeNoteText } from './practiceNotes';
import { selectPracticeSummaries } from './practiceSummaries';

/** Returns what Review and the practice page both show besides the themes, or null when the practice is deleted. */
export async function findPracticeDetail(context: ServiceContext, practiceId: string) {
  const practice = await selectPracticeSummaries(context)
    .where('practices.id', '=', practiceId)
    .executeTakeFirst();
  if (!practice) return null;
  return {
    practice,
    noteText: await getPracticeNoteText(context, practiceId),
    suburiCounts: (await listSuburiCounts(context, { practiceId })).filter(({ count }) => count > 0),
  };
}
