import type { TFunction } from 'i18next';

import type { Rating } from '@/lib/schemas/entities';
import { joinSegments, toPlainSegments, type TextSegment } from '@/lib/searchHighlight';
import type { SearchLine } from '@/services/log/searchLines';
import type { PracticeSummary } from '@/services/practices/practiceSummaries';

const MAX_THEME_COUNT = 3;
const MAX_THEME_LINE_COUNT = 2;

const FIELD_LABEL_KEYS = {
  advice: 'jigeiko.advice',
  jigeikoNotes: 'jigeiko.notes',
  partner: 'jigeiko.partner',
  opponent: 'bout.opponent',
  practiceNote: 'note.title',
  reflection: 'grading.reflection',
  award: 'match.award',
  venue: 'grading.venue',
} as const;

/** One line of an entry's card, below its title and details. */
export type LineDescription = { segments: TextSegment[] } & (
  | { kind: 'theme'; rating: Rating; maxLineCount?: number }
  | { kind: 'excerpt'; label: TextSegment[] | null }
  | { kind: 'hiddenThemeCount' | 'notePreview' }
);

/** A plan's themes are counted in its details instead. */
export function describePracticeLines(practice: PracticeSummary, t: TFunction): LineDescription[] {
  const themes = practice.status === 'reviewed' ? practice.themes : [];
  const lines = themes.slice(0, MAX_THEME_COUNT).map(({ text, rating }): LineDescription => ({
    kind: 'theme',
    rating,
    segments: toPlainSegments(text),
    maxLineCount: MAX_THEME_LINE_COUNT,
  }));
  const hiddenCount = themes.length - MAX_THEME_COUNT;
  if (hiddenCount > 0) {
    lines.push({
      kind: 'hiddenThemeCount',
      segments: toPlainSegments(t('home.moreThemes', { count: hiddenCount })),
    });
  }
  const notePreview = practice.notePreview?.replace(/\s+/g, ' ').trim();
  if (notePreview) lines.push({ kind: 'notePreview', segments: toPlainSegments(notePreview) });
  return lines;
}

/** Advice is the partner's words, so their name is its label. Notes are the user's own words about them. */
function getLabel(
  field: keyof typeof FIELD_LABEL_KEYS,
  speaker: TextSegment[] | undefined,
  t: TFunction,
): TextSegment[] {
  const fieldName = t(FIELD_LABEL_KEYS[field]);
  if (!speaker) return toPlainSegments(fieldName);
  return field === 'advice'
    ? speaker
    : [...speaker, ...toPlainSegments(t('common.detailSeparator') + fieldName)];
}

/** Consecutive lines with the same speaker and field share one label. */
export function describeSearchLines(lines: SearchLine[], t: TFunction): LineDescription[] {
  const labelKeys = lines.map(
    ({ field, speakerSegments = [] }) => `${field}/${joinSegments(speakerSegments)}`,
  );
  return lines.map(({ field, segments, speakerSegments, rating = 'none' }, index) => {
    if (field === 'theme') return { kind: 'theme', rating, segments };
    const isLabelRepeated = labelKeys[index] === labelKeys[index - 1];
    return { kind: 'excerpt', label: isLabelRepeated ? null : getLabel(field, speakerSegments, t), segments };
  });
}

/** Returns what a screen reader says for `line`. */
export function listSpokenTexts(line: LineDescription, t: TFunction): string[] {
  const text = joinSegments(line.segments);
  if (line.kind === 'theme') return [text, t(`rating.${line.rating}`)];
  return line.kind === 'excerpt' && line.label ? [joinSegments(line.label), text] : [text];
}
