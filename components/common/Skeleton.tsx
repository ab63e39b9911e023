import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { RADIUS } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

import { Card } from './Card';

// Most reads finish sooner, and a skeleton that flashes looks slower than none.
const SKELETON_DELAY_MS = 150;

export function Skeleton({ cardCount = 3, style }: { cardCount?: number; style?: ViewStyle }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={[LAYOUT.stack, style]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={LAYOUT.row}>
          <View style={[styles.block, styles.tile]} />
          <View style={[LAYOUT.fill, LAYOUT.stack]}>
            <View style={[styles.block, styles.longLine]} />
            <View style={[styles.block, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    block: { borderRadius: RADIUS.control, backgroundColor: palette.controlBackground },
    tile: { width: 48, height: 48 },
    longLine: { width: '75%', height: 14 },
    shortLine: { width: '45%', height: 12 },
  });
