// Works out what each found entry shows: its highlighted title and its matching lines.
import { sql } from 'kysely';

import { isInList } from '@/database/reads';
import { deduplicateBy, groupBy } from '@/lib/collections';
import type { Rating, Theme } from '@/lib/schemas/entities';
import { createExcerpt, highlightWords, type SearchableText, type TextSegment } from '@/lib/searchHighlight';
import { toCachedProseKey } from '@/lib/searchKey';
import type { ServiceContext } from '@/services/ServiceContext';

import type { SearchTextRow } from './searchTexts';

const MAX_LINE_COUNT = 3;

/** Lines that match equally many words appear in this order. */
const LINE_FIELDS = [
  'advice',
  'jigeikoNotes',
  'partner',
  'opponent',
  'practiceNote',
  'theme',
  'reflection',
  'award',
  'venue',
] as const;

export type SearchLine = {
  field: (typeof LINE_FIELDS)[number];
  segments: TextSegment[];
  /** The name of a jigeiko's partner, for its advice and notes. */
  speakerSegments?: TextSegment[];
  /** Set for a theme. */
  rating?: Rating;
};

/** `titleSegments` is the dojo's or event's name, or null when the entry has none. */
export type SearchResult = { titleSegments: TextSegment[] | null; lines: SearchLine[] };

type FoundEntry = { id: string; dojoId?: string | null; themes?: Pick<Theme, 'text' | 'rating'>[] };

/** The person of one jigeiko or bout. `text` is the name. */
type Participant = SearchableText & {
  field: 'partner' | 'opponent';
  entryId: string;
  recordId: string;
  personId: string;
  phoneticKey: string | null;
};

type Candidate = SearchableText & Pick<SearchLine, 'field' | 'rating'> & { participant?: Participant };

/** Themes are left out, because an entry already has the ones that it shows. */
async function listTextRows({ database }: ServiceContext, ownerIds: string[]): Promise<SearchTextRow[]> {
  const { rows } = await sql<SearchTextRow>`
    select * from searchTexts where ${isInList('ownerId', ownerIds)} and field != 'theme' and searchKey is not null
  `.execute(database);
  return rows;
}

async function listParticipants({ database }: ServiceContext, entryIds: string[]): Promise<Participant[]> {
  const { rows } = await sql<Participant>`
    select participant.field, entryId, participant.id as recordId, personId,
      name.text, name.searchKey, phoneticName.searchKey as phoneticKey
    from (
      select 'partner' as field, practiceId as entryId, id, personId, "order" from jigeiko
      where ${isInList('practiceId', entryIds)}
      union all
      select 'opponent', matchId, id, personId, "order" from bouts where ${isInList('matchId', entryIds)}
    ) as participant
    cross join searchTexts as name on name.field = 'personName' and name.recordId = personId
    left join searchTexts as phoneticName on phoneticName.field = 'phoneticName' and phoneticName.recordId = personId
    where name.searchKey is not null
    order by "order"
  `.execute(database);
  return rows;
}

function isNamed(participant: Participant | undefined, word: string): boolean {
  return [participant?.searchKey, participant?.phoneticKey].some((nameKey) => nameKey?.includes(word));
}

/** A key has the line breaks of its text, so the two split alike. */
function splitIntoLines({ text, searchKey }: SearchableText): SearchableText[] {
  const lineKeys = searchKey.split('\n');
  return text
    .split('\n')
    .map((line, index) => ({ text: line.trim(), searchKey: lineKeys[index]?.trim() ?? '' }))
    .filter((line) => line.searchKey !== '');
}

/** A search for nothing but a person's name also shows the first line of what they said. */
function listRowCandidates(row: SearchTextRow, participants: Participant[], words: string[]): Candidate[] {
  const field = LINE_FIELDS.find((lineField) => lineField === row.field);
  if (!field) return [];
  const participant = participants.find(({ recordId }) => recordId === row.recordId);
  const lines = splitIntoLines(row).map((line) => ({ ...line, field, participant }));
  const matchingLines = lines.filter((line) => containsAnyWord(line, words));
  const isNameSearch = words.every((word) => isNamed(participant, word));
  return matchingLines.length === 0 && isNameSearch ? lines.slice(0, 1) : matchingLines;
}

function containsAnyWord({ searchKey }: SearchableText, words: string[]): boolean {
  return words.some((word) => searchKey.includes(word));
}

function listCandidates(
  entry: FoundEntry,
  rows: SearchTextRow[],
  participants: Participant[],
  words: string[],
): Candidate[] {
  const textCandidates = rows.flatMap((row) => listRowCandidates(row, participants, words));
  const quotedPersonIds = textCandidates.map(({ participant }) => participant?.personId);
  const nameCandidates = deduplicateBy(participants, ({ personId }) => personId)
    .filter(({ personId }) => !quotedPersonIds.includes(personId))
    .filter((participant) => words.some((word) => isNamed(participant, word)))
    .map((participant) => ({ ...participant, participant }));
  const themeCandidates = (entry.themes ?? [])
    .map(({ text, rating }) => ({ field: 'theme' as const, text, rating, searchKey: toCachedProseKey(text) }))
    .filter((theme) => containsAnyWord(theme, words));
  return [...textCandidates, ...nameCandidates, ...themeCandidates];
}

/** More matching words come first, then the lines of a person whom the search names. */
function rankCandidates(candidates: Candidate[], words: string[]): Candidate[] {
  return candidates
    .map((candidate) => ({
      candidate,
      wordCount: words.filter(
        (word) => candidate.searchKey.includes(word) || isNamed(candidate.participant, word),
      ).length,
      nameWordCount: words.filter((word) => isNamed(candidate.participant, word)).length,
      fieldIndex: LINE_FIELDS.indexOf(candidate.field),
    }))
    .sort(
      (left, right) =>
        right.wordCount - left.wordCount ||
        right.nameWordCount - left.nameWordCount ||
        left.fieldIndex - right.fieldIndex,
    )
    .map(({ candidate }) => candidate);
}

function toSearchLine(candidate: Candidate, words: string[]): SearchLine {
  const { field, rating, participant } = candidate;
  const hasSpeaker = participant !== undefined && field !== participant.field;
  return {
    field,
    rating,
    segments: createExcerpt(candidate, words),
    speakerSegments: hasSpeaker ? highlightWords(participant, words) : undefined,
  };
}

/** Returns `entries` unchanged when `words` is empty. */
export async function addSearchResults<Entry extends FoundEntry>(
  context: ServiceContext,
  entries: Entry[],
  words: string[],
): Promise<(Entry & { searchResult?: SearchResult })[]> {
  if (words.length === 0 || entries.length === 0) return entries;
  const entryIds = entries.map(({ id }) => id);
  const dojoIds = entries.flatMap(({ dojoId }) => dojoId ?? []);
  const rowsByOwnerId = groupBy(await listTextRows(context, [...entryIds, ...dojoIds]), (row) => row.ownerId);
  const participantsByEntryId = groupBy(await listParticipants(context, entryIds), (row) => row.entryId);

  return entries.map((entry) => {
    const titleRow = rowsByOwnerId
      .get(entry.dojoId ?? entry.id)
      ?.find(({ field }) => field === 'dojoName' || field === 'eventName');
    const rows = rowsByOwnerId.get(entry.id) ?? [];
    const candidates = listCandidates(entry, rows, participantsByEntryId.get(entry.id) ?? [], words);
    const lines = rankCandidates(candidates, words)
      .slice(0, MAX_LINE_COUNT)
      .map((candidate) => toSearchLine(candidate, words));
    return {
      ...entry,
      searchResult: { titleSegments: titleRow ? highlightWords(titleRow, words) : null, lines },
    };
  });
}
