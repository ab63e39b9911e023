// Chooses the lines that a found entry shows.
import { deduplicateBy } from '@/lib/collections';
import type { Rating, Theme } from '@/lib/schemas/entities';
import { createExcerpt, highlightWords, type SearchableText, type TextSegment } from '@/lib/searchHighlight';
import { toCachedProseKey } from '@/lib/searchKey';

import type { LogSearch } from './searchConditions';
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

/** The person of one jigeiko or bout. `text` is the name. */
export type Participant = SearchableText & {
  field: 'partner' | 'opponent';
  entryId: string;
  recordId: string;
  personId: string;
  phoneticKey: string | null;
};

type Candidate = SearchableText & Pick<SearchLine, 'field' | 'rating'> & { participant?: Participant };

export type EntryTexts = {
  rows: SearchTextRow[];
  participants: Participant[];
  themes: Pick<Theme, 'text' | 'rating'>[];
};

function isNamed(participant: Participant | undefined, word: string): boolean {
  return Boolean(participant?.searchKey.includes(word) || participant?.phoneticKey?.includes(word));
}

function containsAnyWord({ searchKey }: SearchableText, words: string[]): boolean {
  return words.some((word) => searchKey.includes(word));
}

/** Counts the words that are in the text or in its speaker's name. */
function countMatchingWords({ searchKey, participant }: Candidate, words: string[]): number {
  return words.filter((word) => searchKey.includes(word) || isNamed(participant, word)).length;
}

/** Returns the whole text of each row that is shown as a line and not as the title. */
function toRowCandidates({ rows, participants }: EntryTexts): Candidate[] {
  return rows.flatMap(({ field: rowField, recordId, text, searchKey }) => {
    const field = LINE_FIELDS.find((lineField) => lineField === rowField);
    const participant = participants.find((candidate) => candidate.recordId === recordId);
    return field ? [{ field, text, searchKey, participant }] : [];
  });
}

/** A key has the line breaks of its text, so the two split alike. */
function splitIntoLines(candidate: Candidate): Candidate[] {
  const lineKeys = candidate.searchKey.split('\n');
  return candidate.text
    .split('\n')
    .map((line, index) => ({ ...candidate, text: line.trim(), searchKey: lineKeys[index]?.trim() ?? '' }))
    .filter((line) => line.searchKey !== '');
}

/** A search for nothing but a person's name shows the first line of what they said. */
function listMatchingLines(candidate: Candidate, words: string[]): Candidate[] {
  if (containsAnyWord(candidate, words)) {
    return splitIntoLines(candidate).filter((line) => containsAnyWord(line, words));
  }
  const isNameSearch = words.every((word) => isNamed(candidate.participant, word));
  return isNameSearch ? splitIntoLines(candidate).slice(0, 1) : [];
}

function listAdviceCandidates(texts: EntryTexts, words: string[]): Candidate[] {
  return toRowCandidates(texts)
    .filter(
      (candidate) => candidate.field === 'advice' && countMatchingWords(candidate, words) === words.length,
    )
    .flatMap((candidate) => listMatchingLines(candidate, words));
}

function listAllCandidates(texts: EntryTexts, words: string[]): Candidate[] {
  const textCandidates = toRowCandidates(texts).flatMap((candidate) => listMatchingLines(candidate, words));
  const quotedPersonIds = textCandidates.map(({ participant }) => participant?.personId);
  const nameCandidates = texts.participants
    .filter(({ personId }) => !quotedPersonIds.includes(personId))
    .filter((participant) => words.some((word) => isNamed(participant, word)))
    .map((participant) => ({ ...participant, participant }));
  const themeCandidates = texts.themes
    .map(({ text, rating }) => ({ field: 'theme' as const, text, rating, searchKey: toCachedProseKey(text) }))
    .filter((theme) => containsAnyWord(theme, words));
  return [
    ...textCandidates,
    ...deduplicateBy(nameCandidates, ({ personId }) => personId),
    ...themeCandidates,
  ];
}

/** More matching words come first, then the lines of a person whom the search names. */
function rankCandidates(candidates: Candidate[], words: string[]): Candidate[] {
  return candidates
    .map((candidate) => ({
      candidate,
      wordCount: countMatchingWords(candidate, words),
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

export function createSearchLines(texts: EntryTexts, { words, isAdviceOnly }: LogSearch): SearchLine[] {
  const candidates = isAdviceOnly ? listAdviceCandidates(texts, words) : listAllCandidates(texts, words);
  return rankCandidates(candidates, words)
    .slice(0, MAX_LINE_COUNT)
    .map((candidate) => toSearchLine(candidate, words));
}
