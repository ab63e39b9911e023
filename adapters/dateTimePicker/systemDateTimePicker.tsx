import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type { DateTimePicker, DialogPickerOptions, InlinePickerProps } from './DateTimePicker';

// Narrows a number to the literal union that `firstDayOfWeek` accepts.
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6] as const;

function openDialog(options: DialogPickerOptions): void {
  const { mode, value, maximumDate, is24Hour, firstWeekdayIndex, clearButton, onSelect } = options;
  DateTimePickerAndroid.open({
    mode,
    display: mode === 'date' ? 'calendar' : 'spinner',
    value,
    maximumDate,
    is24Hour,
    firstDayOfWeek: WEEKDAY_INDEXES[firstWeekdayIndex],
    neutralButton: clearButton && { label: clearButton.label },
    onNeutralButtonPress: clearButton?.onPress,
    onValueChange: (_event, selectedValue) => onSelect(selectedValue),
  });
}

function InlinePicker(props: InlinePickerProps) {
  const { mode, value, maximumDate, label, language, colorScheme, accentColor, onSelect } = props;
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximumDate}
      // iOS has no is24Hour option. The time picker follows the device's clock only while locale is unset.
      locale={mode === 'date' ? language : undefined}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, selectedValue) => onSelect(selectedValue)}
    />
  );
}

export const systemDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
