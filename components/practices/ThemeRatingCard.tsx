import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { LAYOUT } from '@/components/theme/layout';
import { useIsLargeText } from '@/components/theme/useFontScale';
import type { Rating } from '@/lib/schemas/entities';
import type { ReviewTheme } from '@/services/practices/findReviewData';

import { EarlierRatingsRow } from './EarlierRatingsRow';
import { RatingButton } from './RatingButton';
import { SELECTABLE_RATINGS } from './RatingMark';

type ThemeRatingCardProps = { theme: ReviewTheme; onRate(rating: Rating): void };

export function ThemeRatingCard({ theme, onRate }: ThemeRatingCardProps) {
  const { t } = useTranslation();
  const maxColumnCount = useIsLargeText() ? 1 : SELECTABLE_RATINGS.length;
  const { text, exclusion } = theme;
  return (
    <Card variant="listItem" style={LAYOUT.stack}>
      <View style={LAYOUT.tightStack}>
        <AppText variant="heading">{text}</AppText>
        {(theme.carriedFromId !== null || theme.earlierRatings.length > 0) && (
          <EarlierRatingsRow theme={theme} />
        )}
      </View>
      <Columns role="radiogroup" aria-label={text} minColumnWidth={76} maxColumnCount={maxColumnCount}>
        {SELECTABLE_RATINGS.map((rating) => (
          <RatingButton
            key={rating}
            rating={rating}
            isSelected={theme.rating === rating}
            onPress={() => onRate(theme.rating === rating ? 'none' : rating)}
          />
        ))}
      </Columns>
      {theme.rating === 'not' && exclusion && (
        <AppText variant="caption" color="secondary">
          {t(`review.exclusions.${exclusion}`)}
        </AppText>
      )}
    </Card>
  );
}
