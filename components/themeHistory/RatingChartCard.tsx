import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { RATING_APPEARANCE, RatingMark, SELECTABLE_RATINGS } from '@/components/practices/RatingMark';
import { BarChart } from '@/components/stats/BarChart';
import { Legend } from '@/components/stats/Legend';
import { useFormatters } from '@/hooks/common/useLocalization';
import { countRating, type MonthRatings } from '@/lib/themeHistory';

const MONTHS_PER_AXIS_LABEL = 3;

/** One stacked bar per month, with ○ at the bottom and × on top. */
export function RatingChartCard({ months }: { months: MonthRatings[] }) {
  const { t } = useTranslation();
  const { formatDate, joinList } = useFormatters();

  const bars = months.map(({ monthDate, ratings }, index) => {
    const segments = SELECTABLE_RATINGS.map((rating) => ({
      rating,
      value: countRating(ratings, rating),
      tone: RATING_APPEARANCE[rating].tone,
    })).filter(({ value }) => value > 0);
    const countsText = joinList(
      segments.map(({ rating, value }) =>
        t('themeHistory.ratingCount', { rating: t(`rating.${rating}`), ratingCount: value }),
      ),
    );
    return {
      value: ratings.length,
      segments,
      axisLabel: (index + 1) % MONTHS_PER_AXIS_LABEL === 0 ? formatDate(monthDate, 'month') : null,
      accessibilityLabel: joinList([
        formatDate(monthDate, 'monthAndYear'),
        countsText || t('themeHistory.noMonthRatings'),
      ]),
    };
  });
  const legendItems = SELECTABLE_RATINGS.map((rating) => ({
    label: t(`rating.${rating}`),
    marker: <RatingMark rating={rating} />,
  }));

  return (
    <Card>
      <BarChart bars={bars} />
      <Legend isCentered items={legendItems} />
    </Card>
  );
}
