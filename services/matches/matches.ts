import { sql, type Expression, type SqlBool } from 'kysely';

import { findRecord } from '@/database/reads';
import { deleteRecord, insertRecord, updateRecord } from '@/database/writes';
import type { Bout } from '@/lib/schemas/entities';
import type { MatchInput } from '@/lib/schemas/forms';
import { assertDateNotAfterTomorrow, type ServiceContext } from '@/services/ServiceContext';

import { listBouts } from './bouts';

export type MatchSummary = Awaited<ReturnType<typeof listMatchSummaries>>[number];
export type MatchEditorData = Awaited<ReturnType<typeof getMatchEditorData>>;

function buildBoutCountExpression(result: Bout['result']) {
  return sql<number>`(select count(*) from bouts where matchId = matches.id and result = ${result})`;
}

/** Returns the live matches that satisfy every condition, newest first, with what a list row shows. */
export async function listMatchSummaries(
  { database }: ServiceContext,
  conditions: Expression<SqlBool>[],
  limit: number,
) {
  const matches = await database
    .selectFrom('matches')
    .selectAll()
    .select([
      buildBoutCountExpression('win').as('winCount'),
      buildBoutCountExpression('loss').as('lossCount'),
      buildBoutCountExpression('draw').as('drawCount'),
    ])
    .where(({ and }) => and(conditions))
    .orderBy(sql`date desc, createdAt desc, id desc`)
    .limit(limit)
    .execute();
  return matches.map((match) => ({ ...match, recordType: 'match' as const }));
}

/** `match` is null for an unsaved `id`. */
export async function getMatchEditorData(context: ServiceContext, id: string) {
  return { match: await findRecord(context, 'matches', id), bouts: await listBouts(context, id) };
}

export async function createMatch(context: ServiceContext, id: string, input: MatchInput): Promise<void> {
  assertDateNotAfterTomorrow(context, input.date);
  await insertRecord(context, 'matches', input, id);
}

export async function updateMatch(
  context: ServiceContext,
  id: string,
  changes: Partial<MatchInput>,
): Promise<void> {
  if (changes.date) assertDateNotAfterTomorrow(context, changes.date);
  await updateRecord(context, 'matches', id, changes);
}

export function deleteMatch(context: ServiceContext, id: string): Promise<void> {
  return deleteRecord(context, 'matches', id);
}
