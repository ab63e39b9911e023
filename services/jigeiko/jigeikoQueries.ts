import { findRecord, getRecord } from '@/database/reads';
import type { IsoDate } from '@/lib/dates';
import { calculateReunionYears } from '@/lib/reunion';
import type { Stance } from '@/lib/schemas/entities';
import type { ServiceContext } from '@/services/ServiceContext';

export type JigeikoSummary = Awaited<ReturnType<typeof listPracticeJigeiko>>[number];
export type JigeikoEditorData = Awaited<ReturnType<typeof getJigeikoEditorData>>;

export function selectPracticeJigeiko({ database }: ServiceContext, practiceId: string) {
  return database
    .selectFrom('jigeiko')
    .selectAll('jigeiko')
    .where('jigeiko.practiceId', '=', practiceId)
    .orderBy('jigeiko.order')
    .orderBy('jigeiko.createdAt');
}

/** Selects the live jigeiko with one person in live practices, newest first. */
export function selectPersonJigeiko({ database }: ServiceContext, personId: string | null) {
  return database
    .selectFrom('jigeiko')
    .innerJoin('practices', 'practices.id', 'jigeiko.practiceId')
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

export async function listPracticeJigeiko(context: ServiceContext, practiceId: string) {
  const { date } = await getRecord(context, 'practices', practiceId);
  const entries = await selectPracticeJigeiko(context, practiceId)
    .leftJoin('persons', 'persons.id', 'jigeiko.personId')
    .select(['persons.name as personName', 'persons.rank as personRank'])
    .execute();
  return Promise.all(
    entries.map(async (entry) => ({
      ...entry,
      reunionYears: await getReunionYears(context, entry.personId, date),
    })),
  );
}

/** Returns the person's last recorded stance, or chudan. */
export async function getDefaultStance(context: ServiceContext, personId: string | null): Promise<Stance> {
  const latestEntry = await selectPersonJigeiko(context, personId).limit(1).executeTakeFirst();
  return latestEntry?.stance ?? 'chudan';
}

/** Returns what the entry screen shows about a partner's jigeiko before `practiceDate`. */
export async function getPartnerHistory(
  context: ServiceContext,
  personId: string | null,
  practiceDate: IsoDate,
) {
  const previousAdvice = await selectPreviousJigeiko(context, personId, practiceDate)
    .where('jigeiko.advice', '!=', '')
    .executeTakeFirst();
  return {
    reunionYears: await getReunionYears(context, personId, practiceDate),
    previousAdvice: previousAdvice ?? null,
  };
}

/** `entry` is null for an unsaved `id`; `personId` is then the partner that the entry starts with. */
export async function getJigeikoEditorData(
  context: ServiceContext,
  id: string,
  practiceId: string,
  personId: string | null,
) {
  return {
    entry: await findRecord(context, 'jigeiko', id),
    practice: await getRecord(context, 'practices', practiceId),
    defaults: { personId, stance: await getDefaultStance(context, personId), notes: '', advice: '' },
  };
}
