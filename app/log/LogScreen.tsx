import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SearchField } from '@/components/fields/SearchField';
import { AddRecordSheet, RECORD_TYPE_APPEARANCE } from '@/components/log/AddRecordSheet';
import { PagedEntryList } from '@/components/log/PagedEntryList';
import { SyncPausedLine } from '@/components/sync/SyncPausedLine';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useHiddenEntryListener } from '@/hooks/log/useHiddenEntryListener';
import { useOpenLogEditor } from '@/hooks/log/useLog';
import { LOG_RECORD_TYPES } from '@/services/log/logFilter';

const FILTER_OPTIONS = ['all', ...LOG_RECORD_TYPES] as const;

export function LogScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenLogEditor();
  const [filterOption, setFilterOption] = useState<(typeof FILTER_OPTIONS)[number]>('all');
  const [searchText, setSearchText] = useState('');
  const addSheet = useOverlay();
  const recordType = filterOption === 'all' ? undefined : filterOption;
  const filter = { recordType, searchText: searchText.trim() };

  function clearFilter() {
    setFilterOption('all');
    setSearchText('');
  }
  useHiddenEntryListener(filter, clearFilter);

  const noResultsState = (
    <EmptyState
      isInline
      icon="search-off"
      title={t('common.noResultsTitle')}
      message={t(`log.noResultsMessage.${filterOption}`)}
      action={
        recordType
          ? { label: t('log.searchAll'), onPress: () => setFilterOption('all') }
          : { label: t('common.showAll'), onPress: clearFilter }
      }
    />
  );

  const emptyState = (
    <EmptyState
      icon={recordType ? RECORD_TYPE_APPEARANCE[recordType].icon : 'menu-book'}
      title={t(`log.emptyTitle.${filterOption}`)}
      message={t('log.emptyMessage')}
      action={
        recordType
          ? { label: t(`${recordType}.newTitle`), onPress: () => openEditor({ recordType }) }
          : { label: t('log.addRecord'), onPress: addSheet.openOverlay }
      }
    />
  );

  return (
    <Screen
      hasList
      header={
        <>
          <TabHeader
            title={t('tabs.Log')}
            action={<Button size="sm" icon="add" label={t('common.add')} onPress={addSheet.openOverlay} />}
          />
          <SyncPausedLine />
          <SearchField
            autoCapitalize="none"
            label={t('log.search')}
            searchText={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            label={t('log.filter')}
            options={FILTER_OPTIONS}
            getOptionLabel={(option) => t(`log.filters.${option}`)}
            value={filterOption}
            onChange={setFilterOption}
          />
        </>
      }
    >
      <PagedEntryList filter={filter} emptyState={filter.searchText ? noResultsState : emptyState} />
      <AddRecordSheet control={addSheet} />
    </Screen>
  );
}
