import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { PersonPicker } from '@/components/registry/PersonPicker';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import type { OverlayControl } from '@/hooks/common/useOverlay';
import { useAddPartners, usePracticeJigeiko } from '@/hooks/jigeiko/useJigeiko';
import { toggleItem } from '@/lib/collections';

type AddPartnersSheetProps = { practiceId: string; control: OverlayControl };

/** Records one jigeiko for each selected person, in selection order. A single new entry is then opened. */
export function AddPartnersSheet(props: AddPartnersSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet isFullHeight title={t('jigeiko.addPartners')} control={props.control}>
      <PartnerPicker {...props} />
    </BottomSheet>
  );
}

function PartnerPicker({ practiceId, control }: AddPartnersSheetProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const entries = usePracticeJigeiko(practiceId).data ?? [];
  const addPartners = useAddPartners();
  const runExclusively = useExclusiveAction();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  async function submitSelection() {
    const result = await addPartners(practiceId, selectedIds);
    setHasFailed(!result.isSuccess);
    if (!result.isSuccess) return;
    // The empty selection disables the button during the sheet's exit animation.
    setSelectedIds([]);
    const [jigeikoId, ...otherIds] = result.data;
    control.closeOverlay(() => {
      if (jigeikoId && otherIds.length === 0) navigation.navigate('JigeikoEditor', { practiceId, jigeikoId });
    });
  }

  return (
    <>
      <PersonPicker
        role="checkbox"
        selectedIds={selectedIds}
        addedIds={entries.map((entry) => entry.personId)}
        onPressPerson={(personId) => setSelectedIds((ids) => toggleItem(ids, personId))}
      />
      {hasFailed && <Banner icon="error" tone="danger" message={t('errors.saveFailed')} />}
      <Button
        label={
          selectedIds.length > 1 ? t('jigeiko.addSelected', { count: selectedIds.length }) : t('common.next')
        }
        disabled={selectedIds.length === 0}
        onPress={() => runExclusively(submitSelection)}
      />
    </>
  );
}
