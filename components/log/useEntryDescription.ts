import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/common/Badge';
import { GRADING_RESULT_APPEARANCE } from '@/components/gradings/gradingResultAppearance';
import type { Tone } from '@/components/theme/palette';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { IsoDate } from '@/lib/dates';
import type { Formatters } from '@/lib/formatters';
import type { Rating } from '@/lib/schemas/entities';
import type { GradingSummary } from '@/services/gradings/gradings';
import type { LogEntry } from '@/services/log/logEntries';
import type { MatchSummary } from '@/services/matches/matches';
import type { PracticeSummary } from '@/services/practices/practiceSummaries';

const PRACTICE_STATUS_APPEARANCE = {
  planned: { icon: 'event', tone: 'neutral' },
  pendingReview: { icon: 'schedule', tone: 'warning' },
  reviewed: { icon: 'check', tone: 'accent' },
} as const;

type EntryContent = { title: string; details: string; tone: Tone; ratings: Rating[]; badges: BadgeProps[] };
type TextContext = Formatters & { t: TFunction };

export type EntryDescription = EntryContent & { date: IsoDate; accessibilityLabel: string };

function describePractice(practice: PracticeSummary, context: TextContext): EntryContent {
  const { t, formatQuantity, formatReference, formatTime, joinDetails } = context;
  const { startTime, avgHr, kcal, partnerCount } = practice;
  const ratings = practice.themes.map((theme) => theme.rating);
  const status = practice.isPendingReview ? 'pendingReview' : practice.status;
  const showsRatings = status === 'reviewed' && ratings.length > 0;
  const badges: BadgeProps[] = [];
  if (!showsRatings)
    badges.push({ label: t(`practice.status.${status}`), ...PRACTICE_STATUS_APPEARANCE[status] });
  if (practice.isVisiting) badges.push({ label: t('practice.visiting'), icon: 'luggage', tone: 'info' });
  return {
    title: formatReference(practice.dojoName, practice.deletedDojoId) ?? t('practice.title'),
    details: joinDetails([
      startTime && formatTime(startTime),
      formatQuantity(practice.durationMin, 'minutes'),
      avgHr !== null && formatQuantity(avgHr, 'heartRate'),
      kcal !== null && formatQuantity(kcal, 'calories'),
      status === 'planned' && ratings.length > 0 && t('units.themes', { count: ratings.length }),
      practice.workoutId === null && partnerCount > 0 && t('units.partners', { count: partnerCount }),
    ]),
    tone: 'neutral',
    ratings: showsRatings ? ratings : [],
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
    ratings: [],
    badges: match.award === null ? [] : [{ label: match.award, icon: 'emoji-events' }],
  };
}

function describeGrading(grading: GradingSummary, { t, formatDan, joinDetails }: TextContext): EntryContent {
  return {
    title: t('grading.danTitle', { dan: formatDan(grading.dan) }),
    details: joinDetails([t('grading.attempt', { number: grading.attemptNumber }), grading.venue]),
    tone: 'warning',
    ratings: [],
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
    const accessibilityLabel = formatters.joinList([
      formatters.formatDay(entry.date),
      content.title,
      content.details,
      ...content.ratings.map((rating) => t(`rating.${rating}`)),
      ...content.badges.map((badge) => badge.label),
    ]);
    return { ...content, date: entry.date, accessibilityLabel };
  }, [entry, formatters, t]);
}
