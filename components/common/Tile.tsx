import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { RADIUS } from '@/components/theme/metrics';
import type { Tone } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type TileProps = { tone?: Tone; size?: keyof typeof styles; isSolid?: boolean };

/** A tinted square, or at size `xl` a circle, behind an icon or an initial. */
export function Tile({
  tone = 'accent',
  size = 'sm',
  isSolid,
  children,
}: TileProps & { children: ReactNode }) {
  const palette = usePalette();
  const backgroundColor = isSolid ? palette.fill[tone] : palette.tint[tone];
  return <View style={[LAYOUT.center, styles[size], { backgroundColor }]}>{children}</View>;
}

export function IconTile({ icon, tone = 'accent', size = 'sm', isSolid }: TileProps & { icon: IconName }) {
  return (
    <Tile tone={tone} size={size} isSolid={isSolid}>
      <Icon name={icon} size={size === 'xl' ? 'lg' : size} color={isSolid ? 'onFill' : tone} />
    </Tile>
  );
}

export function InitialTile({ text }: { text: string }) {
  const [initial = ''] = Array.from(text);
  return (
    <Tile>
      <AppText aria-hidden isCompact variant="label" color="accent">
        {initial.toUpperCase()}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  sm: { width: 36, height: 36, borderRadius: RADIUS.tile },
  md: { width: 48, height: 48, borderRadius: RADIUS.control },
  xl: { width: 88, height: 88, borderRadius: RADIUS.pill },
});
