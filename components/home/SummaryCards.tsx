import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DanRing } from '@/components/gradings/DanRing';
import { useCountdownDescription, type RankDescription } from '@/components/gradings/useCountdownDescription';
import { OPACITY, RADIUS, SPACING } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { Eligibility } from '@/lib/eligibility';

import { SummaryCard } from './SummaryCard';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 22;
const MAX_LARGE_COUNTDOWN_LENGTH = 9;

type SummaryCardsProps = { suburiTotals: number[]; eligibility: Eligibility };

/** Each card is at least as wide as its unwrapped text. They stack when both do not fit in one row. */
export function SummaryCards({ suburiTotals, eligibility }: SummaryCardsProps) {
  const countdown = useCountdownDescription(eligibility);
  return (
    <View style={styles.cards}>
      <SuburiSummaryCard dailyTotals={suburiTotals} />
      {countdown && <CountdownSummaryCard {...countdown} />}
    </View>
  );
}

/** `dailyTotals` is ordered oldest first and ends with today. */
function SuburiSummaryCard({ dailyTotals }: { dailyTotals: number[] }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatNumber, formatQuantity, joinList } = useFormatters();
  const maxTotal = Math.max(1, ...dailyTotals);
  const bars = dailyTotals.map((total, index) => {
    const height = Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * MAX_BAR_HEIGHT);
    const opacity = index === dailyTotals.length - 1 ? 1 : OPACITY.inactiveBar;
    return (
      <View key={index} style={[styles.bar, { height, opacity, backgroundColor: palette.fill.accent }]} />
    );
  });
  return (
    <SummaryCard
      caption={t('home.todaySuburi')}
      value={formatQuantity(dailyTotals.at(-1) ?? 0, 'swings')}
      valueVariant="title"
      valueGraphic={<View style={styles.bars}>{bars}</View>}
      accessibilityHint={t('home.suburiHistory', { values: joinList(dailyTotals.map(formatNumber)) })}
      onPress={() => navigation.navigate('Suburi', {})}
      style={styles.suburiCard}
    />
  );
}

function CountdownSummaryCard({ caption, shortCaption = caption, value, ring }: RankDescription) {
  const navigation = useNavigation();
  return (
    <SummaryCard
      caption={shortCaption}
      value={value}
      valueVariant={value.length > MAX_LARGE_COUNTDOWN_LENGTH ? 'bodyStrong' : 'heading'}
      graphic={ring && <DanRing {...ring} size={44} />}
      onPress={() => navigation.navigate('RankEditor')}
    />
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  // This card has the narrower content, so taking most of the free width evens out the two cards.
  suburiCard: { flexGrow: 8 },
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 5, borderRadius: RADIUS.bar },
});
