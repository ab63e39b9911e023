import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback } from '@/components/common/QueryFallback';
import { IconTile } from '@/components/common/Tile';
import { SheetEntryList } from '@/components/log/SheetEntryList';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { usePendingReviews } from '@/hooks/home/useHome';
import type { PendingReviewSummary } from '@/services/home/pendingReviews';

/** Opens the review of the one past plan, or a sheet that lists several. */
export function PendingReviewRow({ practiceCount, oldestId, oldestDate }: PendingReviewSummary) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay, formatShortDate } = useFormatters();
  const sheet = useOverlay();
  const title = t('practice.status.pendingReview');
  const hasSeveral = practiceCount > 1;

  function openReview(practiceId: string) {
    navigation.navigate('Review', { practiceId });
  }

  return (
    <Card variant="rows">
      <ListRow
        leading={<IconTile icon="schedule" tone="warning" />}
        title={title}
        value={
          hasSeveral
            ? t('home.pendingReviews', { count: practiceCount, date: formatShortDate(oldestDate) })
            : formatDay(oldestDate)
        }
        onPress={() => (hasSeveral ? sheet.openOverlay() : openReview(oldestId))}
      />
      <BottomSheet title={title} control={sheet}>
        <PendingReviewList onSelect={(practiceId) => sheet.closeOverlay(() => openReview(practiceId))} />
      </BottomSheet>
    </Card>
  );
}

function PendingReviewList({ onSelect }: { onSelect(practiceId: string): void }) {
  const query = usePendingReviews();
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <SheetEntryList hasMonthHeadings entries={query.data} onPressEntry={(entry) => onSelect(entry.id)} />
  );
}
