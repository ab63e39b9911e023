import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyHint } from '@/components/common/EmptyState';
import { RADIUS } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useStanceTotals } from '@/hooks/stats/useStats';
import { calculatePercentages } from '@/lib/calculatePercentages';
import type { StatsPeriod } from '@/lib/statsPeriods';

import { Legend } from './Legend';
import { StatsCard } from './StatsCard';

function formatPercentage(percentage = 0): string {
  return percentage === 0 ? '<1%' : `${percentage}%`;
}

export function StanceCard({ period }: { period: StatsPeriod }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const query = useStanceTotals(period);
  const totals = query.data ?? [];
  const percentages = calculatePercentages(totals.map((total) => total.jigeikoCount));
  const legendItems = totals.map(({ stance }, index) => ({
    label: `${t(`jigeiko.stances.${stance}`)} ${formatPercentage(percentages[index])}`,
    markerStyle: [styles.marker, styles[stance]],
  }));

  return (
    <StatsCard title={t('stats.stances')} query={query}>
      {totals.length === 0 ? (
        <EmptyHint icon="donut-large" message={t('stats.noStances')} />
      ) : (
        <>
          <View style={styles.bar}>
            {totals.map(({ stance, jigeikoCount }) => (
              <View key={stance} style={[styles.segment, styles[stance], { flexGrow: jigeikoCount }]} />
            ))}
          </View>
          <Legend items={legendItems} />
        </>
      )}
    </StatsCard>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: 3 },
    segment: { flexBasis: 4, height: 14, borderRadius: RADIUS.bar },
    marker: { width: 10, height: 10, borderRadius: RADIUS.pill },
    chudan: { backgroundColor: palette.fill.accent },
    jodan: { backgroundColor: palette.fill.info },
    nito: { backgroundColor: palette.fill.warning },
    hasso: { backgroundColor: palette.fill.danger },
    waki: { backgroundColor: palette.extraChartFill },
    other: { backgroundColor: palette.fill.neutral },
  });
