import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { closeDialog, useDialogStore, type DialogContent } from '@/store/dialogStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { Columns } from './Columns';
import { Overlay } from './Overlay';
import { IconTile } from './Tile';

type DialogProps = DialogContent & {
  isOpen: boolean;
  onClose(isConfirmed: boolean): void;
  children?: ReactNode;
};

export function Dialog({
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isOpen,
  onClose,
  children,
}: DialogProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} isOpen={isOpen} onClose={() => onClose(false)}>
      <View style={[LAYOUT.center, styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <IconTile icon={icon} tone={tone} size="md" />
            <AppText isCentered role="heading" variant="heading">
              {title}
            </AppText>
            <AppText isCentered color="secondary">
              {message}
            </AppText>
            {children}
          </ScrollView>
          <Columns minColumnWidth={116}>
            {cancelLabel !== null && (
              <Button
                size="sm"
                variant="neutral"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onClose(false)}
                style={LAYOUT.grow}
              />
            )}
            <Button
              size="sm"
              variant={tone === 'danger' ? 'solidDanger' : 'primary'}
              label={confirmLabel}
              onPress={() => onClose(true)}
              style={LAYOUT.grow}
            />
          </Columns>
        </View>
      </View>
    </Overlay>
  );
}

/** Renders the dialog of requestConfirmation. iOS cannot present it while a sheet, a sibling modal, is open. */
export function DialogHost() {
  const { content, resolveDialog } = useDialogStore();
  return content && <Dialog {...content} isOpen={resolveDialog !== null} onClose={closeDialog} />;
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
    scrollView: { flexGrow: 0 },
    content: { alignItems: 'center', gap: SPACING.sm },
  });
