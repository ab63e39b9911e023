import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { EmptyHint } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useTrendPoints } from '@/hooks/stats/useStats';
import { getMonthStart } from '@/lib/calendar';
import { countDaysBetween, type IsoDate } from '@/lib/dates';
import { TREND_INTERVALS, type TrendInterval } from '@/lib/statsPeriods';
import type { TrendPoint } from '@/services/stats/practiceStats';

import { BarChart } from './BarChart';

const TREND_METRICS = ['totalMinutes', 'practiceCount'] as const;

/** Labels every second month, or the first week that starts in each month. */
function hasAxisLabel({ startDate }: TrendPoint, index: number, interval: TrendInterval): boolean {
  return interval === 'month' ? index % 2 === 1 : countDaysBetween(getMonthStart(startDate), startDate) < 7;
}

export function TrendCard({ monthDate }: { monthDate: IsoDate }) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity, formatShortDate, joinList } = useFormatters();
  const [interval, setTrendInterval] = useState<TrendInterval>('week');
  const [metric, setMetric] = useState<(typeof TREND_METRICS)[number]>('totalMinutes');
  const [selectedDate, setSelectedDate] = useState<IsoDate>();
  const query = useTrendPoints(interval, monthDate);
  const points = query.data ?? [];
  const latestActivePoint = points.filter((point) => point.practiceCount > 0).at(-1);
  const selectedPoint =
    points.find((point) => point.startDate === selectedDate) ?? latestActivePoint ?? points.at(-1);
  if (!selectedPoint) return <QueryFallback query={query} cardCount={1} />;

  const formatRange = ({ startDate }: TrendPoint) =>
    interval === 'week'
      ? t('stats.weekOf', { date: formatShortDate(startDate) })
      : formatDate(startDate, 'monthAndYear');
  const formatValue = ({ totalMinutes, practiceCount }: TrendPoint) =>
    metric === 'totalMinutes'
      ? formatQuantity(totalMinutes, 'minutes')
      : t('units.practices', { count: practiceCount });
  const bars = points.map((point, index) => ({
    value: point[metric],
    axisLabel: hasAxisLabel(point, index, interval) ? formatDate(point.startDate, 'month') : null,
    accessibilityLabel: joinList([formatRange(point), formatValue(point)]),
  }));

  return (
    <Card>
      <View style={[LAYOUT.wrappingRow, LAYOUT.spaceBetween]}>
        <View accessible>
          <AppText variant="caption" color="secondary">
            {formatRange(selectedPoint)}
          </AppText>
          <AppText variant="title">{formatValue(selectedPoint)}</AppText>
        </View>
        <View style={styles.intervalControl}>
          <SegmentedControl
            label={t('stats.interval')}
            options={TREND_INTERVALS}
            getOptionLabel={(option) => t(`stats.intervals.${option}`)}
            value={interval}
            onChange={setTrendInterval}
          />
        </View>
      </View>
      {latestActivePoint ? (
        <>
          <BarChart
            bars={bars}
            selectedIndex={points.indexOf(selectedPoint)}
            onSelect={(index) => setSelectedDate(points[index]?.startDate)}
          />
          <View role="radiogroup" aria-label={t('stats.metric')} style={LAYOUT.wrappingRow}>
            {TREND_METRICS.map((option) => (
              <Chip
                key={option}
                text={t(`stats.metrics.${option}`)}
                isSelected={option === metric}
                onPress={() => setMetric(option)}
              />
            ))}
          </View>
        </>
      ) : (
        <EmptyHint icon="bar-chart" message={t('stats.noTrend')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  intervalControl: { minWidth: 144 },
});
