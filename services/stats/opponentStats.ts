import { sql } from 'kysely';

import { TECHNIQUES, type Stance, type Technique } from '@/lib/schemas/entities';
import { getPeriodStartDate, type StatsPeriod } from '@/lib/statsPeriods';
import { selectCountedJigeiko } from '@/services/jigeiko/selectCountedJigeiko';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

export type OpponentTotal = { personId: string; name: string; jigeikoCount: number };
export type StanceTotal = { stance: Stance; jigeikoCount: number };
export type TechniqueTotal = { technique: Technique; scoredCount: number; concededCount: number };

/** Ranks the live persons by jigeiko count; a tie goes to the latest date. */
export async function listOpponentRanking(
  context: ServiceContext,
  period: StatsPeriod,
): Promise<OpponentTotal[]> {
  const { rows } = await sql<OpponentTotal>`
    select personId, persons.name, jigeikoCount from (
      select personId, count(*) as jigeikoCount, max(date) as latestDate
      from (${selectCountedJigeiko(context, period)}) group by personId
    ) join persons on persons.id = personId
    order by jigeikoCount desc, latestDate desc, persons.name
  `.execute(context.database);
  return rows;
}

/** Returns the stances that occur in `period`, most frequent first. */
export async function listStanceTotals(context: ServiceContext, period: StatsPeriod): Promise<StanceTotal[]> {
  const { rows } = await sql<StanceTotal>`
    select stance, count(*) as jigeikoCount from (${selectCountedJigeiko(context, period)})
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
      where matches.date >= ${getPeriodStartDate(period, getToday(context))}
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
