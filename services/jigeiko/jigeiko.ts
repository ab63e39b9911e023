import { defineTransaction } from '@/database/defineTransaction';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { getNextOrder } from '@/lib/collections';
import type { JigeikoInput } from '@/lib/schemas/forms';
import type { ServiceContext } from '@/services/ServiceContext';

import { getDefaultStance, selectPracticeJigeiko } from './jigeikoQueries';

export async function createJigeiko(
  context: ServiceContext,
  id: string,
  input: JigeikoInput & { practiceId: string },
): Promise<void> {
  const order = getNextOrder(await selectPracticeJigeiko(context, input.practiceId).execute());
  await insertRecord(context, 'jigeiko', { ...input, order }, id);
}

/** Appends one entry per person, each with that person's default stance, and returns the entries' ids. */
export const addPartners = defineTransaction(
  async (context: ServiceContext, practiceId: string, personIds: string[]) => {
    const entryIds: string[] = [];
    for (const personId of personIds) {
      const id = context.generateId();
      const stance = await getDefaultStance(context, personId);
      await createJigeiko(context, id, { practiceId, personId, stance, notes: '', advice: '' });
      entryIds.push(id);
    }
    return entryIds;
  },
);

export async function updateJigeiko(
  context: ServiceContext,
  id: string,
  changes: Partial<JigeikoInput>,
): Promise<void> {
  await updateRecord(context, 'jigeiko', id, changes);
}

export function deleteJigeiko(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'jigeiko', id);
}
