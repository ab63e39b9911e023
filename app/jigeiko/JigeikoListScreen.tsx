import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { ScreenList } from '@/components/common/ScreenList';
import { AddPartnersSheet } from '@/components/jigeiko/AddPartnersSheet';
import { JigeikoCard } from '@/components/jigeiko/JigeikoCard';
import { LAYOUT } from '@/components/theme/layout';
import { useOverlay } from '@/hooks/common/useOverlay';
import { usePracticeJigeiko } from '@/hooks/jigeiko/useJigeiko';

export function JigeikoListScreen({ route }: ScreenProps<'JigeikoList'>) {
  const { t } = useTranslation();
  const { practiceId } = route.params;
  const query = usePracticeJigeiko(practiceId);
  const sheet = useOverlay();
  const entries = query.data ?? [];
  const emptyState = (
    <EmptyState icon="people-alt" title={t('jigeiko.emptyTitle')} message={t('jigeiko.emptyMessage')} />
  );

  return (
    <Screen
      hasList
      header={<StackHeader title={t('jigeiko.title')} />}
      footer={
        <Button
          icon="person-add-alt-1"
          label={t('jigeiko.addPartners')}
          onPress={sheet.openOverlay}
          style={LAYOUT.fill}
        />
      }
    >
      <ScreenList
        data={entries}
        renderItem={({ item }) => <JigeikoCard entry={item} />}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      />
      <AddPartnersSheet practiceId={practiceId} control={sheet} />
    </Screen>
  );
}
