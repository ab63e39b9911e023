import { sql, type Expression, type SqlBool } from 'kysely';

import { NO_LIMIT } from '@/database/reads';
import { compareStrings } from '@/lib/collections';
import type { IsoDate } from '@/lib/dates';
import { listGradingSummaries, type GradingSummary } from '@/services/gradings/gradings';
import { listMatchSummaries, type MatchSummary } from '@/services/matches/matches';
import { listPracticeSummaries, type PracticeSummary } from '@/services/practices/practiceSummaries';
import type { ServiceContext } from '@/services/ServiceContext';

import {
  buildFilterConditions,
  LOG_RECORD_TYPES,
  toLogSearch,
  type LogFilter,
  type LogRecordType,
} from './logFilter';
import { addSearchResults, type SearchResult } from './searchResults';

const LOG_PAGE_SIZE = 25;
// A search runs on each keystroke, and each result needs its lines cut and highlighted.
const SEARCH_PAGE_SIZE = 12;

const SOURCES = {
  practice: {
    tableName: 'practices',
    startTime: sql`coalesce(practices.startTime, '')`,
    listSummaries: listPracticeSummaries,
  },
  match: { tableName: 'matches', startTime: sql`''`, listSummaries: listMatchSummaries },
  grading: { tableName: 'gradings', startTime: sql`''`, listSummaries: listGradingSummaries },
};

export type LogEntry = (PracticeSummary | MatchSummary | GradingSummary) & { searchResult?: SearchResult };

/** The sort key of an entry. `startTime` is empty for an entry without one. */
export type LogCursor = { date: IsoDate; startTime: string; createdAt: number; id: string };

type LogPage = { entries: LogEntry[]; nextCursor: LogCursor | null };

function toCursor(entry: LogEntry): LogCursor {
  const startTime = entry.recordType === 'practice' ? entry.startTime : null;
  return { date: entry.date, startTime: startTime ?? '', createdAt: entry.createdAt, id: entry.id };
}

function compareCursors(left: LogCursor, right: LogCursor): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.startTime, right.startTime) ||
    left.createdAt - right.createdAt ||
    compareStrings(left.id, right.id)
  );
}

function buildCursorCondition(recordType: LogRecordType, cursor: LogCursor): Expression<SqlBool> {
  const table = sql.table(SOURCES[recordType].tableName);
  return sql`
    (${table}.date, ${SOURCES[recordType].startTime}, ${table}.createdAt, ${table}.id)
    < (${cursor.date}, ${cursor.startTime}, ${cursor.createdAt}, ${cursor.id})
  `;
}

/** Reads up to `limit` entries of each record type and merges them, newest first. */
async function listEntries(
  context: ServiceContext,
  filter: LogFilter,
  cursor: LogCursor | null,
  limit: number,
) {
  const filterConditions = await buildFilterConditions(context, filter);
  const entries: LogEntry[] = [];
  for (const recordType of filter.recordType ? [filter.recordType] : LOG_RECORD_TYPES) {
    // Once there are `limit` entries, no older record of another type can be among the newest.
    const [oldestDate] =
      limit !== NO_LIMIT && entries.length >= limit ? entries.map(({ date }) => date).sort() : [];
    const conditions = [
      ...(oldestDate ? [sql<SqlBool>`date >= ${oldestDate}`] : []),
      ...filterConditions.map((condition) => condition[recordType]),
      ...(cursor ? [buildCursorCondition(recordType, cursor)] : []),
    ];
    entries.push(...(await SOURCES[recordType].listSummaries(context, conditions, limit)));
  }
  return entries.sort((left, right) => compareCursors(toCursor(right), toCursor(left)));
}

/** Returns the page after `cursor`, or the first page when it is null. */
export async function getLogPage(
  context: ServiceContext,
  filter: LogFilter,
  cursor: LogCursor | null,
): Promise<LogPage> {
  const pageSize = filter.searchText?.trim() ? SEARCH_PAGE_SIZE : LOG_PAGE_SIZE;
  const candidates = await listEntries(context, filter, cursor, pageSize + 1);
  const entries = candidates.slice(0, pageSize);
  const lastEntry = entries.at(-1);
  return {
    entries: await addSearchResults(context, entries, toLogSearch(filter)),
    nextCursor: lastEntry && candidates.length > pageSize ? toCursor(lastEntry) : null,
  };
}

export function listDayEntries(context: ServiceContext, date: IsoDate): Promise<LogEntry[]> {
  return listEntries(context, { date }, null, NO_LIMIT);
}

/** Returns whether `filter` hides an entry that was created at or after `minCreatedAt`. */
export async function hidesNewEntry(
  context: ServiceContext,
  filter: LogFilter,
  minCreatedAt: number,
): Promise<boolean> {
  const newEntries = await listEntries(context, { minCreatedAt }, null, LOG_PAGE_SIZE);
  if (newEntries.length === 0) return false;
  const visibleEntries = await listEntries(context, { ...filter, minCreatedAt }, null, LOG_PAGE_SIZE);
  return visibleEntries.length < newEntries.length;
}
