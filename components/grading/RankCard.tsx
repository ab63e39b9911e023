import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useEligibility, useRank } from '@/hooks/useRank';

import { DanRing } from './DanRing';
import { useCountdownDescription, type RankDescription } from './useCountdownDescription';

export function RankCard({
  caption,
  value,
  detail,
  ring,
  trailing,
}: RankDescription & { trailing?: ReactNode }) {
  return (
    <Card style={[LAYOUT.row, styles.card]}>
      {ring && <DanRing {...ring} size={56} />}
      <View style={LAYOUT.fill}>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
        <AppText variant="title">{value}</AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </View>
      {trailing}
    </Card>
  );
}

/** Opens the rank editor. Without a `description`, it asks the user to set the rank. */
function RankEditorLink({ description }: { description: RankDescription | null }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { joinList } = useFormatters();
  const openEditor = () => navigation.navigate('RankEditor');
  if (!description) {
    return (
      <Card variant="rows">
        <ListRow
          icon="workspace-premium"
          title={t('rank.unsetTitle')}
          subtitle={t('rank.unsetDetail')}
          onPress={openEditor}
        />
      </Card>
    );
  }
  return (
    <Touchable
      label={joinList([description.caption, description.value, description.detail])}
      onPress={openEditor}
    >
      <RankCard {...description} trailing={<Icon name="chevron-right" />} />
    </Touchable>
  );
}

export function CountdownCard() {
  const eligibility = useEligibility();
  const description = useCountdownDescription(eligibility);
  return <RankEditorLink description={eligibility.status === 'rankUnset' ? null : description} />;
}

export function CurrentRankCard() {
  const { t } = useTranslation();
  const { formatDan, formatDate } = useFormatters();
  const { currentDan, danDate } = useRank();
  if (currentDan === null) return <RankEditorLink description={null} />;
  const detailWithoutDate = currentDan === 0 ? t('rank.shodanDetail') : t('rank.addDate');
  const detail = danDate === null ? detailWithoutDate : t('rank.since', { date: formatDate(danDate) });
  const ring = { dan: currentDan, fraction: 1 };
  return (
    <RankEditorLink description={{ caption: t('rank.title'), value: formatDan(currentDan), detail, ring }} />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
