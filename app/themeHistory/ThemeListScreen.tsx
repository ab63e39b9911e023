import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState, NoResultsState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RowGroupList } from '@/components/common/RowGroupList';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { SearchField } from '@/components/fields/SearchField';
import { SortOrderControl } from '@/components/themeHistory/SortOrderControl';
import { ThemeSummaryRow } from '@/components/themeHistory/ThemeSummaryRow';
import { useThemeSummaries } from '@/hooks/themeHistory/useThemeHistory';
import { filterThemes } from '@/lib/themeHistory';

export function ThemeListScreen({ route }: ScreenProps<'ThemeList'>) {
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState(route.params.sortOrder);
  const [searchText, setSearchText] = useState('');
  const { query, themes } = useThemeSummaries(sortOrder);
  const matchingThemes = filterThemes(themes, searchText);
  const emptyState =
    themes.length > 0 ? (
      <NoResultsState onClearSearch={() => setSearchText('')} />
    ) : (
      <EmptyState
        icon="insights"
        title={t('themeHistory.emptyTitle')}
        message={t('themeHistory.emptyListMessage')}
      />
    );

  return (
    <Screen
      hasList
      header={
        <>
          <StackHeader title={t('themeHistory.listTitle')} />
          <SearchField
            autoCapitalize="none"
            label={t('themeHistory.search')}
            searchText={searchText}
            onChangeText={setSearchText}
          />
          <SortOrderControl value={sortOrder} onChange={setSortOrder} />
        </>
      }
    >
      <RowGroupList
        data={matchingThemes}
        filterKey={`${sortOrder}/${searchText}`}
        keyExtractor={(theme) => theme.themeKey}
        renderRow={(theme) => <ThemeSummaryRow theme={theme} />}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      />
    </Screen>
  );
}
