import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';
import { useTransitionValue } from '@/components/theme/useTransitionValue';
import { useSheetStore } from '@/store/sheetStore';
import { hideToast, useToastStore, type Toast } from '@/store/toastStore';

import { Banner } from './Banner';

const TOAST_DURATION_MS = 3000;
const ENTRY_OFFSET = -12;
const TOAST_APPEARANCE = {
  success: { icon: 'check-circle', tone: 'accent' },
  error: { icon: 'error', tone: 'danger' },
} as const;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  return toast && !isSheetOpen ? <ToastView key={toast.id} {...toast} /> : null;
}

function ToastView({ type, message }: Toast) {
  const { t } = useTranslation();
  const text = typeof message === 'string' ? message : message(t);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const progress = useTransitionValue(1, 0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Animated.View
      style={[styles.toast, { top: insets.top + SPACING.xs, boxShadow: palette.overlayShadow }, entryStyle]}
    >
      <Banner message={text} {...TOAST_APPEARANCE[type]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
});
