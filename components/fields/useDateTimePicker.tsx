import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DialogPickerOptions, InlinePickerProps } from '@/adapters/dateTimePicker/DateTimePicker';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { LAYOUT } from '@/components/theme/layout';
import { usePalette } from '@/components/theme/usePalette';
import { useLocalization } from '@/hooks/common/useLocalization';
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
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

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
    openPicker: () => setIsSheetOpen(true),
    pickerSheet: (
      <BottomSheet title={label} isOpen={isSheetOpen} onClose={closeSheet}>
        <InlinePickerForm
          InlinePicker={dateTimePicker.InlinePicker}
          label={label}
          options={options}
          onClose={closeSheet}
        />
      </BottomSheet>
    ),
  };
}

type InlinePickerFormProps = {
  InlinePicker: ComponentType<InlinePickerProps>;
  label: string;
  options: DialogPickerOptions;
  onClose(): void;
};

function InlinePickerForm({ InlinePicker, label, options, onClose }: InlinePickerFormProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { language } = useLocalization();
  const [selection, setSelection] = useState(options.value);
  const { clearButton } = options;

  function closeAfter(action: () => void) {
    action();
    onClose();
  }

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
            onPress={() => closeAfter(clearButton.onPress)}
          />
        )}
        <Button
          label={t('common.done')}
          onPress={() => closeAfter(() => options.onSelect(selection))}
          style={LAYOUT.fill}
        />
      </View>
    </>
  );
}
