import { getRecord } from '@/database/reads';
import type { IsoDate } from '@/lib/dates';
import { calculateReunionYears } from '@/lib/reunion';
import type { Stance } from '@/lib/schemas/entities';
import type { ServiceContext } from '@/services/ServiceContext';

import { buildPartnerCountExpression } from './partnerCount';

export type JigeikoListData = NonNullable<Awaited<ReturnType<typeof findJigeikoListData>>>;
export type JigeikoSummary = JigeikoListData['entries'][number];
export type JigeikoEditorData = Awaited<ReturnType<typeof getJigeikoEditorData>>;

export function listPracticeJigeiko({ database }: ServiceContext, practiceId: string) {
  return database
    .selectFrom('jigeiko')
    .leftJoin('persons', 'persons.id', 'jigeiko.personId')
    .selectAll('jigeiko')
    .select(['persons.name as personName', 'persons.rank as personRank'])
    .where('jigeiko.practiceId', '=', practiceId)
    .orderBy('jigeiko.order')
    .orderBy('jigeiko.createdAt')
    .execute();
}

/** Selects the live jigeiko with one person in live practices, newest first. */
export function selectPersonJigeiko({ database }: ServiceContext, personId: string | null) {
  // `cross join` makes practices the outer loop, in date index order, so a limit ends the scan early.
  return database
    .selectFrom('practices')
    .crossJoin('jigeiko')
    .whereRef('jigeiko.practiceId', '=', 'practices.id')
    .select(['practices.date', 'jigeiko.stance', 'jigeiko.advice'])
    .where('jigeiko.personId', '=', personId)
    .orderBy('practices.date', 'desc')
    .orderBy('practices.startTime', 'desc')
    .orderBy('jigeiko.order', 'desc');
}

function selectPreviousJigeiko(context: ServiceContext, personId: string | null, practiceDate: IsoDate) {
  return selectPersonJigeiko(context, personId).where('practices.date', '<', practiceDate).limit(1);
}

async function getReunionYears(context: ServiceContext, personId: string | null, practiceDate: IsoDate) {
  const previousEntry = await selectPreviousJigeiko(context, personId, practiceDate).executeTakeFirst();
  return calculateReunionYears(previousEntry?.date ?? null, practiceDate);
}

/** Also returns a deleted practice, so that an open editor keeps its text when a sync deletes the practice. */
function getPracticeHeading({ database }: ServiceContext, practiceId: string) {
  return database
    .selectFrom('main.practices as practices')
    .leftJoin('dojos', 'dojos.id', 'practices.dojoId')
    .select([
      'practices.id',
      'practices.deletedAt',
      'date',
      'status',
      'dojos.name as dojoName',
      'deletedDojoId',
    ])
    .select(buildPartnerCountExpression(practiceId).as('partnerCount'))
    .where('practices.id', '=', practiceId)
    .executeTakeFirstOrThrow();
}

/** Returns null when the practice is deleted. */
export async function findJigeikoListData(context: ServiceContext, practiceId: string) {
  const practice = await getPracticeHeading(context, practiceId);
  if (practice.deletedAt !== null) return null;
  const rows = await listPracticeJigeiko(context, practiceId);
  const entries = await Promise.all(
    rows.map(async (row) => ({
      ...row,
      reunionYears: await getReunionYears(context, row.personId, practice.date),
    })),
  );
  return { practice, entries };
}

/** Returns the stance of the person's latest entry other than `excludedEntryId`, or chudan. */
export async function getDefaultStance(
  context: ServiceContext,
  personId: string | null,
  excludedEntryId: string,
): Promise<Stance> {
  const latestEntry = await selectPersonJigeiko(context, personId)
    .where('jigeiko.id', '!=', excludedEntryId)
    .limit(1)
    .executeTakeFirst();
  return latestEntry?.stance ?? 'chudan';
}

/** Returns what the editor of the entry `entryId` takes from the other jigeiko with `personId`. */
export async function getPartnerHistory(
  context: ServiceContext,
  personId: string | null,
  entryId: string,
  practiceDate: IsoDate,
) {
  const previousAdvice = await selectPreviousJigeiko(context, personId, practiceDate)
    .where('jigeiko.advice', '!=', '')
    .executeTakeFirst();
  return {
    reunionYears: await getReunionYears(context, personId, practiceDate),
    previousAdvice: previousAdvice ?? null,
    defaultStance: await getDefaultStance(context, personId, entryId),
  };
}

export async function getJigeikoEditorData(context: ServiceContext, entryId: string) {
  const entry = await getRecord(context, 'jigeiko', entryId);
  const practice = await getPracticeHeading(context, entry.practiceId);
  const hasDefaultStance = entry.stance === (await getDefaultStance(context, entry.personId, entryId));
  return { entry, practice, hasDefaultStance };
}
