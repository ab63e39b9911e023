import { deleteRecord, insertRecord, runInTransaction, updateRecord } from '@/database/writes';
import { getNextOrder } from '@/lib/collections';
import type { JigeikoInput } from '@/lib/schemas/forms';
import { resolvePersonColumns } from '@/services/registry/resolveReferences';
import type { ServiceContext } from '@/services/ServiceContext';

import { getDefaultStance, selectPracticeJigeiko } from './jigeikoQueries';

export async function createJigeiko(
  context: ServiceContext,
  id: string,
  input: JigeikoInput & { practiceId: string },
): Promise<void> {
  const order = getNextOrder(await selectPracticeJigeiko(context, input.practiceId).execute());
  const personColumns = await resolvePersonColumns(context, input.personId);
  await insertRecord(context, 'jigeiko', { ...input, ...personColumns, order }, id);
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

export async function updateJigeiko(
  context: ServiceContext,
  id: string,
  changes: Partial<JigeikoInput>,
): Promise<void> {
  const personColumns = await resolvePersonColumns(context, changes.personId);
  await updateRecord(context, 'jigeiko', id, { ...changes, ...personColumns });
}

export function deleteJigeiko(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'jigeiko', id);
}
