import { deleteRecord, insertRecord, runInTransaction, updateRecord } from '@/database/writes';
import { getNextOrder } from '@/lib/collections';
import type { JigeikoInput } from '@/lib/schemas/forms';
import { resetDeletedPerson } from '@/services/registry/referenceChanges';
import type { ServiceContext } from '@/services/ServiceContext';

import { getDefaultStance, selectPracticeJigeiko } from './jigeikoQueries';

export async function createJigeiko(
  context: ServiceContext,
  id: string,
  input: JigeikoInput & { practiceId: string },
): Promise<void> {
  const order = getNextOrder(await selectPracticeJigeiko(context, input.practiceId).execute());
  await insertRecord(context, 'jigeiko', { ...input, deletedPersonId: null, order }, id);
}

/** Appends one entry per person, each with that person's default stance. */
export function addPartners(context: ServiceContext, practiceId: string, personIds: string[]): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    for (const personId of personIds) {
      const stance = await getDefaultStance(transaction, personId);
      await createJigeiko(transaction, context.generateId(), {
        practiceId,
        personId,
        stance,
        notes: '',
        advice: '',
      });
    }
  });
}

export function updateJigeiko(
  context: ServiceContext,
  id: string,
  changes: Partial<JigeikoInput>,
): Promise<void> {
  return updateRecord(context, 'jigeiko', id, resetDeletedPerson(changes));
}

export function deleteJigeiko(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'jigeiko', id);
}
