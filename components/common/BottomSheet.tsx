import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/components/theme/layout';
import { PAGE_GUTTER, RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useTransitionValue } from '@/components/theme/useTransitionValue';
import type { OverlayControl } from '@/hooks/common/useOverlay';
import { registerOpenSheet } from '@/store/sheetStore';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const ENTRY_OFFSET = 80;

type BottomSheetProps = {
  control: OverlayControl;
  title: string;
  /** Keeps the height constant while a search changes the content. */
  isFullHeight?: boolean;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
};

export function BottomSheet(props: BottomSheetProps) {
  return (
    <Overlay label={props.title} control={props.control}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, isFullHeight, control, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useTransitionValue(0, ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const insetStyle = { marginTop: insets.top + SPACING.xs, paddingBottom: insets.bottom + SPACING.md };

  useEffect(() => registerOpenSheet(), []);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
      <Animated.View style={[styles.panel, isFullHeight && LAYOUT.fill, insetStyle, slideStyle]}>
        <View style={LAYOUT.row}>
          <AppText isCompact role="heading" variant="heading" style={LAYOUT.fill}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.close')} onPress={() => control.closeOverlay()} />
        </View>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
      flexShrink: 1,
      gap: SPACING.md,
      paddingTop: SPACING.lg,
      paddingHorizontal: PAGE_GUTTER,
      borderTopLeftRadius: RADIUS.hero,
      borderTopRightRadius: RADIUS.hero,
      backgroundColor: palette.background,
      boxShadow: `0 0 0 1px ${palette.border}`,
    },
  });
