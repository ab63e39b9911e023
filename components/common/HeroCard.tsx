import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { OPACITY, RADIUS, SPACING } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';

import { AppText } from './AppText';
import { Logo } from './Logo';

type HeroCardProps = Pick<ViewProps, 'style' | 'children'> & {
  /** Defaults to the logo; false omits it. */
  watermark?: ReactNode;
};

export function HeroCard({ watermark, style, children }: HeroCardProps) {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.heroBackground }, style]}>
      <View aria-hidden style={styles.watermark}>
        {watermark ?? <Logo size={108} color={palette.text.hero} />}
      </View>
      {children}
    </View>
  );
}

type HeroHeadingProps = { caption: string; title: string; detail: string };

export function HeroHeading({ caption, title, detail }: HeroHeadingProps) {
  return (
    <View>
      <AppText variant="captionStrong" color="heroAccent">
        {caption}
      </AppText>
      <AppText variant="display" color="hero">
        {title}
      </AppText>
      <AppText color="heroSecondary">{detail}</AppText>
    </View>
  );
}

export function HeroDivider() {
  return <View style={[styles.divider, { backgroundColor: usePalette().heroOverlay }]} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADIUS.hero, overflow: 'hidden' },
  divider: { height: 1 },
  watermark: {
    position: 'absolute',
    top: 0,
    right: SPACING.sm,
    opacity: OPACITY.watermark,
    pointerEvents: 'none',
  },
});
