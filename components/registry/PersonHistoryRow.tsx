import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { IconTile } from '@/components/common/Tile';
import { JigeikoText } from '@/components/jigeiko/JigeikoText';
import { BoutResultBadge } from '@/components/matches/BoutCard';
import { PointMarks } from '@/components/matches/PointMark';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { PersonHistoryEntry } from '@/services/registry/findPersonDetail';

export function PersonHistoryRow({ entry }: { entry: PersonHistoryEntry }) {
  return entry.recordType === 'bout' ? <BoutHistoryRow bout={entry} /> : <JigeikoHistoryRow entry={entry} />;
}

function BoutHistoryRow({ bout }: { bout: Extract<PersonHistoryEntry, { recordType: 'bout' }> }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay, formatMatchName, joinList } = useFormatters();
  const title = formatDay(bout.date);
  const subtitle = formatMatchName(bout);
  return (
    <ListRow
      isTopAligned
      label={joinList([title, subtitle, t(`bout.results.${bout.result}`)])}
      leading={<IconTile icon="emoji-events" tone="info" />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('MatchEditor', { matchId: bout.matchId })}
    >
      <View style={[LAYOUT.wrappingRow, styles.score]}>
        <BoutResultBadge result={bout.result} />
        <PointMarks side="scored" points={bout.scored} />
        <PointMarks side="conceded" points={bout.conceded} />
      </View>
    </ListRow>
  );
}

function JigeikoHistoryRow({ entry }: { entry: Extract<PersonHistoryEntry, { recordType: 'jigeiko' }> }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay, formatReference, joinDetails, joinList } = useFormatters();
  const { id: jigeikoId, practiceId, advice, notes } = entry;
  const title = formatDay(entry.date);
  const subtitle = joinDetails([
    formatReference(entry.dojoName, entry.deletedDojoId),
    t(`jigeiko.stances.${entry.stance}`),
  ]);
  return (
    <ListRow
      isTopAligned
      label={joinList([title, subtitle, advice, notes])}
      leading={advice === '' ? <IconTile icon="people-alt" tone="neutral" /> : <IconTile icon="forum" />}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate('JigeikoEditor', { practiceId, jigeikoId })}
    >
      <JigeikoText advice={advice} notes={notes} maxLineCount={8} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  score: { marginTop: SPACING.xs },
});
