import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SPACING } from '@/components/theme/metrics';

const COLLAPSED_LINE_COUNT = 3;

export function MemoCard({ memo }: { memo: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [extendedHeight, setExtendedHeight] = useState(0);
  // The tolerance of 1 dp absorbs rounding to physical pixels.
  const isTruncated = extendedHeight > visibleHeight + 1;

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="secondary">
        {t('common.memo')}
      </AppText>
      <View>
        {/* This invisible copy may use one more line, so it is taller exactly when the memo is truncated. */}
        <AppText
          aria-hidden
          numberOfLines={COLLAPSED_LINE_COUNT + 1}
          onLayout={(event) => setExtendedHeight(event.nativeEvent.layout.height)}
          style={styles.measuringText}
        >
          {memo}
        </AppText>
        <AppText
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
        >
          {memo}
        </AppText>
      </View>
      {(isTruncated || isExpanded) && (
        <Button
          variant="text"
          size="sm"
          label={isExpanded ? t('registry.showLess') : t('registry.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggleButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.md },
  measuringText: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  toggleButton: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
