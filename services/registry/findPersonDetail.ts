import { compareStrings } from '@/lib/collections';
import { selectPersonJigeiko } from '@/services/jigeiko/jigeikoQueries';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { findPerson } from './persons';

export type PersonDetail = NonNullable<Awaited<ReturnType<typeof findPersonDetail>>>;
export type PersonHistoryEntry = PersonDetail['history'][number];

async function listJigeikoHistory(context: ServiceContext, personId: string) {
  const entries = await selectPersonJigeiko(context, personId)
    .leftJoin('dojos', 'dojos.id', 'practices.dojoId')
    .select([
      'jigeiko.id',
      'jigeiko.practiceId',
      'jigeiko.notes',
      'dojos.name as dojoName',
      'practices.deletedDojoId',
    ])
    .where(buildCountedCondition(getToday(context)))
    .execute();
  return entries.map((entry) => ({ ...entry, recordType: 'jigeiko' as const }));
}

async function listBoutHistory({ database }: ServiceContext, personId: string) {
  const bouts = await database
    .selectFrom('bouts')
    .innerJoin('matches', 'matches.id', 'bouts.matchId')
    .select(['bouts.id', 'matchId', 'result', 'scored', 'conceded', 'date', 'eventName', 'kind'])
    .where('bouts.personId', '=', personId)
    .orderBy('bouts.order', 'desc')
    .execute();
  return bouts.map((bout) => ({ ...bout, recordType: 'bout' as const }));
}

/** Returns null when the person is deleted. `history` is ordered newest first. */
export async function findPersonDetail(context: ServiceContext, personId: string) {
  const person = await findPerson(context, personId);
  if (!person) return null;
  const jigeiko = await listJigeikoHistory(context, personId);
  const bouts = await listBoutHistory(context, personId);
  const history = [...jigeiko, ...bouts].sort((left, right) => compareStrings(right.date, left.date));
  return {
    person,
    history,
    jigeikoCount: jigeiko.length,
    boutCount: bouts.length,
    lastMetDate: history[0]?.date ?? null,
  };
}
