import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Footnote } from '@/components/common/Footnote';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { CountdownCard } from '@/components/gradings/CountdownCard';
import { CalendarCard } from '@/components/stats/CalendarCard';
import { RankingCard } from '@/components/stats/RankingCard';
import { StanceCard } from '@/components/stats/StanceCard';
import { TechniqueCard } from '@/components/stats/TechniqueCard';
import { TrendCard } from '@/components/stats/TrendCard';
import { SyncPausedLine } from '@/components/sync/SyncPausedLine';
import { ThemesCard } from '@/components/themeHistory/ThemesCard';
import { useToday } from '@/hooks/common/useLocalization';
import { useEligibility } from '@/hooks/gradings/useRank';
import { useHasStatsRecords } from '@/hooks/stats/useStats';
import { getMonthStart } from '@/lib/calendar';
import { shiftDateByMonths } from '@/lib/dates';
import { STATS_PERIODS, type StatsPeriod } from '@/lib/statsPeriods';

export function StatsScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const query = useHasStatsRecords();
  const hasRank = useEligibility().status !== 'rankUnset';
  const emptyState = (
    <EmptyState
      icon="bar-chart"
      title={t('stats.emptyTitle')}
      message={t('stats.emptyMessage')}
      action={{ label: t('practice.newTitle'), onPress: () => navigation.navigate('PracticeEditor', {}) }}
    />
  );

  return (
    <Screen
      header={
        <>
          <TabHeader title={t('tabs.Stats')} />
          <SyncPausedLine />
        </>
      }
    >
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <>
          {query.data ? <StatsCards /> : emptyState}
          <CountdownCard />
          {hasRank && <Footnote text={t('rank.footnote')} />}
        </>
      )}
    </Screen>
  );
}

function StatsCards() {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const [period, setPeriod] = useState<StatsPeriod>('allTime');
  const monthDate = shiftDateByMonths(getMonthStart(useToday()), monthOffset);
  return (
    <>
      <ThemesCard />
      <CalendarCard monthDate={monthDate} onStepMonth={(offset) => setMonthOffset(monthOffset + offset)} />
      <TrendCard monthDate={monthDate} />
      <SegmentedControl
        label={t('stats.period')}
        options={STATS_PERIODS}
        getOptionLabel={(option) => t(`stats.periods.${option}`)}
        value={period}
        onChange={setPeriod}
      />
      <RankingCard period={period} />
      <StanceCard period={period} />
      <TechniqueCard period={period} />
    </>
  );
}
