import { StyleSheet } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, RADIUS } from '@/components/theme/metrics';
import type { Palette, TextColor } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  neutral: 'primary',
  primary: 'onFill',
  plain: 'secondary',
  hero: 'hero',
} satisfies Record<string, TextColor>;

type IconButtonProps = TouchableProps & { icon: IconName; variant?: keyof typeof ICON_COLORS };

export function IconButton({ icon, variant = 'neutral', style, ...touchableProps }: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[LAYOUT.center, styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.control },
    neutral: { backgroundColor: palette.controlBackground },
    primary: { backgroundColor: palette.fill.accent },
    hero: { backgroundColor: palette.heroOverlay },
    plain: {},
  });
