import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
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
import { FILTER_OPTIONS, useLogFilter } from '@/hooks/log/useLogFilter';

export function LogScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenLogEditor();
  const addSheet = useOverlay();
  const { filter, controls, canFilterAdvice, updateControls, clearFilter } = useLogFilter();
  const { recordType, isAdviceOnly } = filter;
  const { filterOption } = controls;
  const searchScope = isAdviceOnly ? 'advice' : filterOption;
  useHiddenEntryListener(filter, clearFilter);

  const adviceChip = (
    <Chip
      role="checkbox"
      text={t('log.adviceOnly')}
      trailingIcon={isAdviceOnly ? 'check' : 'filter-list'}
      isSelected={isAdviceOnly}
      onPress={() => updateControls({ isAdviceOnly: !isAdviceOnly })}
      style={styles.adviceChip}
    />
  );

  const noResultsState = (
    <EmptyState
      isInline
      icon="search-off"
      title={t('common.noResultsTitle')}
      message={t(`log.noResultsMessage.${searchScope}`)}
      action={
        searchScope !== 'all'
          ? {
              label: t('log.searchAll'),
              onPress: () => updateControls({ filterOption: 'all', isAdviceOnly: false }),
            }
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
            searchText={controls.searchText}
            onChangeText={(searchText) => updateControls({ searchText })}
          />
          <SegmentedControl
            isCompact
            label={t('log.filter')}
            options={FILTER_OPTIONS}
            getOptionLabel={(option) => t(`log.filters.${option}`)}
            value={filterOption}
            onChange={(option) => updateControls({ filterOption: option })}
          />
        </>
      }
    >
      <PagedEntryList
        filter={filter}
        header={canFilterAdvice ? adviceChip : undefined}
        emptyState={filter.searchText ? noResultsState : emptyState}
      />
      <AddRecordSheet control={addSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ adviceChip: { alignSelf: 'flex-start' } });
