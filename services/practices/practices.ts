import { defineTransaction } from '@/database/defineTransaction';
import { getRecord } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import type { IsoDate } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';
import type { PracticeInput } from '@/lib/schemas/forms';
import { assertDateNotAfterTomorrow, type ServiceContext } from '@/services/ServiceContext';
import { updateSuburiDates } from '@/services/suburi/suburiCounts';

import { applyCarryOverToPlan, findLatestReviewedPractice } from './carryOver';
import { appendThemes, listThemes, saveThemeEdits } from './themes';

export const UNLINKED_WORKOUT_FIELDS = { workoutId: null, avgHr: null, maxHr: null, kcal: null };

/** Creates a planned practice. The caller includes the result of buildCarriedThemes in `input.themes`. */
export const createPractice = defineTransaction(
  async (context: ServiceContext, id: string, input: PracticeInput) => {
    const { themes, ...fields } = input;
    await insertRecord(
      context,
      'practices',
      { ...fields, ...UNLINKED_WORKOUT_FIELDS, status: 'planned', reviewedAt: null },
      id,
    );
    await appendThemes(context, id, themes);
  },
);

/** A plan that moves from before the latest reviewed practice to on or after it starts to follow that practice. */
async function applyCarryOverToMovedPlan(
  context: ServiceContext,
  plan: Practice,
  newDate: IsoDate,
): Promise<void> {
  const source = await findLatestReviewedPractice(context);
  if (source && plan.date < source.date && source.date <= newDate) {
    await applyCarryOverToPlan(context, await listThemes(context, source.id), plan.id);
  }
}

/** `previousValues.themes` is the list that `changes.themes` was edited from; it defaults to the stored list. */
export const updatePractice = defineTransaction(
  async (
    context: ServiceContext,
    id: string,
    changes: Partial<PracticeInput>,
    previousValues?: Pick<PracticeInput, 'themes'>,
  ) => {
    const { date, themes } = changes;
    const practice = await getRecord(context, 'practices', id);
    if (date && practice.status === 'reviewed') assertDateNotAfterTomorrow(context, date);
    await updateRecord(context, 'practices', id, changes);
    if (themes) {
      const previousThemes = previousValues?.themes ?? (await listThemes(context, id));
      await saveThemeEdits(context, id, previousThemes, themes);
    }
    if (date) await updateSuburiDates(context, id, date);
    if (date && practice.status === 'planned') await applyCarryOverToMovedPlan(context, practice, date);
  },
);

export function deletePractice(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'practices', id);
}
