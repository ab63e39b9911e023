import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { EmptyHint } from '@/components/common/EmptyState';
import { StatsCard } from '@/components/stats/StatsCard';
import { SPACING } from '@/components/theme/metrics';
import { useThemeSummaries } from '@/hooks/themeHistory/useThemeHistory';
import type { ThemeSortOrder } from '@/lib/themeHistory';

import { SortOrderControl } from './SortOrderControl';
import { ThemeSummaryRow } from './ThemeSummaryRow';

const MAX_ROW_COUNT = 3;

/** The first rows of the theme list, for the top of Stats. */
export function ThemesCard() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [sortOrder, setSortOrder] = useState<ThemeSortOrder>('recent');
  const { query, themes } = useThemeSummaries(sortOrder);
  const openList = () => navigation.navigate('ThemeList', { sortOrder });
  if (themes.length === 0) {
    return (
      <StatsCard title={t('themeHistory.listTitle')} query={query}>
        <EmptyHint icon="insights" message={t('themeHistory.emptyListMessage')} />
      </StatsCard>
    );
  }

  return (
    <StatsCard
      title={t('themeHistory.listTitle')}
      action={
        <Button
          variant="text"
          size="sm"
          label={t('common.seeAll')}
          accessibilityLabel={t('themeHistory.seeAll')}
          onPress={openList}
        />
      }
      query={query}
    >
      {themes.length > MAX_ROW_COUNT && <SortOrderControl value={sortOrder} onChange={setSortOrder} />}
      <View style={styles.rows}>
        {themes.slice(0, MAX_ROW_COUNT).map((theme, index) => (
          <Fragment key={theme.themeKey}>
            {index > 0 && <Divider />}
            <ThemeSummaryRow theme={theme} />
          </Fragment>
        ))}
      </View>
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
