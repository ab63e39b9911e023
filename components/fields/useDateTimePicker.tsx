import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DialogPickerOptions, InlinePickerProps } from '@/adapters/dateTimePicker/DateTimePicker';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { LAYOUT } from '@/components/theme/layout';
import { usePalette } from '@/components/theme/usePalette';
import { useLocalization } from '@/hooks/common/useLocalization';
import { useOverlay, type OverlayControl } from '@/hooks/common/useOverlay';
import { useAdapters } from '@/hooks/common/useRuntime';
import { parseIsoDate, parseIsoTime, toIsoDate, toIsoTime, type IsoDate } from '@/lib/dates';

const DEFAULT_TIME = '19:00';

export type PickerRequest = {
  mode: 'date' | 'time';
  label: string;
  /** An IsoDate or an IsoTime, depending on `mode`. */
  value: string | null;
  maxDate?: IsoDate;
  onChange(value: string): void;
  onClear?(): void;
};

/** Opens the system's date or time picker. The caller renders `pickerSheet`. */
export function useDateTimePicker({ mode, label, value, maxDate, onChange, onClear }: PickerRequest) {
  const { t } = useTranslation();
  const { dateTimePicker } = useAdapters();
  const { today, is24Hour, firstWeekdayIndex } = useLocalization();
  const sheet = useOverlay();

  const options: DialogPickerOptions = {
    mode,
    value: mode === 'date' ? parseIsoDate(value ?? today) : parseIsoTime(value ?? DEFAULT_TIME),
    maximumDate: mode === 'date' && maxDate ? parseIsoDate(maxDate) : undefined,
    is24Hour,
    firstWeekdayIndex,
    onSelect: (selection) => onChange(mode === 'date' ? toIsoDate(selection) : toIsoTime(selection)),
    clearButton: onClear && value !== null ? { label: t('common.clear'), onPress: onClear } : undefined,
  };

  if (dateTimePicker.presentation === 'dialog') {
    return { openPicker: () => dateTimePicker.openDialog(options), pickerSheet: null };
  }
  return {
    openPicker: sheet.openOverlay,
    pickerSheet: (
      <BottomSheet title={label} control={sheet}>
        <InlinePickerForm
          InlinePicker={dateTimePicker.InlinePicker}
          label={label}
          options={options}
          control={sheet}
        />
      </BottomSheet>
    ),
  };
}

type InlinePickerFormProps = {
  InlinePicker: ComponentType<InlinePickerProps>;
  label: string;
  options: DialogPickerOptions;
  control: OverlayControl;
};

function InlinePickerForm({ InlinePicker, label, options, control }: InlinePickerFormProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { language } = useLocalization();
  const [selection, setSelection] = useState(options.value);
  const { clearButton } = options;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={LAYOUT.center}>
        <InlinePicker
          {...options}
          value={selection}
          onSelect={setSelection}
          label={label}
          language={language}
          colorScheme={palette.colorScheme}
          accentColor={palette.text.accent}
        />
      </ScrollView>
      <View style={LAYOUT.row}>
        {clearButton && (
          <Button
            variant="neutral"
            label={clearButton.label}
            onPress={() => control.closeOverlay(clearButton.onPress)}
          />
        )}
        <Button
          label={t('common.done')}
          onPress={() => control.closeOverlay(() => options.onSelect(selection))}
          style={LAYOUT.fill}
        />
      </View>
    </>
  );
}
