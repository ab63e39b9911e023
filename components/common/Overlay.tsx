import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { LAYOUT } from '@/components/theme/layout';
import { usePalette } from '@/components/theme/usePalette';
import type { OverlayControl } from '@/hooks/common/useOverlay';

import { ignoreDoubleTap } from './ignoreDoubleTap';

type OverlayProps = { label: string; control: OverlayControl; children: ReactNode };

/** A native modal over a backdrop. Android Back, VoiceOver's escape gesture and a tap on the backdrop close it. */
export function Overlay({ label, control, children }: OverlayProps) {
  const { isOpen, closeOverlay, handleDismiss } = control;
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
      onRequestClose={() => closeOverlay()}
    >
      {/* React Native would flatten a collapsable view, which then receives no accessibility event. */}
      <View collapsable={false} onAccessibilityEscape={() => closeOverlay()} style={LAYOUT.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoreDoubleTap(() => closeOverlay())}
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
        />
        {children}
      </View>
      <UnmountListener onUnmount={handleDismiss} />
    </Modal>
  );
}

/** Modal unmounts its children once it is dismissed. Its own `onDismiss` is not called on Android. */
function UnmountListener({ onUnmount }: { onUnmount(): void }) {
  const notifyUnmount = useEffectEvent(onUnmount);
  useEffect(() => () => notifyUnmount(), []);
  return null;
}
