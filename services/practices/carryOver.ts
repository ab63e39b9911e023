import { deleteRecord, updateRecord } from '@/database/writes';
import { calculateCarryOverChanges, filterUnmetThemes } from '@/lib/carryOver';
import type { IsoDate } from '@/lib/dates';
import type { ServiceContext } from '@/services/ServiceContext';

import { appendThemes, listThemes, type PracticeTheme } from './themes';

/** Selects the reviewed practices, latest first. */
export function selectReviewedPractices({ database }: ServiceContext) {
  return database
    .selectFrom('practices')
    .select(['id', 'date', 'reviewedAt'])
    .where('status', '=', 'reviewed')
    .orderBy('date', 'desc')
    .orderBy('reviewedAt', 'desc');
}

export function findLatestReviewedPractice(context: ServiceContext) {
  return selectReviewedPractices(context).limit(1).executeTakeFirst();
}

/** Returns the unsaved copies that the new practice `practiceId` starts with. Their ids are stable across calls. */
export async function buildCarriedThemes(
  context: ServiceContext,
  practiceId: string,
): Promise<PracticeTheme[]> {
  const source = await findLatestReviewedPractice(context);
  if (!source) return [];
  return filterUnmetThemes(await listThemes(context, source.id)).map((theme, order) => ({
    id: `${practiceId}-${order}`,
    text: theme.text,
    rating: 'none',
    carriedFromId: theme.id,
    order,
    carryCount: theme.carryCount + 1,
    carriedSinceDate: theme.carriedSinceDate ?? source.date,
  }));
}

export async function applyCarryOverToPlan(
  context: ServiceContext,
  sourceThemes: PracticeTheme[],
  planId: string,
): Promise<void> {
  for (const change of calculateCarryOverChanges(sourceThemes, await listThemes(context, planId))) {
    switch (change.type) {
      case 'insert':
        await appendThemes(context, planId, [{ ...change, id: context.generateId() }]);
        break;
      case 'relink':
        await updateRecord(context, 'themes', change.themeId, { carriedFromId: change.carriedFromId });
        break;
      case 'delete':
        await deleteRecord(context, 'themes', change.themeId);
        break;
    }
  }
}

/** Updates every plan that is dated on or after `sourceDate`. */
export async function applyCarryOverToPlans(
  context: ServiceContext,
  sourceThemes: PracticeTheme[],
  sourceDate: IsoDate,
): Promise<void> {
  const plans = await context.database
    .selectFrom('practices')
    .select('id')
    .where('status', '=', 'planned')
    .where('date', '>=', sourceDate)
    .execute();
  for (const plan of plans) await applyCarryOverToPlan(context, sourceThemes, plan.id);
}
