import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RatingMarks } from '@/components/practices/RatingMark';
import { useThemeProgress } from '@/hooks/themeHistory/useThemeHistory';
import { toThemeText } from '@/lib/themeKey';

/** Summarizes the history of a long-term theme's `text`. */
export function ThemeHistoryLink({ text, onPress }: { text: string; onPress(): void }) {
  const { t } = useTranslation();
  const query = useThemeProgress(toThemeText(text));
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  const { total, lastRatings } = query.data;
  const rowProps =
    total.ratingCount > 0
      ? { title: t('themeHistory.achievedTotal', total), accessory: <RatingMarks ratings={lastRatings} /> }
      : { title: t('themeHistory.emptyTitle'), subtitle: t('longTerm.noHistoryDetail') };
  return (
    <Card variant="rows">
      <ListRow {...rowProps} onPress={onPress} />
    </Card>
  );
}
