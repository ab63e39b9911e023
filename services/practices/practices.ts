import { getRecord } from '@/database/reads';
import { deleteRecord, insertRecord, runInTransaction, updateRecord } from '@/database/writes';
import type { IsoDate } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';
import type { PracticeInput } from '@/lib/schemas/forms';
import { resolveDojoColumns } from '@/services/registry/resolveReferences';
import { assertDateNotAfterTomorrow, type ServiceContext } from '@/services/ServiceContext';
import { updateSuburiDates } from '@/services/suburi/suburiCounts';

import { applyCarryOverToPlan, findLatestReviewedPractice } from './carryOver';
import { appendThemes, listThemes, saveThemeEdits } from './themes';

export const UNLINKED_WORKOUT_FIELDS = { workoutId: null, avgHr: null, maxHr: null, kcal: null };

/** Creates a planned practice. The caller includes the result of buildCarriedThemes in `input.themes`. */
export function createPractice(context: ServiceContext, id: string, input: PracticeInput): Promise<void> {
  const { themes, ...fields } = input;
  return runInTransaction(context, async (transaction) => {
    const dojoColumns = await resolveDojoColumns(transaction, fields.dojoId);
    await insertRecord(
      transaction,
      'practices',
      { ...fields, ...UNLINKED_WORKOUT_FIELDS, ...dojoColumns, status: 'planned', reviewedAt: null },
      id,
    );
    await appendThemes(transaction, id, themes);
  });
}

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
export function updatePractice(
  context: ServiceContext,
  id: string,
  changes: Partial<PracticeInput>,
  previousValues?: Pick<PracticeInput, 'themes'>,
): Promise<void> {
  const { date, startTime, durationMin, dojoId, isVisiting, themes } = changes;
  return runInTransaction(context, async (transaction) => {
    const practice = await getRecord(transaction, 'practices', id);
    if (date && practice.status === 'reviewed') assertDateNotAfterTomorrow(transaction, date);
    const dojoColumns = await resolveDojoColumns(transaction, dojoId);
    await updateRecord(transaction, 'practices', id, {
      date,
      startTime,
      durationMin,
      isVisiting,
      ...dojoColumns,
    });
    if (themes) {
      const previousThemes = previousValues?.themes ?? (await listThemes(transaction, id));
      await saveThemeEdits(transaction, id, previousThemes, themes);
    }
    if (date) await updateSuburiDates(transaction, id, date);
    if (date && practice.status === 'planned') await applyCarryOverToMovedPlan(transaction, practice, date);
  });
}

export function deletePractice(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'practices', id);
}
