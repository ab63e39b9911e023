import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { RatingMarks } from '@/components/practices/RatingMark';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useEffectiveWindowWidth } from '@/components/theme/useFontScale';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { Rating } from '@/lib/schemas/entities';

/** In dp at 100% text size. In a narrower window, marks or an icon beside the title leave it too little width. */
const MIN_INLINE_WINDOW_WIDTH = 360;

export type RatedRowProps = Pick<ListRowProps, 'title' | 'maxTitleLines' | 'icon' | 'onPress'> & {
  subtitle: string;
  /** Oldest first. */
  ratings: Rating[];
  /** For a row beside a button: it has no chevron, and its marks are below the title at any width. */
  isStacked?: boolean;
};

/** A ListRow that shows a theme's last ratings instead of a chevron. */
export function RatedRow({ subtitle, ratings, isStacked, ...rowProps }: RatedRowProps) {
  const { t } = useTranslation();
  const { joinList } = useFormatters();
  const isNarrow = useEffectiveWindowWidth() < MIN_INLINE_WINDOW_WIDTH;
  const label = joinList([rowProps.title, subtitle, ...ratings.map((rating) => t(`rating.${rating}`))]);
  const marks = ratings.length > 0 ? <RatingMarks ratings={ratings} /> : undefined;
  if (!isStacked && !isNarrow)
    return <ListRow {...rowProps} label={label} subtitle={subtitle} trailing={marks} />;

  const hasChevron = !isStacked && ratings.length === 0;
  return (
    <ListRow
      {...rowProps}
      icon={isNarrow ? undefined : rowProps.icon}
      label={label}
      trailing={hasChevron ? undefined : null}
    >
      <View style={[LAYOUT.wrappingRow, LAYOUT.spaceBetween, styles.subtitleRow]}>
        <AppText variant="caption" color="secondary" style={LAYOUT.shrink}>
          {subtitle}
        </AppText>
        {marks}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  subtitleRow: { marginTop: SPACING.xs },
});
