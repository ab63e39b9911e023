import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useOverlay } from '@/hooks/common/useOverlay';

import { AddPartnersSheet } from './AddPartnersSheet';

/** Opens the partner picker while `partnerCount` is 0, and the practice's jigeiko list otherwise. */
export function PartnersRow({ practiceId, partnerCount }: { practiceId: string; partnerCount: number }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const sheet = useOverlay();
  const hasPartners = partnerCount > 0;
  return (
    <>
      <ListRow
        icon="people-alt"
        title={t('jigeiko.partnersQuestion')}
        subtitle={hasPartners ? t('units.partners', { count: partnerCount }) : t('jigeiko.partnersHint')}
        onPress={hasPartners ? () => navigation.navigate('JigeikoList', { practiceId }) : sheet.openOverlay}
      />
      <AddPartnersSheet practiceId={practiceId} control={sheet} />
    </>
  );
}
