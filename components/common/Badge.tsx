import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Tone } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type BadgeProps = { label: string; tone?: Tone; icon?: IconName; isOnHero?: boolean };

export function Badge({ label, tone = 'accent', icon, isOnHero }: BadgeProps) {
  const palette = usePalette();
  const backgroundColor = isOnHero ? palette.heroOverlay : palette.tint[tone];
  const color = isOnHero ? 'heroAccent' : tone;
  return (
    <View style={[LAYOUT.row, styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size="xs" color={color} />}
      <AppText variant="badge" color={color} style={LAYOUT.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingVertical: 3,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
