import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { HeroCard, HeroDivider } from '@/components/common/HeroCard';
import { MetricRow } from '@/components/common/MetricRow';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { isWithinLength } from '@/lib/text';
import type { RatingCounts } from '@/lib/themeHistory';
import type { ThemeProgress } from '@/services/themeHistory/themeHistory';

const MAX_LARGE_TITLE_LENGTH = 60;

export function ThemeHero({ text, progress }: { text: string; progress: ThemeProgress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { firstDate, total, trend } = progress;
  const toMetric = (counts: RatingCounts, label: string) => ({
    value: t('themeHistory.ratio', counts),
    label,
  });
  const metrics = trend
    ? [toMetric(trend.recent, t('themeHistory.recent')), toMetric(trend.previous, t('themeHistory.previous'))]
    : [toMetric(total, t('themeHistory.total'))];

  return (
    <HeroCard watermark={false}>
      <View style={LAYOUT.tightStack}>
        {firstDate !== null && (
          <AppText variant="captionStrong" color="heroAccent">
            {t('themeHistory.ratedSince', {
              count: total.ratingCount,
              month: formatDate(firstDate, 'monthAndYear'),
            })}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={isWithinLength(text, MAX_LARGE_TITLE_LENGTH) ? 'title' : 'heading'}
          color="hero"
        >
          {text}
        </AppText>
      </View>
      {firstDate !== null && (
        <>
          <HeroDivider />
          <MetricRow isOnHero metrics={metrics} />
        </>
      )}
    </HeroCard>
  );
}
