import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { ScreenList } from '@/components/common/ScreenList';
import { JigeikoCard } from '@/components/jigeiko/JigeikoCard';
import { PartnerPicker } from '@/components/jigeiko/PartnerPicker';
import { LAYOUT } from '@/components/theme/layout';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useAddPartners, usePracticeJigeiko } from '@/hooks/jigeiko/useJigeiko';

export function JigeikoListScreen({ navigation, route }: ScreenProps<'JigeikoList'>) {
  const { t } = useTranslation();
  const { practiceId } = route.params;
  const query = usePracticeJigeiko(practiceId);
  const addPartners = useAddPartners();
  const sheet = useOverlay();
  const entries = query.data ?? [];
  const emptyState = (
    <EmptyState icon="people-alt" title={t('jigeiko.emptyTitle')} message={t('jigeiko.emptyMessage')} />
  );

  /** One person opens a new entry; several are added at once. */
  async function submitPartners(personIds: string[]): Promise<boolean> {
    if (personIds.length === 1) {
      sheet.closeOverlay(() => navigation.navigate('JigeikoEditor', { practiceId, personId: personIds[0] }));
      return true;
    }
    const { isSuccess } = await addPartners(practiceId, personIds);
    if (isSuccess) sheet.closeOverlay();
    return isSuccess;
  }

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
      <BottomSheet isFullHeight title={t('jigeiko.addPartners')} control={sheet}>
        <PartnerPicker addedIds={entries.map((entry) => entry.personId)} onSubmit={submitPartners} />
      </BottomSheet>
    </Screen>
  );
}
