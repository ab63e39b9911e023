import { defineTransaction } from '@/database/defineTransaction';
import { getRecord } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { EMPTY_METRICS } from '@/lib/fillMetrics';
import type { PracticeInput } from '@/lib/schemas/forms';
import { assertDateNotAfterTomorrow, type ServiceContext } from '@/services/ServiceContext';
import { updateSuburiDates } from '@/services/suburi/suburiCounts';

import { saveThemeEdits, storeCopiesFromSource } from './themes';

export const UNLINKED_WORKOUT_FIELDS = { workoutId: null, ...EMPTY_METRICS };

async function saveThemes(
  context: ServiceContext,
  id: string,
  { themeEdits = [], newThemeText }: Partial<PracticeInput>,
) {
  const edits = newThemeText ? [...themeEdits, { id: context.generateId(), text: newThemeText }] : themeEdits;
  await saveThemeEdits(context, await getRecord(context, 'practices', id), edits);
}

/** Creates a planned practice. */
export const createPractice = defineTransaction(
  async (context: ServiceContext, id: string, input: PracticeInput) => {
    await insertRecord(
      context,
      'practices',
      { ...input, ...UNLINKED_WORKOUT_FIELDS, status: 'planned', reviewedAt: null },
      id,
    );
    await saveThemes(context, id, input);
  },
);

export const updatePractice = defineTransaction(
  async (context: ServiceContext, id: string, changes: Partial<PracticeInput>) => {
    const { status } = await getRecord(context, 'practices', id);
    if (changes.date && status === 'reviewed') assertDateNotAfterTomorrow(context, changes.date);
    await updateRecord(context, 'practices', id, changes);
    if (changes.date) await updateSuburiDates(context, id, changes.date);
    await saveThemes(context, id, changes);
  },
);

export const deletePractice = defineTransaction(async (context: ServiceContext, id: string) => {
  const practice = await getRecord(context, 'practices', id);
  if (practice.status === 'reviewed') await storeCopiesFromSource(context, practice);
  await deleteRecord(context, 'practices', id);
});
