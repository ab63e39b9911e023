import { findRecord } from '@/database/reads';
import { sumBy } from '@/lib/collections';
import { selectPracticeJigeiko } from '@/services/jigeiko/jigeikoQueries';
import { getToday, type ServiceContext } from '@/services/ServiceContext';
import { listSuburiCounts } from '@/services/suburi/suburiCounts';

import { listThemes } from './carryOver';
import { listPracticeTemplates } from './listPracticeTemplates';
import { listThemeSuggestions } from './suggestions';

export type PracticeEditorData = Awaited<ReturnType<typeof getPracticeEditorData>>;

/** `practice` is null for an unsaved `practiceId`; `themes` then holds the copies for `newPlanDate`. */
export async function getPracticeEditorData(
  context: ServiceContext,
  practiceId: string,
  newPlanDate = getToday(context),
) {
  const practice = await findRecord(context, 'practices', practiceId);
  return {
    practice,
    themes: await listThemes(context, practice ?? { id: practiceId, date: newPlanDate, status: 'planned' }),
    templates: practice ? [] : await listPracticeTemplates(context),
    suggestions: practice?.status === 'reviewed' ? [] : await listThemeSuggestions(context),
    suburiTotal: sumBy(await listSuburiCounts(context, { practiceId }), (row) => row.count),
    partnerCount: (await selectPracticeJigeiko(context, practiceId).execute()).length,
  };
}
