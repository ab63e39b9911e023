import { useState } from 'react';

import type { FieldEditor } from '@/hooks/common/useEditor';

import { LabeledInput, type LabeledInputProps } from './LabeledInput';

type TextFieldProps<Name extends string> = Omit<
  LabeledInputProps,
  'text' | 'errorKey' | 'onChangeText' | 'onBlur'
> & {
  editor: FieldEditor<NoInfer<Name>, string>;
  name: Name;
};

/** A labeled input that is bound to a string field of an editor's form. */
export function TextField<Name extends string>({ editor, name, ...inputProps }: TextFieldProps<Name>) {
  const [hasBlurred, setHasBlurred] = useState(false);
  return (
    <LabeledInput
      text={editor.values[name]}
      errorKey={editor.getErrorKey(name, hasBlurred)}
      onChangeText={(text) => editor.setField(name, text)}
      onBlur={() => setHasBlurred(true)}
      {...inputProps}
    />
  );
}
