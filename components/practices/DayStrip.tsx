import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useDateTimePicker } from '@/components/fields/useDateTimePicker';
import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import { listDates } from '@/lib/calendar';
import { shiftDate, type IsoDate } from '@/lib/dates';

function listVisibleDates(anchorDate: IsoDate): IsoDate[] {
  return listDates({ startDate: shiftDate(anchorDate, -1), endDate: shiftDate(anchorDate, 2) });
}

type DayStripProps = { value: IsoDate; onChange(date: IsoDate): void };

/** Four days around today, or around a `value` outside them, and a button for the system date picker. */
export function DayStrip({ value, onChange }: DayStripProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const today = useToday();
  const { formatDate, formatDay, formatShortMonth } = useFormatters();
  const { openPicker, pickerSheet } = useDateTimePicker({
    mode: 'date',
    label: t('common.date'),
    value,
    onChange,
  });
  const [dates, setDates] = useState(() => listVisibleDates(today));
  if (!dates.includes(value)) setDates(listVisibleDates(value));

  return (
    <View style={styles.strip}>
      {dates.map((date) => {
        const isSelected = date === value;
        return (
          <Touchable
            key={date}
            role="radio"
            label={formatDay(date)}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText isCompact variant="caption" color={isSelected ? 'onFill' : 'secondary'}>
              {date === today ? t('common.today') : formatDate(date, 'weekday')}
            </AppText>
            <AppText isCompact variant="title" color={isSelected ? 'onFill' : 'primary'}>
              {formatDate(date, 'dayOfMonth')}
            </AppText>
          </Touchable>
        );
      })}
      <Touchable label={t('practice.pickDate')} onPress={openPicker} style={styles.day}>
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
    strip: { flexDirection: 'row', gap: SPACING.sm },
    day: {
      ...LAYOUT.center,
      flex: 1,
      minHeight: 64,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.card,
      backgroundColor: palette.cardBackground,
    },
    selectedDay: { borderColor: palette.fill.accent, backgroundColor: palette.fill.accent },
  });
