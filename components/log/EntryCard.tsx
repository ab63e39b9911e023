import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { RatingMarks } from '@/components/practices/RatingMark';
import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { LogEntry } from '@/services/log/logEntries';

import { useEntryDescription, type EntryDescription } from './useEntryDescription';

/** A practice, match or grading in a list. */
export const EntryCard = memo(function EntryCard({
  date,
  title,
  details,
  tone,
  ratings,
  badges,
}: EntryDescription) {
  const { formatDate } = useFormatters();
  const dateColor = tone === 'neutral' ? 'primary' : tone;
  return (
    <Card variant="listItem" style={LAYOUT.row}>
      <View style={[LAYOUT.center, styles.dateTile, { backgroundColor: usePalette().tint[tone] }]}>
        <AppText isCompact variant="caption" color={dateColor}>
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText isCompact variant="title" color={dateColor}>
          {formatDate(date, 'dayOfMonth')}
        </AppText>
      </View>
      <View style={LAYOUT.fill}>
        <AppText variant="label">{title}</AppText>
        {details !== '' && (
          <AppText variant="caption" color="secondary">
            {details}
          </AppText>
        )}
        <View style={[LAYOUT.wrappingRow, styles.badges]}>
          {ratings.length > 0 && <RatingMarks ratings={ratings} />}
          {badges.map((badge) => (
            <Badge key={badge.icon} {...badge} />
          ))}
        </View>
      </View>
      <Icon name="chevron-right" />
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
  dateTile: { minWidth: 48, minHeight: 54, borderRadius: RADIUS.control },
  badges: { marginTop: SPACING.xs },
});
