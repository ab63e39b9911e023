import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { ICON_SIZE } from '@/components/theme/metrics';
import type { TextColor } from '@/components/theme/palette';
import { usePalette } from '@/components/theme/usePalette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type IconProps = { name: IconName; size?: keyof typeof ICON_SIZE; color?: TextColor };

/** Decorative: the enclosing control provides the accessibility label. */
export function Icon({ name, size = 'sm', color = 'secondary' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={ICON_SIZE[size]} color={usePalette().text[color]} />;
}
