import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useStyles } from '@/components/theme/usePalette';
import { useOverlay, type OverlayControl } from '@/hooks/common/useOverlay';
import {
  useDialogStore,
  type DialogChoice,
  type DialogContent,
  type DialogRequest,
} from '@/store/dialogStore';
import { useSheetStore } from '@/store/sheetStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { IconTile } from './Tile';

type DialogProps = DialogContent & {
  control: OverlayControl;
  /** Called once the dialog is gone. */
  onChoice(choice: DialogChoice): void;
  children?: ReactNode;
};

export function Dialog({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  control,
  onChoice,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useRef<ScrollView>(null);
  const closeWithChoice = (choice: DialogChoice) => control.closeOverlay(() => onChoice(choice));
  return (
    <Overlay label={title} control={{ ...control, closeOverlay: () => closeWithChoice('dismiss') }}>
      <View style={[LAYOUT.center, styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          {/* With large text the content overflows, which only the scroll indicator shows. */}
          <ScrollView
            ref={scrollViewRef}
            persistentScrollbar
            onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            {!isLargeText && <IconTile icon={icon} tone={tone} size="md" />}
            <AppText isCentered role="heading" variant="heading">
              {title}
            </AppText>
            <AppText isCentered color="secondary">
              {message}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            {cancelLabel !== null && (
              <Button
                size="sm"
                variant="neutral"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => closeWithChoice('cancel')}
                style={styles.button}
              />
            )}
            <Button
              size="sm"
              variant={tone === 'danger' ? 'solidDanger' : 'primary'}
              label={confirmLabel}
              onPress={() => closeWithChoice('confirm')}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

/** Renders the dialog of requestChoice. It waits for an open sheet, because iOS cannot present sibling modals. */
export function DialogHost() {
  const request = useDialogStore((state) => state.request);
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  return request && !isSheetOpen ? <RequestedDialog key={request.id} {...request} /> : null;
}

function RequestedDialog({ content, resolveRequest }: DialogRequest) {
  return <Dialog {...content} control={useOverlay({ isInitiallyOpen: true })} onChoice={resolveRequest} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1, padding: SPACING.lg, pointerEvents: 'box-none' },
    dialog: {
      flexShrink: 1,
      width: '100%',
      maxWidth: 340,
      gap: SPACING.xl,
      padding: SPACING.xl,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: RADIUS.hero,
      backgroundColor: palette.cardBackground,
      boxShadow: palette.overlayShadow,
    },
    // Buttons that do not fit side by side are stacked, so that neither label wraps.
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    button: { flexGrow: 1, minWidth: '40%' },
    scrollView: { flexGrow: 0 },
    content: { alignItems: 'center', gap: SPACING.sm },
  });
