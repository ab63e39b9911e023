import { sql, type Expression } from 'kysely';

import type { ServiceContext } from '@/services/ServiceContext';

/** Returns an SQL expression for the number of distinct persons, live or deleted, in a practice's jigeiko. */
export function buildPartnerCountExpression(practiceId: string | Expression<unknown>) {
  return sql<number>`(
    select count(distinct coalesce(personId, deletedPersonId, id)) from jigeiko where practiceId = ${practiceId}
  )`;
}

export async function countPartners({ database }: ServiceContext, practiceId: string): Promise<number> {
  const { partnerCount } = await database
    .selectNoFrom(buildPartnerCountExpression(practiceId).as('partnerCount'))
    .executeTakeFirstOrThrow();
  return partnerCount;
}
