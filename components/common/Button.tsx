import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette, TextColor } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  secondary: 'accent',
  neutral: 'primary',
  danger: 'danger',
  solidDanger: 'onFill',
  text: 'accent',
} satisfies Record<string, TextColor>;

type ButtonProps = {
  label: string;
  /** Defaults to `label`. Set it when a screen has several buttons with one label. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'sm' | 'md';
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'md',
  icon,
  disabled,
  style,
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={disabled}
      style={[LAYOUT.center, styles.button, styles[size], styles[variant], style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText
        isCentered
        variant={size === 'md' ? 'label' : 'bodyStrong'}
        color={color}
        style={LAYOUT.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    button: { flexDirection: 'row', paddingVertical: SPACING.sm, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%' },
    sm: {
      minHeight: MIN_TOUCH_SIZE,
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.control,
    },
    md: { minHeight: 52, gap: SPACING.sm, paddingHorizontal: SPACING.xl, borderRadius: RADIUS.card },
    primary: { backgroundColor: palette.fill.accent },
    secondary: { backgroundColor: palette.tint.accent },
    neutral: { backgroundColor: palette.controlBackground },
    danger: { backgroundColor: palette.tint.danger },
    solidDanger: { backgroundColor: palette.fill.danger },
    text: { paddingHorizontal: 0 },
  });
