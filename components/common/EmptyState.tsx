import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import type { Tone } from '@/components/theme/palette';
import { useFontScale, useIsLargeText } from '@/components/theme/useFontScale';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './Tile';

/** In dp at 100% text size. */
const MAX_MESSAGE_WIDTH = 272;

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; variant?: 'secondary'; onPress(): void };
  /** Keeps its natural height, for content that follows it. By default it is centered in the free space. */
  isInline?: boolean;
};

export function EmptyState({ icon, tone, title, message, action, isInline }: EmptyStateProps) {
  const maxWidth = MAX_MESSAGE_WIDTH * useFontScale();
  return (
    <View style={[LAYOUT.center, styles.container, !isInline && LAYOUT.grow]}>
      <IconTile icon={icon} tone={tone} size="xl" />
      <View style={LAYOUT.tightStack}>
        <AppText isCentered role="heading" variant="title">
          {title}
        </AppText>
        <AppText isCentered color="secondary" style={[styles.message, { maxWidth }]}>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function NoResultsState({ onClearSearch }: { onClearSearch(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      isInline
      icon="search-off"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
      action={{ label: t('common.showAll'), onPress: onClearSearch }}
    />
  );
}

/** The empty state of one card or section. */
export function EmptyHint({ icon, message }: { icon: IconName; message: string }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={LAYOUT.row}>
      {!isLargeText && <IconTile icon={icon} tone="neutral" />}
      <AppText color="secondary" style={LAYOUT.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingVertical: SPACING.xxl },
  message: { alignSelf: 'center' },
  action: { marginTop: SPACING.xs, minWidth: 160 },
});
