import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen readers whenever it changes. `aria-live` does this on Android only. */
export function useAnnouncement(text: string | undefined): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text && text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}
