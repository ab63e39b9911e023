// Loads the part of the log that lib/carryOver.ts computes from.
import { sql } from 'kysely';

import { buildInListCondition } from '@/database/reads';
import {
  calculatePlanThemes,
  CARRY_OVER_DAY_COUNT,
  type PracticeTheme,
  type ThemedPractice,
} from '@/lib/carryOver';
import { groupBy } from '@/lib/collections';
import type { IsoDate } from '@/lib/dates';
import type { Practice } from '@/lib/schemas/entities';
import { toThemeKey } from '@/lib/themeKey';
import type { ServiceContext } from '@/services/ServiceContext';

type DatedPractice = Pick<Practice, 'id' | 'date'>;

type ThemeRow = Omit<PracticeTheme, 'themeKey' | 'parent'> & {
  practiceId: string;
  deletedAt: number | null;
  parentText: string;
  parentOrder: number;
  /** Null without a parent; the other two parent columns then have no meaning. */
  parentDate: IsoDate | null;
};

/** Returns the reviewed practices that are a source for a plan on any of `planDates`, newest first. */
async function listSources({ database }: ServiceContext, planDates: IsoDate[]): Promise<DatedPractice[]> {
  const { rows } = await sql<DatedPractice>`
    with ranges (endDate) as (
      select distinct (select max(date) from practices where status = 'reviewed' and date <= value)
      from json_each(${JSON.stringify(planDates)})
    )
    select distinct id, date from ranges cross join practices
    where status = 'reviewed' and date between date(endDate, ${`-${CARRY_OVER_DAY_COUNT} days`}) and endDate
    order by date desc, reviewedAt desc, id
  `.execute(database);
  return rows;
}

/** Returns the live themes and the removed copies of the practices. A chain also runs through deleted rows. */
async function listThemeRows({ database }: ServiceContext, practiceIds: string[]): Promise<ThemeRow[]> {
  // `union` drops repeated rows, so the recursion also ends on a chain that has a cycle.
  const { rows } = await sql<ThemeRow>`
    with recursive chains (themeId, linkId) as (
      select id, id from main.themes
      where ${buildInListCondition('practiceId', practiceIds)} and (deletedAt is null or carriedFromId is not null)
      union
      select themeId, carriedFromId from chains cross join main.themes on id = linkId
      where carriedFromId is not null
    ), chainTotals as (
      select themeId, coalesce(min(linkId) filter (where carriedFromId is null), min(linkId)) as rootId,
        count(*) filter (where rating = 'not' and linkId != themeId) as unmetCount
      from chains left join main.themes on id = linkId group by themeId
    )
    select theme.id, theme.practiceId, theme.deletedAt, theme.text, theme.rating, theme.isDeferred,
      theme.carriedFromId, theme."order", rootId, unmetCount,
      parent.text as parentText, parent."order" as parentOrder, parentPractice.date as parentDate
    from chainTotals
    cross join main.themes as theme on theme.id = themeId
    left join main.themes as parent on parent.id = theme.carriedFromId
    left join main.practices as parentPractice on parentPractice.id = parent.practiceId
    order by theme."order", theme.createdAt, theme.id
  `.execute(database);
  return rows;
}

function toPracticeTheme(row: ThemeRow): PracticeTheme {
  const { id, text, rating, isDeferred, carriedFromId, order, rootId, unmetCount, parentDate } = row;
  const parent =
    parentDate === null ? null : { text: row.parentText, order: row.parentOrder, date: parentDate };
  return {
    id,
    text,
    themeKey: toThemeKey(text),
    rating,
    isDeferred,
    carriedFromId,
    order,
    rootId,
    unmetCount,
    parent,
  };
}

/** Returns a function that adds the stored themes to any of `practices`. */
async function loadStoredThemes(context: ServiceContext, practices: DatedPractice[]) {
  const rows = await listThemeRows(
    context,
    practices.map(({ id }) => id),
  );
  const rowsByPracticeId = groupBy(rows, (row) => row.practiceId);
  return ({ id, date }: DatedPractice): ThemedPractice => {
    const practiceRows = rowsByPracticeId.get(id) ?? [];
    return {
      id,
      date,
      themes: practiceRows.filter((row) => row.deletedAt === null).map(toPracticeTheme),
      removedCopies: practiceRows.filter((row) => row.deletedAt !== null).map(toPracticeTheme),
    };
  };
}

/** Loads the stored themes of `plans`, and the reviewed practices that they carry from. */
export async function loadCarryOverLog(context: ServiceContext, plans: DatedPractice[]) {
  const sources = await listSources(
    context,
    plans.map(({ date }) => date),
  );
  const addStoredThemes = await loadStoredThemes(context, [...plans, ...sources]);
  return { addStoredThemes, reviewedPractices: sources.map(addStoredThemes) };
}

/** Maps the id of each plan, which may be unsaved, to the themes that it shows. */
export async function getThemesByPlanId(
  context: ServiceContext,
  plans: DatedPractice[],
): Promise<Map<string, PracticeTheme[]>> {
  if (plans.length === 0) return new Map();
  const { addStoredThemes, reviewedPractices } = await loadCarryOverLog(context, plans);
  return calculatePlanThemes(plans.map(addStoredThemes), reviewedPractices);
}

/** Returns the themes that a practice shows. A reviewed practice shows its stored rows only. */
export async function listThemes(
  context: ServiceContext,
  practice: Pick<Practice, 'id' | 'date' | 'status'>,
): Promise<PracticeTheme[]> {
  if (practice.status === 'planned')
    return (await getThemesByPlanId(context, [practice])).get(practice.id) ?? [];
  const addStoredThemes = await loadStoredThemes(context, [practice]);
  return addStoredThemes(practice).themes;
}
