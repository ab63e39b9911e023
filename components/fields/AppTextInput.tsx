import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '@/components/theme/typography';
import { usePalette } from '@/components/theme/usePalette';

/** For one line of text that wraps on screen: Return ends the edit and inserts no line break. */
export const WRAPPING_LINE_PROPS = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  blurOnSubmit: true,
} as const;

type AppTextInputProps = TextInputProps & {
  /** The accessibility label. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
};

/**
 * Free text passes `defaultValue`, which typing does not update: on iOS, a controlled `value` or `maxLength`
 * interrupts Japanese conversion. Only number fields pass `value`.
 */
export function AppTextInput({
  label,
  variant = 'label',
  defaultValue,
  multiline,
  style,
  ...inputProps
}: AppTextInputProps) {
  const palette = usePalette();
  // A change of text color or size makes the native view show defaultValue again, so it is reread then.
  const attributesKey = `${palette.colorScheme}/${useWindowDimensions().fontScale}`;
  const [snapshot, setSnapshot] = useState({ attributesKey, defaultValue });
  if (snapshot.attributesKey !== attributesKey) setSnapshot({ attributesKey, defaultValue });
  // On iOS, lineHeight moves the text of a single-line input off center.
  const { lineHeight, ...fontStyle } = TYPOGRAPHY[variant];
  return (
    <TextInput
      aria-label={label}
      defaultValue={snapshot.defaultValue}
      multiline={multiline}
      scrollEnabled={multiline ? false : undefined}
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
