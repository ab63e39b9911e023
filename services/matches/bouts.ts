import { findRecord } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { getNextOrder } from '@/lib/collections';
import type { BoutInput } from '@/lib/schemas/forms';
import type { ServiceContext } from '@/services/ServiceContext';

export type BoutSummary = Awaited<ReturnType<typeof listBouts>>[number];
export type BoutEditorData = Awaited<ReturnType<typeof getBoutEditorData>>;

export function listBouts({ database }: ServiceContext, matchId: string) {
  return database
    .selectFrom('bouts')
    .leftJoin('persons', 'persons.id', 'bouts.personId')
    .selectAll('bouts')
    .select('persons.name as personName')
    .where('matchId', '=', matchId)
    .orderBy('bouts.order')
    .orderBy('bouts.createdAt')
    .execute();
}

/** `bout` is null for an unsaved `id`. A new bout takes the team position of the previous one. */
export async function getBoutEditorData(context: ServiceContext, id: string, matchId: string) {
  const teamPosition = (await listBouts(context, matchId)).at(-1)?.teamPosition ?? null;
  const defaults: BoutInput = { personId: null, result: 'draw', scored: [], conceded: [], teamPosition };
  return { bout: await findRecord(context, 'bouts', id), defaults };
}

export async function createBout(
  context: ServiceContext,
  id: string,
  input: BoutInput & { matchId: string },
): Promise<void> {
  const order = getNextOrder(await listBouts(context, input.matchId));
  await insertRecord(context, 'bouts', { ...input, order }, id);
}

export async function updateBout(
  context: ServiceContext,
  id: string,
  changes: Partial<BoutInput>,
): Promise<void> {
  await updateRecord(context, 'bouts', id, changes);
}

export function deleteBout(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'bouts', id);
}
