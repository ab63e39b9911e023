import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { useFormatters } from '@/hooks/common/useLocalization';
import { findAchievedTryNumber } from '@/lib/carryOver';
import type { ReviewTheme } from '@/services/practices/findReviewData';

import { CarriedBadge } from './CarriedBadge';
import { RatingMark } from './RatingMark';

/** The theme's last ratings, which open its history, and its carried badge. */
export function EarlierRatingsRow({ theme }: { theme: ReviewTheme }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { joinList } = useFormatters();
  const { text, earlierRatings } = theme;
  const tryNumber = findAchievedTryNumber(theme);
  return (
    <View style={[LAYOUT.wrappingRow, LAYOUT.spaceBetween]}>
      {earlierRatings.length > 0 && (
        <Touchable
          label={joinList([t('review.before'), ...earlierRatings.map((rating) => t(`rating.${rating}`))])}
          onPress={() => navigation.navigate('ThemeHistory', { text })}
          style={styles.ratings}
        >
          <AppText variant="caption" color="secondary">
            {t('review.before')}
          </AppText>
          {earlierRatings.map((rating, index) => (
            <RatingMark key={index} rating={rating} size="xs" />
          ))}
          <Icon name="chevron-right" size="xs" />
        </Touchable>
      )}
      {tryNumber === null ? (
        <CarriedBadge theme={theme} />
      ) : (
        <Badge icon="celebration" label={t('review.achievedOnTry', { tryNumber })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target extend into the card's gaps.
  ratings: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
    marginVertical: -SPACING.md,
  },
});
