import { sql, type Expression, type SqlBool } from 'kysely';

import { isInList } from '@/database/reads';
import type { IsoDate } from '@/lib/dates';
import { filterByName } from '@/lib/nameSearch';
import type { ServiceContext } from '@/services/ServiceContext';

export const LOG_RECORD_TYPES = ['practice', 'match', 'grading'] as const;

export type LogRecordType = (typeof LOG_RECORD_TYPES)[number];

/** An entry must satisfy every property that is set. */
export type LogFilter = { recordType?: LogRecordType; searchText?: string; date?: IsoDate; dojoId?: string };

type ConditionByRecordType = Record<LogRecordType, Expression<SqlBool>>;

/** Matches partners, bout opponents and dojos by name. */
async function buildSearchCondition(
  { database }: ServiceContext,
  searchText: string,
): Promise<ConditionByRecordType> {
  const persons = await database.selectFrom('persons').select(['id', 'name', 'phoneticName']).execute();
  const dojos = await database.selectFrom('dojos').select(['id', 'name']).execute();
  const personIds = filterByName(persons, searchText).map((person) => person.id);
  const dojoIds = filterByName(dojos, searchText).map((dojo) => dojo.id);
  const hasPerson = sql`${isInList('personId', personIds)}`;
  return {
    practice: sql`(${isInList('practices.dojoId', dojoIds)} or practices.id in (select practiceId from jigeiko where ${hasPerson}))`,
    match: sql`matches.id in (select matchId from bouts where ${hasPerson})`,
    grading: sql`false`,
  };
}

export async function buildFilterConditions(
  context: ServiceContext,
  { searchText, date, dojoId }: LogFilter,
): Promise<Record<LogRecordType, Expression<SqlBool>[]>> {
  const conditions: ConditionByRecordType[] = [];
  if (searchText?.trim()) conditions.push(await buildSearchCondition(context, searchText));
  if (date)
    conditions.push({
      practice: sql`date = ${date}`,
      match: sql`date = ${date}`,
      grading: sql`date = ${date}`,
    });
  if (dojoId) conditions.push({ practice: sql`dojoId = ${dojoId}`, match: sql`false`, grading: sql`false` });
  return {
    practice: conditions.map((condition) => condition.practice),
    match: conditions.map((condition) => condition.match),
    grading: conditions.map((condition) => condition.grading),
  };
}
