import { defineTransaction } from '@/database/defineTransaction';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { getNextOrder } from '@/lib/collections';
import type { JigeikoInput } from '@/lib/schemas/forms';
import type { ServiceContext } from '@/services/ServiceContext';

import { getDefaultStance, listPracticeJigeiko } from './jigeikoQueries';

/** Appends one entry per person, each with that person's default stance, and returns the entries' ids. */
export const addPartners = defineTransaction(
  async (context: ServiceContext, practiceId: string, personIds: string[]) => {
    const firstOrder = getNextOrder(await listPracticeJigeiko(context, practiceId));
    const entryIds: string[] = [];
    for (const [index, personId] of personIds.entries()) {
      const id = context.generateId();
      const stance = await getDefaultStance(context, personId, id);
      const fields = { practiceId, personId, stance, notes: '', advice: '', order: firstOrder + index };
      await insertRecord(context, 'jigeiko', fields, id);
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
