import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { PersonPicker } from '@/components/registry/PersonPicker';
import type { OverlayControl } from '@/hooks/common/useOverlay';
import { useAddPartners, useJigeikoListData } from '@/hooks/jigeiko/useJigeiko';
import { toggleItem } from '@/lib/collections';

import { SelectedPartnerChips } from './SelectedPartnerChips';

/** Records one jigeiko for each selected person, in selection order. A single new entry is then opened. */
export function AddPartnersSheet({ practiceId, control }: { practiceId: string; control: OverlayControl }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const addPartners = useAddPartners();
  const [failedIds, setFailedIds] = useState<string[]>([]);

  /** Runs once the sheet is gone, because a screen may unmount this component when the practice gains partners. */
  async function recordPartners(personIds: string[]) {
    const result = await addPartners(practiceId, personIds);
    setFailedIds(result.isSuccess ? [] : personIds);
    if (!result.isSuccess) return control.openOverlay();
    const [jigeikoId] = result.data;
    if (jigeikoId && personIds.length === 1) navigation.navigate('JigeikoEditor', { practiceId, jigeikoId });
  }

  return (
    <BottomSheet isFullHeight title={t('jigeiko.addPartners')} control={control}>
      <PartnerPicker
        practiceId={practiceId}
        failedIds={failedIds}
        onSubmit={(personIds) => control.closeOverlay(() => recordPartners(personIds))}
      />
    </BottomSheet>
  );
}

type PartnerPickerProps = {
  practiceId: string;
  /** The persons of a failed write, who start out selected. */
  failedIds: string[];
  onSubmit(personIds: string[]): void;
};

function PartnerPicker({ practiceId, failedIds, onSubmit }: PartnerPickerProps) {
  const { t } = useTranslation();
  const addedIds = useJigeikoListData(practiceId).data?.entries.map((entry) => entry.personId);
  const [selectedIds, setSelectedIds] = useState(failedIds);
  const togglePerson = (personId: string) => setSelectedIds((ids) => toggleItem(ids, personId));

  return (
    <>
      <PersonPicker
        role="checkbox"
        selectedIds={selectedIds}
        addedIds={addedIds}
        onPressPerson={togglePerson}
      />
      {selectedIds.length > 0 && <SelectedPartnerChips personIds={selectedIds} onRemove={togglePerson} />}
      {failedIds.length > 0 && <Banner icon="error" tone="danger" message={t('errors.saveFailed')} />}
      <Button
        label={
          selectedIds.length > 1 ? t('jigeiko.addSelected', { count: selectedIds.length }) : t('common.next')
        }
        disabled={selectedIds.length === 0}
        onPress={() => onSubmit(selectedIds)}
      />
    </>
  );
}
