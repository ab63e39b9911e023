import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallback } from '@/components/common/QueryFallback';
import { RowGroupList } from '@/components/common/RowGroupList';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { HistoryEntryRow } from '@/components/themeHistory/HistoryEntryRow';
import { NextPracticeButton } from '@/components/themeHistory/NextPracticeButton';
import { RatingChartCard } from '@/components/themeHistory/RatingChartCard';
import { ThemeHero } from '@/components/themeHistory/ThemeHero';
import { useHistoryEntries, useThemeHistoryData } from '@/hooks/themeHistory/useThemeHistory';

export function ThemeHistoryScreen({ navigation, route }: ScreenProps<'ThemeHistory'>) {
  const { t } = useTranslation();
  const { text } = route.params;
  const query = useThemeHistoryData(text);
  const { query: entriesQuery, loadNextPage } = useHistoryEntries(text);
  if (!query.data) return <FallbackScreen title={t('themeHistory.title')} query={query} />;

  const { progress, nextPlan } = query.data;
  const hasRatings = progress.total.ratingCount > 0;
  const isEntryListLoaded = entriesQuery.data !== undefined && !entriesQuery.isError;
  const renameButton = hasRatings && (
    <IconButton
      icon="edit"
      label={t('themeHistory.rename')}
      onPress={() => navigation.navigate('ThemeRename', { text })}
    />
  );
  const listHeader = (
    <>
      <ThemeHero text={text} progress={progress} />
      {progress.months.length > 0 && <RatingChartCard months={progress.months} />}
      {hasRatings ? (
        <SectionHeader title={t('themeHistory.history')} />
      ) : (
        <EmptyState
          isInline
          icon="insights"
          title={t('themeHistory.emptyTitle')}
          message={t('themeHistory.emptyMessage')}
        />
      )}
    </>
  );

  return (
    <Screen
      hasList
      header={<StackHeader title={t('themeHistory.title')} action={renameButton} />}
      footer={<NextPracticeButton text={text} plan={nextPlan} />}
    >
      <RowGroupList
        data={entriesQuery.data ?? []}
        renderRow={(entry) => <HistoryEntryRow entry={entry} />}
        onEndReached={loadNextPage}
        ListHeaderComponent={listHeader}
        ListFooterComponent={isEntryListLoaded ? null : <QueryFallback query={entriesQuery} />}
      />
    </Screen>
  );
}
