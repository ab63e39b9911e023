import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { EmptyState, NoResultsState } from '@/components/common/EmptyState';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { QueryFallback, type QueryState } from '@/components/common/QueryFallback';
import { RowGroupList } from '@/components/common/RowGroupList';
import { InitialTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useDojos } from '@/hooks/registry/useDojos';
import { usePersons } from '@/hooks/registry/usePersons';
import { filterByName, sortByName } from '@/lib/nameSearch';

type ListProps = {
  searchText: string;
  /** Once this record is saved it is listed first, so that neither the search nor a long list hides it. */
  newRecordId: string | null;
  onClearSearch(): void;
  onAdd(): void;
};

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
      getRowProps={(person) => ({
        leading: <InitialTile text={person.name} />,
        title: person.name,
        subtitle: formatAffiliation(person),
        detail: person.lastMetDate && t('person.lastMetOn', { date: formatShortDate(person.lastMetDate) }),
        onPress: () => navigation.navigate('PersonDetail', { personId: person.id }),
      })}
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
      getRowProps={(dojo) => ({
        icon: 'place',
        title: dojo.name,
        subtitle: joinDetails([dojo.area, t('units.practices', { count: dojo.visitCount })]),
        onPress: () => navigation.navigate('DojoDetail', { dojoId: dojo.id }),
      })}
    />
  );
}

type SearchableListProps<Item> = Omit<ListProps, 'onAdd'> & {
  query: QueryState & { data: Item[] | undefined };
  emptyState: ReactElement;
  getRowProps(item: Item): ListRowProps;
};

function SearchableList<Item extends { id: string; name: string }>({
  query,
  searchText,
  newRecordId,
  onClearSearch,
  emptyState,
  getRowProps,
}: SearchableListProps<Item>) {
  const { t } = useTranslation();
  const sortedItems = useMemo(() => sortByName(query.data ?? []), [query.data]);
  const newItems = sortedItems.filter(({ id }) => id === newRecordId);
  const loadedEmptyState =
    sortedItems.length === 0 ? emptyState : <NoResultsState onClearSearch={onClearSearch} />;
  return (
    <RowGroupList
      data={[...new Set([...newItems, ...filterByName(sortedItems, searchText)])]}
      filterKey={newItems[0]?.id ?? searchText}
      renderRow={(item) => (
        <ListRow
          {...getRowProps(item)}
          accessory={item.id === newRecordId && <Badge label={t('registry.new')} />}
        />
      )}
      ListEmptyComponent={query.data ? loadedEmptyState : <QueryFallback query={query} />}
    />
  );
}
