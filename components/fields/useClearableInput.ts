import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Returns the ref for an uncontrolled input, which is cleared when its owner resets `text` to ''. */
export function useClearableInput(text: string) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (text === '') inputRef.current?.clear();
  }, [text]);
  return inputRef;
}
