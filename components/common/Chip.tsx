import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useFontScale } from '@/components/theme/useFontScale';
import { useStyles } from '@/components/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ChipProps = Partial<TouchableProps> & {
  text: string;
  icon?: IconName;
  /** Rendered before the text when there is no `icon`. */
  leading?: ReactNode;
  trailingIcon?: IconName;
  textVariant?: 'bodyStrong' | 'captionStrong';
  /** At 100% text size. Larger text gets more lines, so that it is not truncated earlier. */
  maxLineCount?: number;
  /** When set, the chip is a radio button. */
  isSelected?: boolean;
};

export function Chip({
  text,
  icon,
  leading,
  trailingIcon,
  maxLineCount = 1,
  textVariant = 'bodyStrong',
  isSelected,
  label = text,
  style,
  ...touchableProps
}: ChipProps) {
  const styles = useStyles(createStyles);
  const fontScale = useFontScale();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      style={[
        LAYOUT.center,
        styles.chip,
        trailingIcon && styles.chipWithTrailingIcon,
        isSelected && styles.selectedChip,
        style,
      ]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size="xs" color="primary" /> : leading}
      <AppText
        variant={textVariant}
        color={isSelected ? 'onFill' : 'primary'}
        numberOfLines={Math.ceil(maxLineCount * fontScale)}
        style={LAYOUT.shrink}
      >
        {text}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} color={isSelected ? 'onFill' : 'accent'} />}
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      gap: SPACING.xs,
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.lg,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: MIN_TOUCH_SIZE / 2,
      backgroundColor: palette.cardBackground,
    },
    chipWithTrailingIcon: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
    selectedChip: { borderColor: palette.fill.accent, backgroundColor: palette.fill.accent },
  });
