// A sync can delete the chosen dojo or person while an editor is open; its id then goes to the deleted column.
import { findRecord } from '@/database/reads';
import type { ServiceContext } from '@/services/ServiceContext';

/** Returns the values of the live and the deleted column. An undefined `id` changes neither. */
async function splitReference<Id extends string | null | undefined>(
  context: ServiceContext,
  tableName: 'dojos' | 'persons',
  id: Id,
): Promise<[Id | null, Id | null]> {
  if (!id) return [id, id];
  return (await findRecord(context, tableName, id))?.deletedAt ? [null, id] : [id, null];
}

export async function resolveDojoColumns<Id extends string | null | undefined>(
  context: ServiceContext,
  id: Id,
) {
  const [dojoId, deletedDojoId] = await splitReference(context, 'dojos', id);
  return { dojoId, deletedDojoId };
}

export async function resolvePersonColumns<Id extends string | null | undefined>(
  context: ServiceContext,
  id: Id,
) {
  const [personId, deletedPersonId] = await splitReference(context, 'persons', id);
  return { personId, deletedPersonId };
}
