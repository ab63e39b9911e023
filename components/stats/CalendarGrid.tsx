import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useLocalization } from '@/hooks/common/useLocalization';
import { isInRange, listCalendarWeeks } from '@/lib/calendar';
import type { IsoDate } from '@/lib/dates';
import type { MonthSummary } from '@/services/stats/practiceStats';

import { Legend } from './Legend';

const MARKERS = ['practice', 'plan', 'event'] as const;

function listMarkers({ practiceDays, eventDates }: MonthSummary, date: IsoDate) {
  const markers: (typeof MARKERS)[number][] = [];
  const practiceDay = practiceDays.find((day) => day.date === date);
  if (practiceDay) markers.push(practiceDay.practiceCount > 0 ? 'practice' : 'plan');
  if (eventDates.includes(date)) markers.push('event');
  return markers;
}

type CalendarGridProps = { summary: MonthSummary; onPressDay(date: IsoDate): void };

export function CalendarGrid({ summary, onPressDay }: CalendarGridProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { today, firstWeekdayIndex, formatters } = useLocalization();
  const weeks = listCalendarWeeks(summary.range.startDate, firstWeekdayIndex);
  const hasPlan = summary.practiceDays.some((day) => day.practiceCount === 0);
  // Practice dots alone need no legend.
  const hasLegend = hasPlan || summary.eventDates.length > 0;

  function renderDay(date: IsoDate) {
    if (!isInRange(date, summary.range)) return <View key={date} style={styles.cell} />;
    const markers = listMarkers(summary, date);
    const hasPractice = markers.includes('practice');
    const label = formatters.joinList([
      formatters.formatDay(date),
      ...markers.map((marker) => t(`stats.markers.${marker}`)),
    ]);
    return (
      <Touchable key={date} label={label} onPress={() => onPressDay(date)} style={styles.cell}>
        <View style={[styles.day, hasPractice && styles.practiceDay, date === today && styles.today]}>
          <AppText isCompact variant="bodyStrong" color={hasPractice ? 'accent' : 'primary'}>
            {formatters.formatDate(date, 'dayOfMonth')}
          </AppText>
          <View style={styles.markers}>
            {markers.map((marker) => (
              <View key={marker} style={styles[marker]} />
            ))}
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weeks[0]?.map((date) => (
          <AppText
            key={date}
            isCentered
            isCompact
            variant="captionStrong"
            color="secondary"
            style={LAYOUT.fill}
          >
            {formatters.formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map(renderDay)}
        </View>
      ))}
      {hasLegend && (
        <Legend
          isCentered
          items={MARKERS.map((marker) => ({
            label: t(`stats.markers.${marker}`),
            markerStyle: styles[marker],
          }))}
        />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    week: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
    weekdays: { marginBottom: SPACING.xs },
    cell: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 2 },
    day: {
      ...LAYOUT.center,
      flexGrow: 1,
      borderWidth: 1.5,
      borderColor: palette.cardBackground,
      borderRadius: RADIUS.control,
    },
    practiceDay: { borderColor: palette.tint.accent, backgroundColor: palette.tint.accent },
    today: { borderColor: palette.fill.accent },
    markers: { height: 8, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    practice: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: palette.fill.accent },
    plan: {
      width: 7,
      height: 7,
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: palette.text.accent,
    },
    event: { width: 6, height: 6, backgroundColor: palette.fill.info, transform: [{ rotate: '45deg' }] },
  });
