import { createContext, useRef, useState, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/components/theme/layout';
import { PAGE_GUTTER, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

import { QueryFallback, type QueryState } from './QueryFallback';
import { StackHeader } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';

// Keeps an error line, or one row of suggestion chips, visible below the focused field.
const FOCUSED_FIELD_MARGIN = 88;

export const ScrollViewRefContext = createContext<RefObject<KeyboardAwareScrollViewRef | null> | null>(null);

type ScreenProps = {
  header: ReactNode;
  /** The content of the action bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` is a ScreenList, which scrolls itself. */
  hasList?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
};

/** Handles the safe-area insets, the keyboard and scrolling for every screen. */
export function Screen({ header, footer, hasList, refreshControl, children }: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useBottomInset();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>{header}</View>
      {hasList ? (
        <KeyboardAvoidingView behavior="padding" style={LAYOUT.fill}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            LAYOUT.pageContent,
            !footer && { paddingBottom: SPACING.xxl + bottomInset },
          ]}
        >
          <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.actionBar}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** A stacked screen whose query has no data yet. */
export function FallbackScreen({ title, query }: { title: string; query: QueryState }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    header: {
      gap: SPACING.md,
      paddingHorizontal: PAGE_GUTTER,
      paddingTop: SPACING.xs,
      paddingBottom: SPACING.md,
    },
    footer: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.cardBackground },
    actionBar: {
      ...LAYOUT.row,
      flexWrap: 'wrap',
      paddingHorizontal: PAGE_GUTTER,
      paddingVertical: SPACING.md,
    },
  });
