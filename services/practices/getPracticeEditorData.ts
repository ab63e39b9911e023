import { findRecord } from '@/database/reads';
import { sumBy } from '@/lib/collections';
import { selectPracticeJigeiko } from '@/services/jigeiko/jigeikoQueries';
import type { ServiceContext } from '@/services/ServiceContext';
import { listSuburiCounts } from '@/services/suburi/suburiCounts';

import { buildCarriedThemes } from './carryOver';
import { listPracticeTemplates } from './listPracticeTemplates';
import { listThemeSuggestions } from './suggestions';
import { listThemes } from './themes';

export type PracticeEditorData = Awaited<ReturnType<typeof getPracticeEditorData>>;

/** `practice` is null for an unsaved `practiceId`; `themes` then holds the carried copies. */
export async function getPracticeEditorData(context: ServiceContext, practiceId: string) {
  const practice = await findRecord(context, 'practices', practiceId);
  return {
    practice,
    themes: practice ? await listThemes(context, practiceId) : await buildCarriedThemes(context, practiceId),
    templates: practice ? [] : await listPracticeTemplates(context),
    suggestions: practice?.status === 'reviewed' ? [] : await listThemeSuggestions(context),
    suburiTotal: sumBy(await listSuburiCounts(context, { practiceId }), (row) => row.count),
    partnerCount: (await selectPracticeJigeiko(context, practiceId).execute()).length,
  };
}
