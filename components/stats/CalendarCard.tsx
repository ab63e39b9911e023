import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { MetricRow } from '@/components/common/MetricRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Stepper } from '@/components/common/Stepper';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useMonthSummary } from '@/hooks/stats/useStats';
import type { IsoDate } from '@/lib/dates';

import { CalendarGrid } from './CalendarGrid';
import { DaySheet } from './DaySheet';

type CalendarCardProps = { monthDate: IsoDate; onStepMonth(offset: number): void };

export function CalendarCard({ monthDate, onStepMonth }: CalendarCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatters();
  const query = useMonthSummary(monthDate);
  const [selectedDate, setSelectedDate] = useState(monthDate);
  const daySheet = useOverlay();
  if (!query.data) return <QueryFallback query={query} />;

  const { range, practiceCount, totalMinutes, suburiTotal } = query.data;
  return (
    <Card>
      <View style={styles.stepper}>
        <Stepper
          title={formatDate(range.startDate, 'monthAndYear')}
          previousLabel={t('stats.previousMonth')}
          nextLabel={t('stats.nextMonth')}
          onStep={onStepMonth}
        />
      </View>
      <CalendarGrid
        summary={query.data}
        onPressDay={(date) => {
          setSelectedDate(date);
          daySheet.openOverlay();
        }}
      />
      <Divider />
      <MetricRow
        isCentered
        metrics={[
          { value: practiceCount, label: t('stats.practiceCount', { count: practiceCount }) },
          { value: formatQuantity(totalMinutes / 60, 'hours'), label: t('stats.practiceTime') },
          { value: suburiTotal, label: t('stats.suburiCount') },
        ]}
      />
      <DaySheet date={selectedDate} control={daySheet} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { margin: -SPACING.md },
});
