// Loads what each found entry shows: its highlighted title and its matching lines.
import { sql } from 'kysely';

import { buildInListCondition } from '@/database/reads';
import { groupBy } from '@/lib/collections';
import { highlightWords, type TextSegment } from '@/lib/searchHighlight';
import type { ServiceContext } from '@/services/ServiceContext';

import type { LogSearch } from './searchConditions';
import { createSearchLines, type EntryTexts, type Participant, type SearchLine } from './searchLines';
import type { SearchTextRow } from './searchTexts';

/** `titleSegments` is the dojo's or event's name, or null when the entry has none. */
export type SearchResult = { titleSegments: TextSegment[] | null; lines: SearchLine[] };

type FoundEntry = { id: string; dojoId?: string | null; themes?: EntryTexts['themes'] };

/** Themes are left out, because an entry already has the ones that it shows. */
async function listTextRows({ database }: ServiceContext, ownerIds: string[]): Promise<SearchTextRow[]> {
  const { rows } = await sql<SearchTextRow>`
    select * from searchTexts where ${buildInListCondition('ownerId', ownerIds)} and field != 'theme' and searchKey is not null
  `.execute(database);
  return rows;
}

async function listParticipants({ database }: ServiceContext, entryIds: string[]): Promise<Participant[]> {
  const { rows } = await sql<Participant>`
    select participant.field, entryId, participant.id as recordId, personId,
      name.text, name.searchKey, phoneticName.searchKey as phoneticKey
    from (
      select 'partner' as field, practiceId as entryId, id, personId, "order" from jigeiko
      where ${buildInListCondition('practiceId', entryIds)}
      union all
      select 'opponent', matchId, id, personId, "order" from bouts where ${buildInListCondition('matchId', entryIds)}
    ) as participant
    cross join searchTexts as name on name.field = 'personName' and name.recordId = personId
    left join searchTexts as phoneticName on phoneticName.field = 'phoneticName' and phoneticName.recordId = personId
    where name.searchKey is not null
    order by "order"
  `.execute(database);
  return rows;
}

/** Returns `entries` unchanged when `search` has no words. */
export async function addSearchResults<Entry extends FoundEntry>(
  context: ServiceContext,
  entries: Entry[],
  search: LogSearch,
): Promise<(Entry & { searchResult?: SearchResult })[]> {
  if (search.words.length === 0 || entries.length === 0) return entries;
  const entryIds = entries.map(({ id }) => id);
  const dojoIds = entries.flatMap(({ dojoId }) => dojoId ?? []);
  const rowsByOwnerId = groupBy(await listTextRows(context, [...entryIds, ...dojoIds]), (row) => row.ownerId);
  const participantsByEntryId = groupBy(await listParticipants(context, entryIds), (row) => row.entryId);

  return entries.map((entry) => {
    const titleRow = rowsByOwnerId
      .get(entry.dojoId ?? entry.id)
      ?.find(({ field }) => field === 'dojoName' || field === 'eventName');
    const texts = {
      rows: rowsByOwnerId.get(entry.id) ?? [],
      participants: participantsByEntryId.get(entry.id) ?? [],
      themes: entry.themes ?? [],
    };
    const lines = createSearchLines(texts, search);
    return {
      ...entry,
      searchResult: { titleSegments: titleRow ? highlightWords(titleRow, search.words) : null, lines },
    };
  });
}
