import { sql, type Expression, type SqlBool } from 'kysely';

import { findRecord } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import { calculateAttempt } from '@/lib/grading';
import type { GradingInput } from '@/lib/schemas/forms';
import { assertDateNotAfterTomorrow, type ServiceContext } from '@/services/ServiceContext';

export type GradingSummary = Awaited<ReturnType<typeof listGradingSummaries>>[number];
export type GradingEditorData = Awaited<ReturnType<typeof getGradingEditorData>>;

function selectAttempts({ database }: ServiceContext) {
  return database.selectFrom('gradings').select(['id', 'dan', 'date', 'result', 'createdAt']);
}

/** Returns the live gradings that satisfy every condition, newest first, with what a list row shows. */
export async function listGradingSummaries(
  context: ServiceContext,
  conditions: Expression<SqlBool>[],
  limit: number,
) {
  const attempts = await selectAttempts(context).execute();
  const gradings = await selectAttempts(context)
    .select('venue')
    .where(({ and }) => and(conditions))
    .orderBy(sql`date desc, createdAt desc, id desc`)
    .limit(limit)
    .execute();
  return gradings.map((grading) => ({
    ...grading,
    recordType: 'grading' as const,
    attemptNumber: calculateAttempt(grading, attempts).attemptNumber,
  }));
}

/** `grading` is null for an unsaved `id`. */
export async function getGradingEditorData(context: ServiceContext, id: string) {
  const otherGradings = await selectAttempts(context).where('id', '!=', id).execute();
  return { grading: await findRecord(context, 'gradings', id), otherGradings };
}

export async function createGrading(context: ServiceContext, id: string, input: GradingInput): Promise<void> {
  assertDateNotAfterTomorrow(context, input.date);
  await insertRecord(context, 'gradings', input, id);
}

export async function updateGrading(
  context: ServiceContext,
  id: string,
  changes: Partial<GradingInput>,
): Promise<void> {
  if (changes.date) assertDateNotAfterTomorrow(context, changes.date);
  await updateRecord(context, 'gradings', id, changes);
}

export function deleteGrading(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'gradings', id);
}
