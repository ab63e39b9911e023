import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { ScreenList } from '@/components/common/ScreenList';
import { AddPartnersSheet } from '@/components/jigeiko/AddPartnersSheet';
import { JigeikoCard } from '@/components/jigeiko/JigeikoCard';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useJigeikoListData } from '@/hooks/jigeiko/useJigeiko';
import type { JigeikoListData } from '@/services/jigeiko/jigeikoQueries';

export function JigeikoListScreen({ route }: ScreenProps<'JigeikoList'>) {
  const { t } = useTranslation();
  const { practiceId } = route.params;
  const query = useJigeikoListData(practiceId);
  const sheet = useOverlay();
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
        data={query.data?.entries}
        renderItem={({ item }) => <JigeikoCard entry={item} />}
        ListHeaderComponent={
          query.data?.practice.partnerCount ? <ListHeading {...query.data.practice} /> : null
        }
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      />
      <AddPartnersSheet practiceId={practiceId} control={sheet} />
    </Screen>
  );
}

function ListHeading({ date, dojoName, deletedDojoId, partnerCount }: JigeikoListData['practice']) {
  const { t } = useTranslation();
  const { formatDay, formatReference, joinDetails } = useFormatters();
  return (
    <View>
      <AppText role="heading" variant="display">
        {t('units.partners', { count: partnerCount })}
      </AppText>
      <AppText color="secondary">
        {joinDetails([t('jigeiko.explanation'), formatDay(date), formatReference(dojoName, deletedDojoId)])}
      </AppText>
    </View>
  );
}
