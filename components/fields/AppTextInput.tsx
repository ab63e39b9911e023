import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/components/theme/typography';
import { usePalette } from '@/components/theme/usePalette';

export type AppTextInputProps = TextInputProps & {
  /** The accessibility label. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput | null>;
};

/** The styled native input. Number fields use it directly, and free text goes through FreeTextInput. */
export function AppTextInput({
  label,
  variant = 'label',
  multiline,
  submitBehavior,
  style,
  ...inputProps
}: AppTextInputProps) {
  const palette = usePalette();
  // On iOS, lineHeight moves the text of a single-line input off center.
  const { lineHeight, ...fontStyle } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      multiline={multiline}
      scrollEnabled={multiline ? false : undefined}
      submitBehavior={submitBehavior}
      // Only the browser preview reads blurOnSubmit: react-native-web does not implement submitBehavior.
      blurOnSubmit={submitBehavior && submitBehavior === 'blurAndSubmit'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={palette.text.secondary}
      cursorColor={palette.text.accent}
      keyboardAppearance={palette.colorScheme}
      style={[styles.input, fontStyle, multiline && { lineHeight }, { color: palette.text.primary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
