import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Tone } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BannerProps = { message: string; icon: IconName; tone?: Tone };

export function Banner({ message, icon, tone = 'info' }: BannerProps) {
  return (
    <View style={[LAYOUT.row, styles.banner, { backgroundColor: usePalette().tint[tone] }]}>
      <Icon name={icon} color={tone} />
      <AppText variant="bodyStrong" color={tone} style={LAYOUT.shrink}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});
