import { useRef, useState } from 'react';
import { useController, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import type { Editor } from '@/hooks/common/useEditor';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@/lib/limits';

import { AppTextInput, WRAPPING_LINE_PROPS } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { FieldMessage } from './FieldMessage';

const MAX_LENGTHS = { name: MAX_NAME_LENGTH, multiline: MAX_TEXT_LENGTH, number: undefined };

type TextFieldProps<Values extends FieldValues, Output> = Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoCapitalize'
> & {
  editor: Editor<Values, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  variant?: keyof typeof MAX_LENGTHS;
};

/** A labeled input that is bound to a string field of an editor's form. */
export function TextField<Values extends FieldValues, Output>({
  editor,
  name,
  label,
  placeholder,
  variant = 'name',
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control: editor.form.control, name });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const text: string = field.value;
  const variantProps = {
    name: { defaultValue: text, ...WRAPPING_LINE_PROPS },
    multiline: {
      defaultValue: text,
      placeholder,
      multiline: true,
      variant: 'body',
      style: styles.multilineInput,
    },
    number: { value: text, inputMode: 'numeric', selectTextOnFocus: true },
  } as const;

  return (
    <View style={LAYOUT.tightStack}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame isFocused={isFocused} hasError={fieldState.invalid}>
          <AppText aria-hidden variant="caption" color="secondary">
            {label}
          </AppText>
          <View>
            {/* A native placeholder would have the input's bold weight and read as a value. */}
            {variant === 'name' && text === '' && (
              <AppText aria-hidden color="secondary" numberOfLines={1} style={styles.placeholder}>
                {placeholder}
              </AppText>
            )}
            <AppTextInput
              key={editor.revision}
              ref={inputRef}
              label={label}
              onChangeText={field.onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => {
                setIsFocused(false);
                field.onBlur();
              }}
              {...variantProps[variant]}
              {...inputProps}
            />
          </View>
        </FieldFrame>
      </Pressable>
      <FieldMessage errorKey={fieldState.error?.message} text={text} maxLength={MAX_LENGTHS[variant]} />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  multilineInput: { minHeight: 56, marginTop: SPACING.xs, textAlignVertical: 'top' },
});
