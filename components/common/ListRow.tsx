import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import type { TextColor } from '@/components/theme/palette';
import { useIsLargeText } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './Tile';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Pick<TouchableProps, 'role' | 'aria-checked'> & {
  title: string;
  titleColor?: TextColor;
  maxTitleLines?: number;
  subtitle?: string | null;
  /** A second line below `subtitle`. */
  detail?: string | null;
  /** `value` and `accessory` sit beside the title, and wrap below it when the row is narrow. */
  value?: string | null;
  accessory?: ReactNode;
  /** Overrides the accessibility label, which defaults to the row's text. */
  label?: string;
  /** `icon` and `leading` are decorative, and are omitted beside large text. */
  icon?: IconName;
  leading?: ReactNode;
  /** A leading symbol that carries information, so it is shown at any text size. */
  mark?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Keeps the leading tile beside the title, for a row whose `children` can be many lines. */
  isTopAligned?: boolean;
  /** Rendered below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
};

export function ListRow(props: ListRowProps) {
  const {
    title,
    titleColor,
    maxTitleLines,
    subtitle,
    detail,
    value,
    accessory,
    label,
    icon,
    leading,
    mark,
    trailing,
    isTopAligned,
    children,
    onPress,
    ...touchableProps
  } = props;
  const { joinList } = useFormatters();
  const isLargeText = useIsLargeText();
  const captionText = [subtitle, detail].filter(Boolean).join('\n');
  const tile = icon ? <IconTile icon={icon} /> : leading;
  const content = (
    <>
      {tile && !isLargeText && <View style={isTopAligned && styles.topAligned}>{tile}</View>}
      {mark}
      <View style={LAYOUT.fill}>
        <View style={[LAYOUT.wrappingRow, LAYOUT.spaceBetween]}>
          <View style={LAYOUT.shrink}>
            <AppText variant="label" color={titleColor} numberOfLines={maxTitleLines}>
              {title}
            </AppText>
            {captionText !== '' && (
              <AppText variant="caption" color="secondary">
                {captionText}
              </AppText>
            )}
          </View>
          {value ? (
            <AppText color="secondary" style={LAYOUT.shrink}>
              {value}
            </AppText>
          ) : (
            accessory
          )}
        </View>
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );

  if (!onPress) return <View style={[LAYOUT.row, styles.row]}>{content}</View>;
  return (
    <Touchable
      label={label ?? joinList([title, subtitle, detail, value])}
      onPress={() => onPress()}
      style={[LAYOUT.row, styles.row]}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.md },
  topAligned: { alignSelf: 'flex-start' },
});
