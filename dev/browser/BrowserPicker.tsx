import type { InlinePickerProps } from '@/adapters/dateTimePicker/DateTimePicker';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import { PALETTES } from '@/components/theme/palette';
import { TYPOGRAPHY } from '@/components/theme/typography';
import { parseIsoDate, parseIsoTime, toIsoDate, toIsoTime } from '@/lib/dates';

export function BrowserPicker({ mode, value, maximumDate, label, colorScheme, onSelect }: InlinePickerProps) {
  const palette = PALETTES[colorScheme];
  const [formatValue, parseValue] = mode === 'date' ? [toIsoDate, parseIsoDate] : [toIsoTime, parseIsoTime];
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={formatValue(value)}
      max={maximumDate ? toIsoDate(maximumDate) : '9999-12-31'}
      onChange={({ target }) => target.value && onSelect(parseValue(target.value))}
      style={{
        ...TYPOGRAPHY.title,
        lineHeight: 'normal',
        alignSelf: 'stretch',
        padding: SPACING.lg,
        border: `1px solid ${palette.border}`,
        borderRadius: RADIUS.control,
        background: palette.cardBackground,
        color: palette.text.primary,
        colorScheme,
      }}
    />
  );
}
