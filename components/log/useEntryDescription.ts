import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/common/Badge';
import { GRADING_RESULT_APPEARANCE } from '@/components/gradings/gradingResultAppearance';
import type { Tone } from '@/components/theme/palette';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { IsoDate } from '@/lib/dates';
import type { Formatters } from '@/lib/formatters';
import { toPlainSegments, type TextSegment } from '@/lib/searchHighlight';
import type { GradingSummary } from '@/services/gradings/gradings';
import type { LogEntry } from '@/services/log/logEntries';
import type { MatchSummary } from '@/services/matches/matches';
import type { PracticeSummary } from '@/services/practices/practiceSummaries';

import {
  describePracticeLines,
  describeSearchLines,
  listSpokenTexts,
  type LineDescription,
} from './describeLines';

const PRACTICE_STATUS_APPEARANCE = {
  planned: { icon: 'event', tone: 'neutral' },
  pendingReview: { icon: 'schedule', tone: 'warning' },
  reviewed: { icon: 'check', tone: 'accent' },
} as const;

type EntryContent = {
  title: string;
  details: string;
  tone: Tone;
  lines: LineDescription[];
  badges: BadgeProps[];
};
type TextContext = Formatters & { t: TFunction };

export type EntryDescription = EntryContent & {
  date: IsoDate;
  titleSegments: TextSegment[];
  accessibilityLabel: string;
};

function describePractice(practice: PracticeSummary, context: TextContext): EntryContent {
  const { t, formatQuantity, formatReference, formatTime, joinDetails } = context;
  const { startTime, partnerCount } = practice;
  const themeCount = practice.themes.length;
  const status = practice.isPendingReview ? 'pendingReview' : practice.status;
  const lines = describePracticeLines(practice, t);
  const badges: BadgeProps[] = [];
  if (status !== 'reviewed' || lines.length === 0)
    badges.push({ label: t(`practice.status.${status}`), ...PRACTICE_STATUS_APPEARANCE[status] });
  if (practice.isVisiting) badges.push({ label: t('practice.visiting'), icon: 'luggage', tone: 'info' });
  return {
    title: formatReference(practice.dojoName, practice.deletedDojoId) ?? t('practice.title'),
    details: joinDetails([
      startTime && formatTime(startTime),
      formatQuantity(practice.durationMin, 'minutes'),
      status !== 'reviewed' && themeCount > 0
        ? t('units.themes', { count: themeCount })
        : partnerCount > 0 && t('units.partners', { count: partnerCount }),
    ]),
    tone: 'neutral',
    lines,
    badges,
  };
}

function describeMatch(match: MatchSummary, { t, formatMatchName, joinDetails }: TextContext): EntryContent {
  const results = [
    match.winCount > 0 && t('match.wins', { count: match.winCount }),
    match.lossCount > 0 && t('match.losses', { count: match.lossCount }),
    match.drawCount > 0 && t('match.draws', { count: match.drawCount }),
  ];
  return {
    title: formatMatchName(match),
    details: joinDetails([
      match.eventName && t(`match.kinds.${match.kind}`),
      results.filter(Boolean).join(t('match.resultSeparator')),
    ]),
    tone: 'info',
    lines: [],
    badges: match.award === null ? [] : [{ label: match.award, icon: 'emoji-events' }],
  };
}

function describeGrading(grading: GradingSummary, { t, formatDan, joinDetails }: TextContext): EntryContent {
  return {
    title: t('grading.danTitle', { dan: formatDan(grading.dan) }),
    details: joinDetails([t('grading.attempt', { number: grading.attemptNumber }), grading.venue]),
    tone: 'info',
    lines: [],
    badges: [{ label: t(`grading.results.${grading.result}`), ...GRADING_RESULT_APPEARANCE[grading.result] }],
  };
}

function describeEntry(entry: LogEntry, context: TextContext): EntryContent {
  if (entry.recordType === 'practice') return describePractice(entry, context);
  return entry.recordType === 'match' ? describeMatch(entry, context) : describeGrading(entry, context);
}

export function useEntryDescription(entry: LogEntry): EntryDescription {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return useMemo(() => {
    const content = describeEntry(entry, { ...formatters, t });
    const { date, searchResult } = entry;
    const lines = searchResult?.lines.length ? describeSearchLines(searchResult.lines, t) : content.lines;
    const titleSegments = searchResult?.titleSegments ?? toPlainSegments(content.title);
    const accessibilityLabel = formatters.joinList([
      formatters.formatDay(date),
      content.title,
      content.details,
      ...lines.flatMap((line) => listSpokenTexts(line, t)),
      ...content.badges.map((badge) => badge.label),
    ]);
    return { ...content, date, titleSegments, lines, accessibilityLabel };
  }, [entry, formatters, t]);
}
