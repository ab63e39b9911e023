import { sql, type Expression, type SqlBool } from 'kysely';

import type { IsoDate } from '@/lib/dates';
import { toSearchWords } from '@/lib/searchKey';
import type { ServiceContext } from '@/services/ServiceContext';

import { buildSearchConditions, type LogSearch } from './searchConditions';

export const LOG_RECORD_TYPES = ['practice', 'match', 'grading'] as const;

export type LogRecordType = (typeof LOG_RECORD_TYPES)[number];

/** An entry must satisfy every property that is set. */
export type LogFilter = {
  recordType?: LogRecordType;
  searchText?: string;
  isAdviceOnly?: boolean;
  date?: IsoDate;
  dojoId?: string;
  minCreatedAt?: number;
};

type ConditionByRecordType = Record<LogRecordType, Expression<SqlBool>>;

export function toLogSearch({ searchText = '', isAdviceOnly = false }: LogFilter): LogSearch {
  return { words: toSearchWords(searchText), isAdviceOnly };
}

function buildDateCondition(date: IsoDate): ConditionByRecordType {
  return { practice: sql`date = ${date}`, match: sql`date = ${date}`, grading: sql`date = ${date}` };
}

function buildDojoCondition(dojoId: string): ConditionByRecordType {
  return { practice: sql`dojoId = ${dojoId}`, match: sql`false`, grading: sql`false` };
}

function buildCreatedCondition(minCreatedAt: number): ConditionByRecordType {
  return {
    practice: sql`practices.createdAt >= ${minCreatedAt}`,
    match: sql`matches.createdAt >= ${minCreatedAt}`,
    grading: sql`gradings.createdAt >= ${minCreatedAt}`,
  };
}

export async function buildFilterConditions(
  context: ServiceContext,
  filter: LogFilter,
): Promise<ConditionByRecordType[]> {
  const { date, dojoId, minCreatedAt } = filter;
  const conditions: ConditionByRecordType[] = await buildSearchConditions(context, toLogSearch(filter));
  if (date) conditions.push(buildDateCondition(date));
  if (dojoId) conditions.push(buildDojoCondition(dojoId));
  if (minCreatedAt !== undefined) conditions.push(buildCreatedCondition(minCreatedAt));
  return conditions;
}
