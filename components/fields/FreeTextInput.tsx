import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInput,
  type ViewStyle,
} from 'react-native';

import { AppText } from '@/components/common/AppText';
import { usePalette } from '@/components/theme/usePalette';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';

/** For one line of text that wraps on screen: Return ends the edit and inserts no line break. */
export const WRAPPING_LINE_PROPS = {
  multiline: true,
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
} as const;

// Text does not measure a trailing empty line unless that line has a character.
const ZERO_WIDTH_SPACE = '\u200B';

type FreeTextInputProps = Omit<AppTextInputProps, 'value' | 'defaultValue' | 'maxLength'> & {
  text: string;
  onChangeText(text: string): void;
  /** Positions the input. `style` holds its padding and text style. */
  containerStyle?: StyleProp<ViewStyle>;
};

/**
 * Shows `text` in an uncontrolled input, because on iOS a controlled `value` or a `maxLength` interrupts
 * Japanese conversion. Typed text is never sent back to the native view; any other change of `text` is.
 */
export function FreeTextInput({
  text,
  onChangeText,
  variant = 'label',
  style,
  containerStyle,
  ref,
  ...inputProps
}: FreeTextInputProps) {
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  // A change of text color or size makes the native view show defaultValue again, so it is updated then.
  const attributesKey = `${usePalette().colorScheme}/${useWindowDimensions().fontScale}`;
  const [nativeState, setNativeState] = useState({ text, defaultValue: text, attributesKey, mountCount: 0 });
  if (nativeState.text !== text || nativeState.attributesKey !== attributesKey) {
    // New text remounts the input. Empty text is applied by clear(), which keeps the focus.
    const isReplaced = nativeState.text !== text && text !== '';
    setNativeState({
      text,
      defaultValue: text,
      attributesKey,
      mountCount: nativeState.mountCount + Number(isReplaced),
    });
  }
  useEffect(() => {
    if (text === '') inputRef.current?.clear();
  }, [text]);

  function changeText(typedText: string) {
    setNativeState((state) => ({ ...state, text: typedText }));
    onChangeText(typedText);
  }

  return (
    <View style={[styles.container, containerStyle]}>
      {/* iOS measures an uncontrolled multiline input that mounted empty by its placeholder, so it never
          grows. This invisible copy of the text lies behind the input and stretches it. */}
      {inputProps.multiline && (
        <AppText aria-hidden variant={variant} textBreakStrategy="simple" style={[style, styles.sizingText]}>
          {text + ZERO_WIDTH_SPACE}
        </AppText>
      )}
      <AppTextInput
        key={nativeState.mountCount}
        ref={inputRef}
        variant={variant}
        defaultValue={nativeState.defaultValue}
        onChangeText={changeText}
        style={[style, styles.input, inputProps.multiline && styles.multilineInput]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  sizingText: { width: '100%', flexShrink: 0, opacity: 0, pointerEvents: 'none' },
  input: { width: '100%' },
  // Moves the input over sizingText. With a negative margin, Yoga would reuse its measurement after a change of width.
  multilineInput: { position: 'relative', left: '-100%', flexShrink: 0 },
});
