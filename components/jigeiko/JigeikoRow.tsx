import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { ListRow } from '@/components/common/ListRow';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { JigeikoSummary } from '@/services/jigeiko/jigeikoQueries';

import { JigeikoText } from './JigeikoText';
import { PartnerTile } from './PartnerTile';

export function JigeikoRow({ entry }: { entry: JigeikoSummary }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { joinDetails, joinList } = useFormatters();
  const title = entry.personName ?? t('common.deleted');
  const subtitle = joinDetails([entry.personRank, t(`jigeiko.stances.${entry.stance}`)]);
  const reunionText =
    entry.reunionYears === null ? null : t('jigeiko.reunion', { count: entry.reunionYears });
  return (
    <ListRow
      isTopAligned
      label={joinList([title, subtitle, reunionText, entry.advice, entry.notes])}
      leading={<PartnerTile personName={entry.personName} />}
      title={title}
      subtitle={subtitle}
      onPress={() =>
        navigation.navigate('JigeikoEditor', { practiceId: entry.practiceId, jigeikoId: entry.id })
      }
    >
      {reunionText !== null && (
        <View style={[LAYOUT.row, styles.detail]}>
          <Badge tone="info" icon="history" label={reunionText} />
        </View>
      )}
      <JigeikoText advice={entry.advice} notes={entry.notes} maxLineCount={3} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: SPACING.xs },
});
