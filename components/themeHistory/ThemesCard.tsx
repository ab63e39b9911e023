import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { EmptyHint } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { SectionHeader } from '@/components/common/SectionHeader';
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
  if (!query.data) return <QueryFallback query={query} cardCount={1} />;
  if (themes.length === 0) {
    return (
      <Card style={styles.card}>
        <SectionHeader title={t('themeHistory.listTitle')} />
        <EmptyHint icon="insights" message={t('themeHistory.emptyListMessage')} />
      </Card>
    );
  }

  const openList = () => navigation.navigate('ThemeList', { sortOrder });
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('themeHistory.listTitle')}
        action={<Button variant="text" size="sm" label={t('common.seeAll')} onPress={openList} />}
      />
      {themes.length > MAX_ROW_COUNT && <SortOrderControl value={sortOrder} onChange={setSortOrder} />}
      <View style={styles.rows}>
        {themes.slice(0, MAX_ROW_COUNT).map((theme, index) => (
          <Fragment key={theme.themeKey}>
            {index > 0 && <Divider />}
            <ThemeSummaryRow theme={theme} />
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  rows: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
