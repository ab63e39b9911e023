import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { PracticeSuburiTotal } from '@/services/suburi/listPracticeSuburiTotals';

type PracticeTotalsCardProps = { totals: PracticeSuburiTotal[]; onPressPractice(practiceId: string): void };

/** The part of a day's suburi that belongs to its practices. */
export function PracticeTotalsCard({ totals, onPressPractice }: PracticeTotalsCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatTime, joinDetails } = useFormatters();
  return (
    <RowGroup>
      {totals.map(({ practiceId, startTime, dojoName, totalCount }) => (
        <ListRow
          key={practiceId}
          icon="repeat"
          title={t('suburi.practiceTotal', { value: formatNumber(totalCount) })}
          subtitle={joinDetails([startTime && formatTime(startTime), dojoName])}
          onPress={() => onPressPractice(practiceId)}
        />
      ))}
    </RowGroup>
  );
}
