import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_THEME_LENGTH } from '@/lib/limits';

import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { FieldMessage } from './FieldMessage';
import { FreeTextInput, WRAPPING_LINE_PROPS } from './FreeTextInput';

const MAX_LENGTHS = {
  name: MAX_NAME_LENGTH,
  theme: MAX_THEME_LENGTH,
  multiline: MAX_TEXT_LENGTH,
  number: undefined,
};

export type LabeledInputProps = Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'autoCapitalize'> & {
  label: string;
  variant?: keyof typeof MAX_LENGTHS;
  text: string;
  errorKey: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
};

/** An input in a frame, with its label, error and character counter. */
export function LabeledInput({
  text,
  errorKey,
  placeholder,
  variant = 'name',
  onBlur,
  ...otherProps
}: LabeledInputProps) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const inputProps = {
    ...otherProps,
    onFocus: () => setIsFocused(true),
    onBlur() {
      setIsFocused(false);
      onBlur();
    },
  };

  return (
    <View style={LAYOUT.tightStack}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame isFocused={isFocused} hasError={errorKey !== undefined}>
          <AppText aria-hidden variant="caption" color="secondary">
            {inputProps.label}
          </AppText>
          {variant === 'number' && (
            <AppTextInput ref={inputRef} selectTextOnFocus inputMode="numeric" value={text} {...inputProps} />
          )}
          {variant === 'multiline' && (
            <FreeTextInput
              ref={inputRef}
              multiline
              variant="body"
              text={text}
              placeholder={placeholder}
              style={styles.multilineInput}
              {...inputProps}
            />
          )}
          {(variant === 'name' || variant === 'theme') && (
            <View>
              {/* A native placeholder would have the input's bold weight and read as a value. */}
              {text === '' && (
                <AppText aria-hidden color="secondary" numberOfLines={1} style={styles.placeholder}>
                  {placeholder}
                </AppText>
              )}
              <FreeTextInput ref={inputRef} text={text} {...WRAPPING_LINE_PROPS} {...inputProps} />
            </View>
          )}
        </FieldFrame>
      </Pressable>
      <FieldMessage errorKey={errorKey} text={text} maxLength={MAX_LENGTHS[variant]} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  multilineInput: { minHeight: 40, marginTop: SPACING.xs, textAlignVertical: 'top' },
});
