import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { EmptyHint } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useOpponentRanking } from '@/hooks/stats/useStats';
import type { StatsPeriod } from '@/lib/statsPeriods';
import type { OpponentTotal } from '@/services/stats/opponentStats';

import { StatsCard } from './StatsCard';

const MAX_CARD_ROW_COUNT = 5;

export function RankingCard({ period }: { period: StatsPeriod }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const sheet = useOverlay();
  const query = useOpponentRanking(period);
  const ranking = query.data ?? [];
  const maxCount = ranking[0]?.jigeikoCount ?? 1;

  function openPerson(personId: string) {
    const navigateToPerson = () => navigation.navigate('PersonDetail', { personId });
    if (sheet.isOpen) sheet.closeOverlay(navigateToPerson);
    else navigateToPerson();
  }

  const renderRow = (total: OpponentTotal, index: number) => (
    <RankingRow
      key={total.personId}
      total={total}
      position={index + 1}
      maxCount={maxCount}
      onPress={() => openPerson(total.personId)}
    />
  );
  const seeAllButton = ranking.length > MAX_CARD_ROW_COUNT && (
    <Button size="sm" variant="text" label={t('common.seeAll')} onPress={sheet.openOverlay} />
  );

  return (
    <StatsCard title={t('stats.ranking')} action={seeAllButton} query={query}>
      {ranking.length === 0 ? (
        <EmptyHint icon="people-alt" message={t('stats.noRanking')} />
      ) : (
        <View style={styles.rows}>{ranking.slice(0, MAX_CARD_ROW_COUNT).map(renderRow)}</View>
      )}
      <BottomSheet title={t('stats.ranking')} control={sheet}>
        <FlatList
          data={ranking}
          initialNumToRender={20}
          keyExtractor={(total) => total.personId}
          renderItem={({ item, index }) => renderRow(item, index)}
        />
      </BottomSheet>
    </StatsCard>
  );
}

type RankingRowProps = { total: OpponentTotal; position: number; maxCount: number; onPress(): void };

/** The bar is beside the name, or below it with large text. */
function RankingRow({ total: { name, jigeikoCount }, position, maxCount, onPress }: RankingRowProps) {
  const { t } = useTranslation();
  const { formatNumber, joinList } = useFormatters();
  const isLargeText = useIsLargeText();
  const fraction = jigeikoCount / maxCount;
  return (
    <Touchable
      label={joinList([String(position), name, t('stats.jigeikoCount', { count: jigeikoCount })])}
      onPress={onPress}
    >
      <View style={[LAYOUT.row, styles.row]}>
        <AppText variant="label" color="secondary" style={styles.position}>
          {position}
        </AppText>
        <AppText variant="label" style={LAYOUT.fill}>
          {name}
        </AppText>
        {!isLargeText && <ProgressBar fraction={fraction} style={styles.inlineBar} />}
        <AppText variant="label" style={styles.count}>
          {formatNumber(jigeikoCount)}
        </AppText>
      </View>
      {isLargeText && <ProgressBar fraction={fraction} style={styles.stackedBar} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.sm, paddingVertical: SPACING.xs },
  position: { minWidth: 20 },
  inlineBar: { flex: 0.8 },
  stackedBar: { marginBottom: SPACING.md },
  count: { minWidth: 32, textAlign: 'right' },
});
