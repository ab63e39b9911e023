// A practice condition starts with a unary plus, which keeps SQLite from using it as an index lookup. SQLite then
// reads the practices by date and stops at a full page, instead of loading and sorting every match.
import { sql, type SqlBool } from 'kysely';

import { buildInListCondition } from '@/database/reads';
import { CARRY_OVER_DAY_COUNT } from '@/lib/carryOver';
import { shiftDate } from '@/lib/dates';
import { toCachedProseKey } from '@/lib/searchKey';
import { getThemesByPlanId } from '@/services/practices/carryOver';
import { selectPlansFrom } from '@/services/practices/practiceSummaries';
import { getToday, type ServiceContext } from '@/services/ServiceContext';

import { fillSearchKeys, type SearchTextField } from './searchTexts';

/** With `isAdviceOnly`, one piece of advice and its speaker's name must hold all the words. */
export type LogSearch = { words: string[]; isAdviceOnly: boolean };

// A plan's stored copies that are neither rated nor reworded. Carry-over can hide them or replace their text.
const UNMODIFIED_COPY_IDS = sql`
  select copy.id from practices as plan
  cross join themes as copy on copy.practiceId = plan.id
  cross join main.themes as parent on parent.id = copy.carriedFromId
  where plan.status = 'planned' and copy.rating = 'none' and copy.text = parent.text
`;

// Unlike `like` and `glob`, `instr` has no wildcard characters.
function selectOwnerIds(word: string, fields: SearchTextField[]) {
  return sql`select ownerId from searchTexts where field in (${sql.join(fields)}) and instr(searchKey, ${word})`;
}

function selectPersonIds(word: string) {
  return selectOwnerIds(word, ['personName', 'phoneticName']);
}

function buildAdviceCondition(words: string[]) {
  const wordConditions = words.map(
    (word) => sql`(
      instr(searchKey, ${word}) or recordId in (select id from jigeiko where personId in (${selectPersonIds(word)}))
    )`,
  );
  return {
    // The index would read the rows in random order, which is slower than a scan once they exceed the page cache.
    practice: sql<SqlBool>`+practices.id in (
      select ownerId from searchTexts not indexed where field = 'advice' and ${sql.join(wordConditions, sql` and `)}
    )`,
    match: sql<SqlBool>`false`,
    grading: sql<SqlBool>`false`,
  };
}

/** `planIds` are the plans that show a theme with `word`. */
function buildWordCondition(word: string, planIds: string[]) {
  const hasPerson = sql`personId in (${selectPersonIds(word)})`;
  return {
    // Nearly every text belongs to a practice, so a table scan is faster than a lookup by field.
    practice: sql<SqlBool>`+(
      practices.id in (
        select ownerId from searchTexts
        where instr(searchKey, ${word}) and (field != 'theme' or recordId not in (${UNMODIFIED_COPY_IDS}))
      )
      or ${buildInListCondition('practices.id', planIds)}
      or practices.dojoId in (${selectOwnerIds(word, ['dojoName'])})
      or (
        exists (${selectPersonIds(word)})
        and exists (select 1 from jigeiko where practiceId = practices.id and +${hasPerson})
      )
    )`,
    match: sql<SqlBool>`(
      matches.id in (${selectOwnerIds(word, ['eventName', 'award'])})
      or matches.id in (select matchId from bouts where ${hasPerson})
    )`,
    grading: sql<SqlBool>`gradings.id in (${selectOwnerIds(word, ['venue', 'reflection'])})`,
  };
}

/**
 * A plan's carried themes are computed, so `searchTexts` lacks them. Only recent and future plans are found by
 * them: an older plan was skipped, and the practice where the theme was rated is the useful result.
 */
async function listCurrentPlanThemes(context: ServiceContext) {
  const plans = await selectPlansFrom(context, shiftDate(getToday(context), -CARRY_OVER_DAY_COUNT)).execute();
  return [...(await getThemesByPlanId(context, plans))].flatMap(([planId, themes]) =>
    themes.map(({ text }) => ({ planId, searchKey: toCachedProseKey(text) })),
  );
}

/** Returns conditions for each record type, all of which an entry must satisfy to be found. */
export async function buildSearchConditions(context: ServiceContext, { words, isAdviceOnly }: LogSearch) {
  if (words.length === 0) return [];
  await fillSearchKeys(context);
  if (isAdviceOnly) return [buildAdviceCondition(words)];
  const planThemes = await listCurrentPlanThemes(context);
  return words.map((word) => {
    const planIds = planThemes
      .filter(({ searchKey }) => searchKey.includes(word))
      .map(({ planId }) => planId);
    return buildWordCondition(word, planIds);
  });
}
