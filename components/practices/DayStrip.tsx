import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDateTimePicker } from '@/components/fields/useDateTimePicker';
import { LAYOUT } from '@/components/theme/layout';
import { PAGE_GUTTER, RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { listDates } from '@/lib/calendar';
import { shiftDate, type IsoDate } from '@/lib/dates';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 14;
const DAY_WIDTH = 52;
const DAY_GAP = SPACING.sm;
// The half day at the screen's edge shows that the strip scrolls.
const VISIBLE_EARLIER_DAY_COUNT = 2.5;

function listStripDates(anchorDate: IsoDate): IsoDate[] {
  return listDates({
    startDate: shiftDate(anchorDate, -PAST_DAY_COUNT),
    endDate: shiftDate(anchorDate, FUTURE_DAY_COUNT),
  });
}

/** Returns the ScrollView props that keep `selectedDate` in view. The first scroll is not animated. */
function useScrollToDate(dates: IsoDate[], selectedDate: IsoDate) {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [isMeasured, setIsMeasured] = useState(false);

  useEffect(() => {
    if (!isMeasured) return;
    const hiddenDayCount = dates.indexOf(selectedDate) - VISIBLE_EARLIER_DAY_COUNT;
    const x = Math.max(0, PAGE_GUTTER + hiddenDayCount * (DAY_WIDTH + DAY_GAP));
    scrollViewRef.current?.scrollTo({ x, animated: hasScrolledRef.current && !isMotionReduced });
    hasScrolledRef.current = true;
  }, [dates, isMeasured, isMotionReduced, selectedDate]);

  return { ref: scrollViewRef, onContentSizeChange: () => setIsMeasured(true) };
}

type DayStripProps = { value: IsoDate; onChange(date: IsoDate): void };

/** Three scrolling weeks around today, or around a `value` outside them, and a button for the system date picker. */
export function DayStrip({ value, onChange }: DayStripProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const today = useToday();
  const { formatDate, formatDay, formatShortMonth } = useFormatters();
  const label = t('common.date');
  const { openPicker, pickerSheet } = useDateTimePicker({ mode: 'date', label, value, onChange });
  const [dates, setDates] = useState(() => listStripDates(today));
  if (!dates.includes(value)) setDates(listStripDates(value));
  const scrollProps = useScrollToDate(dates, value);
  // The strip renders on each keystroke in the form, and formatting its dates is the slow part.
  const days = useMemo(
    () =>
      dates.map((date) => ({
        date,
        label: formatDay(date),
        caption: date === today ? t('common.today') : formatDate(date, 'weekday'),
        dayOfMonth: formatDate(date, 'dayOfMonth'),
      })),
    [dates, formatDate, formatDay, t, today],
  );

  return (
    <View style={styles.strip}>
      <ScrollView
        {...scrollProps}
        horizontal
        role="radiogroup"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.days}
      >
        {days.map((day) => {
          const isSelected = day.date === value;
          return (
            <Touchable
              key={day.date}
              role="radio"
              label={day.label}
              aria-checked={isSelected}
              onPress={() => onChange(day.date)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText isCompact variant="caption" color={isSelected ? 'onFill' : 'secondary'}>
                {day.caption}
              </AppText>
              <AppText isCompact variant="title" color={isSelected ? 'onFill' : 'primary'}>
                {day.dayOfMonth}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
      <Touchable
        label={t('practice.pickDate')}
        onPress={openPicker}
        style={[styles.day, styles.pickerButton]}
      >
        <Icon name="calendar-month" size="md" color="accent" />
        <AppText isCentered isCompact variant="caption" color="secondary">
          {formatShortMonth(value)}
        </AppText>
      </Touchable>
      {pickerSheet}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', gap: DAY_GAP, marginLeft: -PAGE_GUTTER },
    days: { gap: DAY_GAP, paddingLeft: PAGE_GUTTER },
    day: {
      ...LAYOUT.center,
      width: DAY_WIDTH,
      minHeight: 64,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
      backgroundColor: palette.cardBackground,
    },
    // Outside the current year, its text includes the year.
    pickerButton: { width: 'auto', minWidth: DAY_WIDTH, paddingHorizontal: SPACING.xs },
    selectedDay: { borderColor: palette.fill.accent, backgroundColor: palette.fill.accent },
  });
