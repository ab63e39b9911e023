import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { RowGroup } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { ListRow } from '@/components/common/ListRow';
import { MISSING_VALUE_TEXT } from '@/components/common/MetricRow';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { Bout } from '@/lib/schemas/entities';
import type { BoutSummary } from '@/services/matches/bouts';

import { BOUT_SIDES, PointMarks } from './PointMark';

export const BOUT_RESULT_TONES = { win: 'accent', loss: 'danger', draw: 'warning' } as const;

export function BoutResultBadge({ result }: Pick<Bout, 'result'>) {
  const { t } = useTranslation();
  return <Badge tone={BOUT_RESULT_TONES[result]} label={t(`bout.results.${result}`)} />;
}

export function BoutCard({ bout, onPress }: { bout: BoutSummary; onPress(): void }) {
  const { t } = useTranslation();
  const { formatReference, joinList } = useFormatters();
  const title = formatReference(bout.personName, bout.deletedPersonId) ?? t('bout.noOpponent');
  const position = t(`bout.positions.${bout.teamPosition ?? 'individual'}`);
  const resultBadge = <BoutResultBadge result={bout.result} />;
  const badgeProps = useIsLargeText() ? { accessory: resultBadge } : { trailing: resultBadge };
  const pointLabels = BOUT_SIDES.flatMap((side) => [
    t(`bout.${side}`),
    joinList(bout[side].map((technique) => t(`bout.techniques.${technique}`))) || t('common.none'),
  ]);
  return (
    <Touchable
      label={joinList([title, position, t(`bout.results.${bout.result}`), ...pointLabels])}
      onPress={onPress}
    >
      <RowGroup>
        <ListRow title={title} subtitle={position} {...badgeProps} />
        <Columns minColumnWidth={128} style={styles.points}>
          {BOUT_SIDES.map((side) => (
            <View key={side} style={[LAYOUT.wrappingRow, styles.side]}>
              <AppText variant="caption" color="secondary" style={styles.sideLabel}>
                {t(`bout.${side}`)}
              </AppText>
              <PointMarks side={side} points={bout[side]} />
              {bout[side].length === 0 && <AppText color="secondary">{MISSING_VALUE_TEXT}</AppText>}
            </View>
          ))}
        </Columns>
      </RowGroup>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  points: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  side: { minHeight: 28, alignContent: 'center', columnGap: SPACING.xs },
  sideLabel: { marginRight: SPACING.xs },
});
