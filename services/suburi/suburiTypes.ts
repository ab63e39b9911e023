import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import type { SuburiType } from '@/lib/schemas/entities';
import type { SuburiTypeInput } from '@/lib/schemas/forms';
import type { ServiceContext } from '@/services/ServiceContext';

/** Selects the types, tombstones included, in display order. */
export function selectSuburiTypes({ database }: ServiceContext) {
  return database.selectFrom('main.suburiTypes').selectAll().orderBy('sort').orderBy('createdAt');
}

export function listSuburiTypes(context: ServiceContext): Promise<SuburiType[]> {
  return selectSuburiTypes(context).where('deletedAt', 'is', null).execute();
}

export async function createSuburiType(
  context: ServiceContext,
  id: string,
  input: SuburiTypeInput,
): Promise<void> {
  const lastType = (await selectSuburiTypes(context).execute()).at(-1);
  await insertRecord(
    context,
    'suburiTypes',
    { ...input, builtin: false, sort: (lastType?.sort ?? -1) + 1 },
    id,
  );
}

export function updateSuburiType(
  context: ServiceContext,
  id: string,
  changes: Partial<SuburiTypeInput>,
): Promise<void> {
  return updateRecord(context, 'suburiTypes', id, changes);
}

/** The entries of the type stay in their sessions and totals. */
export function deleteSuburiType(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'suburiTypes', id);
}
