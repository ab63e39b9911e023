import { sql } from 'kysely';

import type { IsoDate } from '@/lib/dates';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

export type PracticeSuburiTotal = Awaited<ReturnType<typeof listPracticeSuburiTotals>>[number];

/** Returns each practice that adds suburi to the total of `date`, earliest first. */
export function listPracticeSuburiTotals(context: ServiceContext, date: IsoDate) {
  const totalCount = sql<number>`sum(suburiEntries.count)`;
  return context.database
    .selectFrom('practices')
    .innerJoin('suburiEntries', 'suburiEntries.practiceId', 'practices.id')
    .leftJoin('dojos', 'dojos.id', 'practices.dojoId')
    .select([
      'practices.id as practiceId',
      'startTime',
      'dojos.name as dojoName',
      totalCount.as('totalCount'),
    ])
    .where('practices.date', '=', date)
    .where(buildCountedCondition(getToday(context)))
    .groupBy(['startTime', 'practices.id'])
    .having(totalCount, '>', 0)
    .orderBy('startTime')
    .execute();
}
