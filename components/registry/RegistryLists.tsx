import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { EmptyState, NoResultsState } from '@/components/common/EmptyState';
import { ListRow } from '@/components/common/ListRow';
import { QueryFallback, type QueryState } from '@/components/common/QueryFallback';
import { ScreenList } from '@/components/common/ScreenList';
import { IconTile, InitialTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useDojos } from '@/hooks/registry/useDojos';
import { usePersons } from '@/hooks/registry/usePersons';
import { filterByName, sortByName } from '@/lib/nameSearch';

type ListProps = { searchText: string; onClearSearch(): void; onAdd(): void };

export function PersonList({ onAdd, ...searchProps }: ListProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatAffiliation, formatShortDate } = useFormatters();
  return (
    <SearchableList
      {...searchProps}
      query={usePersons()}
      emptyState={
        <EmptyState
          icon="groups"
          title={t('person.emptyTitle')}
          message={t('person.emptyMessage')}
          action={{ label: t('person.add'), onPress: onAdd }}
        />
      }
      renderRow={(person) => (
        <ListRow
          leading={<InitialTile text={person.name} />}
          title={person.name}
          subtitle={formatAffiliation(person)}
          detail={person.lastMetDate && t('person.lastMetOn', { date: formatShortDate(person.lastMetDate) })}
          onPress={() => navigation.navigate('PersonDetail', { personId: person.id })}
        />
      )}
    />
  );
}

export function DojoList({ onAdd, ...searchProps }: ListProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  return (
    <SearchableList
      {...searchProps}
      query={useDojos()}
      emptyState={
        <EmptyState
          icon="place"
          title={t('dojo.emptyTitle')}
          message={t('dojo.emptyMessage')}
          action={{ label: t('dojo.add'), onPress: onAdd }}
        />
      }
      renderRow={(dojo) => (
        <ListRow
          leading={<IconTile icon="place" />}
          title={dojo.name}
          subtitle={joinDetails([dojo.area, t('units.practices', { count: dojo.visitCount })])}
          onPress={() => navigation.navigate('DojoDetail', { dojoId: dojo.id })}
        />
      )}
    />
  );
}

type SearchableListProps<Item> = Omit<ListProps, 'onAdd'> & {
  query: QueryState & { data: Item[] | undefined };
  emptyState: ReactElement;
  renderRow(item: Item): ReactElement;
};

function SearchableList<Item extends { id: string; name: string }>({
  query,
  searchText,
  onClearSearch,
  emptyState,
  renderRow,
}: SearchableListProps<Item>) {
  const sortedItems = useMemo(() => sortByName(query.data ?? []), [query.data]);
  const loadedEmptyState =
    sortedItems.length === 0 ? emptyState : <NoResultsState onClearSearch={onClearSearch} />;
  return (
    <ScreenList
      data={filterByName(sortedItems, searchText)}
      filterKey={searchText}
      renderItem={({ item }) => <Card variant="rows">{renderRow(item)}</Card>}
      ListEmptyComponent={query.data ? loadedEmptyState : <QueryFallback query={query} />}
    />
  );
}
