import { useLocalization } from '@/hooks/common/useLocalization';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { IsoDate } from '@/lib/dates';
import type { StatsPeriod, TrendInterval } from '@/lib/statsPeriods';
import { hasStatsRecords } from '@/services/stats/hasStatsRecords';
import { listOpponentRanking, listStanceTotals, listTechniqueTotals } from '@/services/stats/opponentStats';
import { getMonthSummary, listTrendPoints } from '@/services/stats/practiceStats';

export function useHasStatsRecords() {
  return useServiceQuery(['hasStatsRecords'], hasStatsRecords);
}

export function useMonthSummary(monthDate: IsoDate) {
  return useServiceQuery(['monthSummary', monthDate], (context) => getMonthSummary(context, monthDate));
}

export function useTrendPoints(interval: TrendInterval, monthDate: IsoDate) {
  const options = { interval, monthDate, firstWeekdayIndex: useLocalization().firstWeekdayIndex };
  return useServiceQuery(['trendPoints', options], (context) => listTrendPoints(context, options));
}

export function useOpponentRanking(period: StatsPeriod) {
  return useServiceQuery(['opponentRanking', period], (context) => listOpponentRanking(context, period));
}

export function useStanceTotals(period: StatsPeriod) {
  return useServiceQuery(['stanceTotals', period], (context) => listStanceTotals(context, period));
}

export function useTechniqueTotals(period: StatsPeriod) {
  return useServiceQuery(['techniqueTotals', period], (context) => listTechniqueTotals(context, period));
}
