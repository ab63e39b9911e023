import { sql, type SqlBool } from 'kysely';

import type { ServiceContext } from '@/services/ServiceContext';
import { listSuburiCounts } from '@/services/suburi/suburiCounts';

import { listThemes } from './carryOver';
import { getPracticeNoteText } from './practiceNotes';
import { listPracticeSummaries } from './practiceSummaries';

/** Returns what Review and the practice page both show, or null when the practice is deleted. */
export async function findPracticeDetail(context: ServiceContext, practiceId: string) {
  const [practice] = await listPracticeSummaries(context, [sql<SqlBool>`practices.id = ${practiceId}`]);
  if (!practice) return null;
  return {
    practice,
    themes: await listThemes(context, practice),
    noteText: await getPracticeNoteText(context, practiceId),
    suburiCounts: (await listSuburiCounts(context, { practiceId })).filter(({ count }) => count > 0),
  };
}
