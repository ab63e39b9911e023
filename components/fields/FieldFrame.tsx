import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

type FieldFrameProps = ViewProps & { isFocused?: boolean; hasError?: boolean };

/** The bordered box around an input. */
export function FieldFrame({ isFocused, hasError, style, ...viewProps }: FieldFrameProps) {
  const styles = useStyles(createStyles);
  return (
    <View
      style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}
      {...viewProps}
    />
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      minHeight: 58,
      justifyContent: 'center',
      paddingVertical: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.control,
      backgroundColor: palette.cardBackground,
    },
    focused: { borderColor: palette.text.accent },
    invalid: { borderColor: palette.text.danger },
  });
