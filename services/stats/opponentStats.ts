import { sql } from 'kysely';

import { TECHNIQUES, type Stance, type Technique } from '@/lib/schemas/entities';
import type { StatsPeriod } from '@/lib/statsPeriods';
import { selectCountedJigeiko } from '@/services/jigeiko/selectCountedJigeiko';
import { buildCountedCondition } from '@/services/practices/practiceConditions';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { buildPeriodCondition } from './buildPeriodCondition';

export type OpponentTotal = { personId: string; name: string; jigeikoCount: number };
export type StanceTotal = { stance: Stance; jigeikoCount: number };
export type TechniqueTotal = { technique: Technique; scoredCount: number; concededCount: number };

/** Ranks the live persons by jigeiko count; a tie goes to the latest date, then to the latest startTime. */
export async function listOpponentRanking(
  context: ServiceContext,
  period: StatsPeriod,
): Promise<OpponentTotal[]> {
  const { rows } = await sql<OpponentTotal>`
    select personId, persons.name, jigeikoCount from (
      select personId, count(*) as jigeikoCount, max(date || coalesce(startTime, '')) as latestStart
      from (${selectCountedJigeiko(context, period)}) group by personId
    ) join persons on persons.id = personId
    order by jigeikoCount desc, latestStart desc, persons.name
  `.execute(context.database);
  return rows;
}

/** Returns the stances that occur in `period`, most frequent first. */
export async function listStanceTotals(context: ServiceContext, period: StatsPeriod): Promise<StanceTotal[]> {
  const today = getToday(context);
  const { rows } = await sql<StanceTotal>`
    select stance, count(*) as jigeikoCount from jigeiko where practiceId in (
      select id from practices
      where ${buildCountedCondition(today)} and ${buildPeriodCondition('practices', period, today)}
    )
    group by stance order by jigeikoCount desc, stance
  `.execute(context.database);
  return rows;
}

/** Returns one row for each of the six techniques. */
export async function listTechniqueTotals(
  context: ServiceContext,
  period: StatsPeriod,
): Promise<TechniqueTotal[]> {
  const { rows } = await sql<TechniqueTotal>`
    with periodBouts as (
      select scored, conceded from bouts join matches on matches.id = bouts.matchId
      where ${buildPeriodCondition('matches', period, getToday(context))}
    )
    select technique, sum(isScored) as scoredCount, sum(not isScored) as concededCount from (
      select value as technique, true as isScored from periodBouts, json_each(scored)
      union all
      select value, false from periodBouts, json_each(conceded)
    ) group by technique
  `.execute(context.database);
  return TECHNIQUES.map(
    (technique) =>
      rows.find((row) => row.technique === technique) ?? { technique, scoredCount: 0, concededCount: 0 },
  );
}
