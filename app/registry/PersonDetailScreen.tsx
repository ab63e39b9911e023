import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/common/Card';
import { EmptyHint } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { RowGroupList } from '@/components/common/RowGroupList';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { PersonHistoryRow } from '@/components/registry/PersonHistoryRow';
import { ProfileCard } from '@/components/registry/ProfileCard';
import { useDateMetric } from '@/components/registry/useDateMetric';
import { useFormatters } from '@/hooks/common/useLocalization';
import { usePersonDetail } from '@/hooks/registry/usePersons';
import type { PersonDetail, PersonHistoryEntry } from '@/services/registry/findPersonDetail';

const HISTORY_FILTERS = ['all', 'advice'] as const;

const hasAdvice = (entry: PersonHistoryEntry) => entry.recordType === 'jigeiko' && entry.advice !== '';

export function PersonDetailScreen({ navigation, route }: ScreenProps<'PersonDetail'>) {
  const { t } = useTranslation();
  const query = usePersonDetail(route.params.personId);
  const [historyFilter, setHistoryFilter] = useState<(typeof HISTORY_FILTERS)[number]>('all');
  if (!query.data) return <FallbackScreen title={t('person.title')} query={query} />;

  const { history } = query.data;
  const editButton = (
    <IconButton
      icon="edit"
      label={t('common.edit')}
      onPress={() => navigation.navigate('PersonEditor', route.params)}
    />
  );
  return (
    <Screen hasList header={<StackHeader title={t('person.title')} action={editButton} />}>
      <RowGroupList
        data={historyFilter === 'advice' ? history.filter(hasAdvice) : history}
        renderRow={(entry) => <PersonHistoryRow entry={entry} />}
        ListHeaderComponent={
          <>
            <PersonProfile {...query.data} />
            <SectionHeader title={t('person.history')} />
            {history.length > 0 && (
              <SegmentedControl
                label={t('person.history')}
                options={HISTORY_FILTERS}
                getOptionLabel={(option) => t(`person.historyFilters.${option}`)}
                value={historyFilter}
                onChange={setHistoryFilter}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <Card>
            <EmptyHint icon="forum" message={t(`person.noHistory.${historyFilter}`)} />
          </Card>
        }
      />
    </Screen>
  );
}

function PersonProfile({ person, jigeikoCount, boutCount, lastMetDate }: PersonDetail) {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const lastMetMetric = useDateMetric(t('person.lastMet'), lastMetDate);
  return (
    <ProfileCard
      name={person.name}
      phoneticName={person.phoneticName}
      badges={[
        { icon: 'workspace-premium', label: person.rank },
        { icon: 'place', label: formatReference(person.dojoName, person.deletedDojoId) },
      ]}
      memo={person.memo}
      metrics={[
        { value: jigeikoCount, label: t('person.jigeikoCount') },
        { value: boutCount, label: t('person.boutCount', { count: boutCount }) },
        lastMetMetric,
      ]}
    />
  );
}
