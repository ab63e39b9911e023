import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/components/theme/usePalette';

type OverlayProps = { label: string; isOpen: boolean; onClose(): void; children: ReactNode };

/** A native modal over a backdrop. Android Back and a tap on the backdrop call `onClose`. */
export function Overlay({ label, isOpen, onClose, children }: OverlayProps) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isOpen}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      />
      {children}
    </Modal>
  );
}
