import { useRef, useState } from 'react';

export type OverlayControl = {
  isOpen: boolean;
  openOverlay(): void;
  /**
   * Calls `nextAction` once the native modal is gone. On iOS, navigating or presenting another modal any earlier
   * can freeze the app. Only the first call counts, so a second tap during the exit animation does nothing.
   */
  closeOverlay(nextAction?: () => unknown): void;
  /** Called by Overlay when the native modal is gone. */
  handleDismiss(): void;
};

/** Controls one bottom sheet or dialog. */
export function useOverlay({ isInitiallyOpen = false } = {}): OverlayControl {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const closeRequestRef = useRef<{ nextAction?: () => unknown } | null>(null);

  return {
    isOpen,
    openOverlay() {
      closeRequestRef.current = null;
      setIsOpen(true);
    },
    closeOverlay(nextAction) {
      closeRequestRef.current ??= { nextAction };
      setIsOpen(false);
    },
    handleDismiss: () => void closeRequestRef.current?.nextAction?.(),
  };
}
