import { memo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { MOTION_DURATION_MS, RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';
import { useDeleteLogEntry, useOpenLogEditor } from '@/hooks/log/useLog';
import type { LogEntry } from '@/services/log/logEntries';

import { EntryCard } from './EntryCard';
import { useEntryDescription } from './useEntryDescription';

export type SwipeableRef = RefObject<SwipeableMethods | null>;

type SwipeableEntryCardProps = { entry: LogEntry; onSwipeStart(swipeableRef: SwipeableRef): void };

/** Opens the entry on a tap and reveals Delete on a swipe. Screen readers get a `delete` action instead. */
export const SwipeableEntryCard = memo(function SwipeableEntryCard({
  entry,
  onSwipeStart,
}: SwipeableEntryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const description = useEntryDescription(entry);
  const openEditor = useOpenLogEditor();
  const confirmAndDelete = useDeleteLogEntry();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function startSwipe() {
    onSwipeStart(swipeableRef);
    setIsSwiped(true);
  }

  // The delay keeps a repeated tap from landing on the dialog's Delete button, which can open at the same position.
  function closeRowAndDelete() {
    swipeableRef.current?.close();
    setTimeout(() => confirmAndDelete(entry), MOTION_DURATION_MS);
  }

  // gesture-handler's Pressable does not map role and aria-label to the native props.
  const renderDeleteButton = () => (
    <View style={styles.actionSlot}>
      {isSwiped && (
        <Pressable
          accessibilityRole="button"
          accessibilityLabel={t('common.delete')}
          onPress={closeRowAndDelete}
          style={styles.deleteButton}
        >
          <Icon name="delete-outline" size="md" color="onFill" />
          <AppText isCompact variant="captionStrong" color="onFill">
            {t('common.delete')}
          </AppText>
        </Pressable>
      )}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Touchable
        label={description.accessibilityLabel}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => confirmAndDelete(entry)}
        onPress={isSwiped ? undefined : () => openEditor(entry)}
      >
        <EntryCard {...description} />
      </Touchable>
    </ReanimatedSwipeable>
  );
});

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { overflow: 'visible' },
    actionSlot: { width: 88, paddingLeft: SPACING.sm },
    deleteButton: {
      ...LAYOUT.center,
      flex: 1,
      borderRadius: RADIUS.listCard,
      backgroundColor: palette.fill.danger,
    },
  });
