import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyHint } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { BOUT_SIDES } from '@/components/matches/PointMark';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useFontScale, useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useTechniqueTotals } from '@/hooks/stats/useStats';
import type { StatsPeriod } from '@/lib/statsPeriods';
import type { TechniqueTotal } from '@/services/stats/opponentStats';

import { StatsCard } from './StatsCard';

/** In dp at 100% text size. */
const MIN_COUNT_WIDTH = 30;

export function TechniqueCard({ period }: { period: StatsPeriod }) {
  const { t } = useTranslation();
  const query = useTechniqueTotals(period);
  const totals = query.data ?? [];
  const maxCount = Math.max(0, ...totals.flatMap((total) => [total.scoredCount, total.concededCount]));

  return (
    <StatsCard title={t('stats.techniques')} query={query}>
      {maxCount === 0 ? (
        <EmptyHint icon="emoji-events" message={t('stats.noTechniques')} />
      ) : (
        <>
          <View style={[LAYOUT.row, LAYOUT.spaceBetween]}>
            {BOUT_SIDES.map((side) => (
              <AppText key={side} variant="caption" color="secondary" style={[LAYOUT.shrink, styles[side]]}>
                {t(`bout.${side}`)}
              </AppText>
            ))}
          </View>
          {totals.map((total) => (
            <TechniqueRow key={total.technique} {...total} maxCount={maxCount} />
          ))}
        </>
      )}
    </StatsCard>
  );
}

/** The name is between the bars, or above them with large text. */
function TechniqueRow({
  technique,
  scoredCount,
  concededCount,
  maxCount,
}: TechniqueTotal & { maxCount: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const name = t(`bout.techniques.${technique}`);
  const isLargeText = useIsLargeText();
  const countStyle = { minWidth: MIN_COUNT_WIDTH * useFontScale() };
  const nameText = (
    <AppText isCentered variant="label" style={styles.name}>
      {name}
    </AppText>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.techniqueSummary', { technique: name, scoredCount, concededCount })}
    >
      {isLargeText && nameText}
      <View style={[LAYOUT.row, styles.row]}>
        <AppText variant="label" style={countStyle}>
          {formatNumber(scoredCount)}
        </AppText>
        <ProgressBar isReversed fraction={scoredCount / maxCount} style={LAYOUT.fill} />
        {!isLargeText && nameText}
        <ProgressBar tone="danger" fraction={concededCount / maxCount} style={LAYOUT.fill} />
        <AppText variant="label" style={[countStyle, styles.conceded]}>
          {formatNumber(concededCount)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  scored: { textAlign: 'left' },
  conceded: { textAlign: 'right' },
  name: { minWidth: 76 },
});
