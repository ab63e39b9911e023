import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { RowGroupList } from '@/components/common/RowGroupList';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { AddPartnersSheet } from '@/components/jigeiko/AddPartnersSheet';
import { JigeikoRow } from '@/components/jigeiko/JigeikoRow';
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
  if (!query.data) return <FallbackScreen title={t('jigeiko.title')} query={query} />;
  const { practice, entries } = query.data;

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
      <RowGroupList
        data={entries}
        renderRow={(entry) => <JigeikoRow entry={entry} />}
        ListHeaderComponent={entries.length > 0 ? <ListHeading {...practice} /> : null}
        ListEmptyComponent={
          <EmptyState icon="people-alt" title={t('jigeiko.emptyTitle')} message={t('jigeiko.emptyMessage')} />
        }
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
