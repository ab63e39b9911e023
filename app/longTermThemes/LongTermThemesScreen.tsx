import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { ScreenList } from '@/components/common/ScreenList';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { LongTermThemeRow } from '@/components/longTermThemes/LongTermThemeRow';
import { LAYOUT } from '@/components/theme/layout';
import { useLongTermThemes, useThemeStatusToggle } from '@/hooks/longTermThemes/useLongTermThemes';

const STATUSES = ['active', 'archived'] as const;

export function LongTermThemesScreen({ navigation }: ScreenProps<'LongTermThemes'>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('active');
  const query = useLongTermThemes(status);
  const toggleStatus = useThemeStatusToggle();
  const emptyState = (
    <EmptyState
      icon={status === 'active' ? 'flag' : 'archive'}
      title={t(`longTerm.emptyTitle.${status}`)}
      message={t(`longTerm.emptyMessage.${status}`)}
    />
  );

  function openNewTheme() {
    // A new theme is active, so the Archived filter would hide it.
    setStatus('active');
    navigation.navigate('LongTermThemeEditor', {});
  }

  return (
    <Screen
      hasList
      header={
        <>
          <StackHeader title={t('longTerm.title')} />
          <SegmentedControl
            isCompact
            label={t('longTerm.statusFilter')}
            options={STATUSES}
            getOptionLabel={(option) => t(`longTerm.status.${option}`)}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      footer={<Button icon="add" label={t('longTerm.add')} onPress={openNewTheme} style={LAYOUT.fill} />}
    >
      <ScreenList
        data={query.data}
        filterKey={status}
        renderItem={({ item: theme }) => (
          <Card variant="rows" style={LAYOUT.row}>
            <View style={LAYOUT.fill}>
              <LongTermThemeRow isStacked theme={theme} maxTitleLines={10} />
            </View>
            <IconButton
              icon={theme.status === 'active' ? 'archive' : 'unarchive'}
              label={t(theme.status === 'active' ? 'longTerm.archiveTheme' : 'longTerm.restoreTheme', {
                text: theme.text,
              })}
              onPress={() => toggleStatus(theme)}
            />
          </Card>
        )}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      />
    </Screen>
  );
}
