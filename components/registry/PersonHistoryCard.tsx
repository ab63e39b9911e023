import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Tile';
import { Touchable } from '@/components/common/Touchable';
import { BoutResultBadge } from '@/components/matches/BoutCard';
import { PointMarks } from '@/components/matches/PointMark';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { PersonHistoryEntry } from '@/services/registry/findPersonDetail';

export function PersonHistoryCard({ entry }: { entry: PersonHistoryEntry }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDate, formatMatchName, formatReference, joinDetails, joinList } = useFormatters();

  if (entry.recordType === 'bout') {
    const caption = joinDetails([formatDate(entry.date), formatMatchName(entry)]);
    return (
      <Touchable
        label={joinList([caption, t(`bout.results.${entry.result}`)])}
        onPress={() => navigation.navigate('MatchEditor', { matchId: entry.matchId })}
      >
        <HistoryCardLayout tile={<IconTile icon="emoji-events" tone="info" />} caption={caption}>
          <View style={LAYOUT.wrappingRow}>
            <BoutResultBadge result={entry.result} />
            <PointMarks side="scored" points={entry.scored} />
            <PointMarks side="conceded" points={entry.conceded} />
          </View>
        </HistoryCardLayout>
      </Touchable>
    );
  }

  const dojoName = formatReference(entry.dojoName, entry.deletedDojoId);
  const caption = joinDetails([formatDate(entry.date), dojoName, t(`jigeiko.stances.${entry.stance}`)]);
  const hasAdvice = entry.advice !== '';
  const text = entry.advice || entry.notes;
  return (
    <Touchable
      label={joinList([caption, text])}
      onPress={() =>
        navigation.navigate('JigeikoEditor', { practiceId: entry.practiceId, jigeikoId: entry.id })
      }
    >
      <HistoryCardLayout
        tile={hasAdvice ? <IconTile icon="forum" /> : <IconTile icon="people-alt" tone="neutral" />}
        caption={caption}
      >
        {text !== '' && <AppText numberOfLines={8}>{text}</AppText>}
      </HistoryCardLayout>
    </Touchable>
  );
}

function HistoryCardLayout({
  tile,
  caption,
  children,
}: {
  tile: ReactNode;
  caption: string;
  children: ReactNode;
}) {
  return (
    <Card style={styles.card}>
      {tile}
      <View style={[LAYOUT.fill, LAYOUT.tightStack, styles.content]}>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACING.md },
  content: { justifyContent: 'center' },
});
