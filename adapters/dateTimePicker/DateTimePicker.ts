import type { ComponentType } from 'react';

type DateTimePickerOptions = {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  is24Hour: boolean;
  onSelect(value: Date): void;
};

export type DialogPickerOptions = DateTimePickerOptions & {
  /** 0 is Sunday. */
  firstWeekdayIndex: number;
  clearButton?: { label: string; onPress(): void };
};

export type InlinePickerProps = DateTimePickerOptions & {
  label: string;
  language: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
};

/** Android presents its own dialog. iOS provides a view, which the app renders in a bottom sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(options: DialogPickerOptions): void }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };
