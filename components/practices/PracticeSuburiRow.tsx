import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useFormatters } from '@/hooks/common/useLocalization';
import { sumBy } from '@/lib/collections';
import type { SuburiCount } from '@/services/suburi/suburiCounts';

export function PracticeSuburiRow({ practiceId, counts }: { practiceId: string; counts: SuburiCount[] }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatNumber, formatSuburiType, joinDetails } = useFormatters();
  const totalCount = sumBy(counts, ({ count }) => count);
  const typeTotals = counts.map(({ type, count }) =>
    t('practicePage.suburiTypeTotal', { name: formatSuburiType(type), value: formatNumber(count) }),
  );
  return (
    <ListRow
      icon="repeat"
      title={
        totalCount > 0
          ? t('practicePage.suburiTotal', { value: formatNumber(totalCount) })
          : t('suburi.title')
      }
      subtitle={totalCount > 0 ? joinDetails(typeTotals) : t('practicePage.addSuburi')}
      onPress={() => navigation.navigate('Suburi', { practiceId })}
    />
  );
}
