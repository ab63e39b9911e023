import type { IsoDate } from '@/lib/dates';
import { toThemeKey } from '@/lib/themeKey';
import { listThemes } from '@/services/practices/carryOver';
import { buildRatedCondition } from '@/services/practices/practiceConditions';
import { updatePractice } from '@/services/practices/practices';
import { selectPlansFrom } from '@/services/practices/practiceSummaries';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

export type NextPlan = { id: string; date: IsoDate; hasTheme: boolean };

/**
 * Returns the earliest plan from today, and whether it shows the theme `text`. It skips a plan that has a
 * rating, because that practice has taken place and is under review.
 */
export async function findNextPlan(context: ServiceContext, text: string): Promise<NextPlan | null> {
  const plan = await selectPlansFrom(context, getToday(context))
    .where((builder) => builder.not(buildRatedCondition()))
    .limit(1)
    .executeTakeFirst();
  if (!plan) return null;
  const themeKeys = (await listThemes(context, plan)).map(({ themeKey }) => themeKey);
  return { id: plan.id, date: plan.date, hasTheme: themeKeys.includes(toThemeKey(text)) };
}

/** Does nothing when the plan already shows the theme. */
export function addThemeToPlan(context: ServiceContext, planId: string, text: string): Promise<void> {
  return updatePractice(context, planId, { themeEdits: [{ id: context.generateId(), text }] });
}
