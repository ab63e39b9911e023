import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { RADIUS } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { usePalette } from '@/components/theme/usePalette';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { LogEntry } from '@/services/log/logEntries';

import { EntryLine } from './EntryLine';
import { HighlightedText } from './HighlightedText';
import { useEntryDescription, type EntryDescription } from './useEntryDescription';

/** A practice, match or grading in a list. With large text, its lines and badges are below the date tile. */
export const EntryCard = memo(function EntryCard({
  date,
  titleSegments,
  details,
  tone,
  lines,
  badges,
}: EntryDescription) {
  const { formatDate } = useFormatters();
  const dateColor = tone === 'neutral' ? 'primary' : tone;
  const isLargeText = useIsLargeText();
  const linesAndBadges = (
    <>
      {lines.map((line, index) => (
        <EntryLine key={index} line={line} />
      ))}
      {badges.length > 0 && (
        <View style={LAYOUT.wrappingRow}>
          {badges.map((badge) => (
            <Badge key={badge.icon} {...badge} />
          ))}
        </View>
      )}
    </>
  );
  return (
    <Card variant="listItem" style={LAYOUT.tightStack}>
      <View style={styles.row}>
        <View style={[LAYOUT.center, styles.dateTile, { backgroundColor: usePalette().tint[tone] }]}>
          <AppText isCompact variant="caption" color={dateColor}>
            {formatDate(date, 'weekday')}
          </AppText>
          <AppText isCompact variant="title" color={dateColor}>
            {formatDate(date, 'dayOfMonth')}
          </AppText>
        </View>
        <View style={[LAYOUT.fill, LAYOUT.tightStack]}>
          <View>
            <HighlightedText variant="label" segments={titleSegments} />
            {details !== '' && (
              <AppText variant="caption" color="secondary">
                {details}
              </AppText>
            )}
          </View>
          {!isLargeText && linesAndBadges}
        </View>
      </View>
      {isLargeText && linesAndBadges}
    </Card>
  );
});

export function PressableEntryCard({ entry, onPress }: { entry: LogEntry; onPress(entry: LogEntry): void }) {
  const description = useEntryDescription(entry);
  return (
    <Touchable label={description.accessibilityLabel} onPress={() => onPress(entry)}>
      <EntryCard {...description} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...LAYOUT.row, alignItems: 'flex-start' },
  dateTile: { minWidth: 48, minHeight: 54, borderRadius: RADIUS.control },
});
