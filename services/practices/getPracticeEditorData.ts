import { sql } from 'kysely';

import { findRecord } from '@/database/reads';
import { sumBy } from '@/lib/collections';
import type { PracticeTemplate } from '@/lib/practiceDefaults';
import { selectPracticeJigeiko } from '@/services/jigeiko/jigeikoQueries';
import type { ServiceContext } from '@/services/ServiceContext';
import { listSuburiCounts } from '@/services/suburi/suburiCounts';

import { buildCarriedThemes } from './carryOver';
import { listThemeSuggestions } from './suggestions';
import { listThemes } from './themes';

export type PracticeEditorData = Awaited<ReturnType<typeof getPracticeEditorData>>;

/** Returns the latest non-visiting practice of each weekday, newest first. */
async function listPracticeTemplates({ database }: ServiceContext): Promise<PracticeTemplate[]> {
  // With max(), SQLite takes the other columns from the row that has the maximum.
  const { rows } = await sql<PracticeTemplate>`
    select date, startTime, durationMin, dojoId, max(date || coalesce(startTime, '')) as latestStart
    from practices where deletedAt is null and not isVisiting
    group by strftime('%w', date) order by latestStart desc
  `.execute(database);
  return rows;
}

/** `practice` is null for an unsaved `practiceId`; `themes` then holds the carried copies. */
export async function getPracticeEditorData(context: ServiceContext, practiceId: string) {
  const practice = await findRecord(context, 'practices', practiceId);
  return {
    practice,
    themes: practice ? await listThemes(context, practiceId) : await buildCarriedThemes(context),
    templates: practice ? [] : await listPracticeTemplates(context),
    suggestions: practice?.status === 'reviewed' ? [] : await listThemeSuggestions(context),
    suburiTotal: sumBy(await listSuburiCounts(context, { practiceId }), (row) => row.count),
    partnerCount: (await selectPracticeJigeiko(context, practiceId).execute()).length,
  };
}
