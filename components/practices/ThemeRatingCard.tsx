import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { Rating } from '@/lib/schemas/entities';
import type { PracticeTheme } from '@/services/practices/themes';

import { CarriedBadge } from './CarriedBadge';
import { RatingButton } from './RatingButton';
import { RatingMarks, SELECTABLE_RATINGS } from './RatingMark';

type ThemeRatingCardProps = { theme: PracticeTheme; onRate(rating: Rating): void };

export function ThemeRatingCard({ theme, onRate }: ThemeRatingCardProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { text, carryCount, carriedSinceDate } = theme;
  return (
    <Card>
      <View style={LAYOUT.tightStack}>
        <AppText variant="heading">{text}</AppText>
        {carryCount > 0 && (
          <View style={LAYOUT.wrappingRow}>
            <CarriedBadge carryCount={carryCount} />
            <AppText variant="caption" color="secondary" style={LAYOUT.grow}>
              {carriedSinceDate && t('review.since', { date: formatShortDate(carriedSinceDate) })}
            </AppText>
            <RatingMarks ratings={Array<Rating>(carryCount).fill('not')} />
          </View>
        )}
      </View>
      <Columns role="radiogroup" aria-label={text} minColumnWidth={76}>
        {SELECTABLE_RATINGS.map((rating) => (
          <RatingButton
            key={rating}
            rating={rating}
            isSelected={theme.rating === rating}
            onPress={() => onRate(theme.rating === rating ? 'none' : rating)}
          />
        ))}
      </Columns>
    </Card>
  );
}
