import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { RatingMark } from '@/components/practices/RatingMark';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';
import { truncateText } from '@/lib/text';
import type { HistoryEntry } from '@/services/themeHistory/themeHistory';

const MAX_NOTE_LENGTH = 300;

/** One rating with that day's note. It opens the practice page, which has the whole note. */
export function HistoryEntryRow({ entry }: { entry: HistoryEntry }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay, formatReference, joinList } = useFormatters();
  const dayText = formatDay(entry.date);
  const dojoText = formatReference(entry.dojoName, entry.deletedDojoId);
  const noteText = truncateText(entry.noteText.trim(), MAX_NOTE_LENGTH);
  const isLargeText = useIsLargeText();
  const mark = <RatingMark rating={entry.rating} size="md" />;
  return (
    <Touchable
      label={joinList([dayText, dojoText, t(`rating.${entry.rating}`), noteText])}
      onPress={() => navigation.navigate('PracticePage', { practiceId: entry.practiceId })}
      style={styles.row}
    >
      {!isLargeText && mark}
      <View style={styles.content}>
        <View style={LAYOUT.row}>
          {isLargeText && mark}
          <View style={[LAYOUT.wrappingRow, styles.title]}>
            <AppText variant="label" style={LAYOUT.shrink}>
              {dayText}
            </AppText>
            {dojoText !== null && (
              <AppText variant="bodyStrong" color="secondary" style={LAYOUT.shrink}>
                {dojoText}
              </AppText>
            )}
          </View>
          <Icon name="chevron-right" />
        </View>
        {noteText !== '' && <AppText color="secondary">{noteText}</AppText>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1, gap: 2, paddingTop: SPACING.xs },
  title: { flex: 1, rowGap: 0 },
});
