import { useTranslation } from 'react-i18next';

import type { Metric } from '@/components/common/MetricRow';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { calculateDuration, type IsoDate } from '@/lib/dates';

/** Returns a metric that shows `date` and how long ago it was. */
export function useDateMetric(label: string, date: IsoDate | null): Metric {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDate, formatDuration, formatRelativeDay } = useFormatters();
  if (date === null) return { label, value: null };
  const timeAgo =
    date < today ? t('person.timeAgo', { duration: formatDuration(calculateDuration(date, today)) }) : null;
  return { label, value: formatDate(date, 'monthAndDay'), detail: formatRelativeDay(date) ?? timeAgo };
}
