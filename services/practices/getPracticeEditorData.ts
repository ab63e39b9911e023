import { findRecord } from '@/database/reads';
import { sumBy } from '@/lib/collections';
import type { IsoDate } from '@/lib/dates';
import { getNewPracticeDate, getNextPlanDate } from '@/lib/practiceSchedule';
import { countPartners } from '@/services/jigeiko/partnerCount';
import type { ServiceContext } from '@/services/ServiceContext';
import { listSuburiCounts } from '@/services/suburi/suburiCounts';

import { listThemes } from './carryOver';
import { listPracticeTemplates } from './listPracticeTemplates';
import { getPracticeSchedule } from './schedule';
import { listSuggestionCandidates } from './suggestions';

export type PracticeEditorData = Awaited<ReturnType<typeof getPracticeEditorData>>;

/** What a new plan starts with. */
export type NewPlanOptions = { date?: IsoDate; themeText?: string };

async function getNewPlanDate(
  context: ServiceContext,
  { date, themeText }: NewPlanOptions,
): Promise<IsoDate> {
  if (date) return date;
  const schedule = await getPracticeSchedule(context);
  return themeText ? getNextPlanDate(schedule) : getNewPracticeDate(schedule);
}

/** `practice` is null for an unsaved `practiceId`; `date` and `themes` are then those of the new plan. */
export async function getPracticeEditorData(
  context: ServiceContext,
  practiceId: string,
  newPlanOptions: NewPlanOptions = {},
) {
  const practice = await findRecord(context, 'practices', practiceId);
  const date = practice?.date ?? (await getNewPlanDate(context, newPlanOptions));
  return {
    practice,
    date,
    themes: await listThemes(context, practice ?? { id: practiceId, date, status: 'planned' }),
    templates: practice ? [] : await listPracticeTemplates(context),
    suggestionCandidates: await listSuggestionCandidates(context),
    suburiTotal: sumBy(await listSuburiCounts(context, { practiceId }), (row) => row.count),
    partnerCount: await countPartners(context, practiceId),
  };
}
