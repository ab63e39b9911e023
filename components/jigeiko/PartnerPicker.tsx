import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { PersonPicker } from '@/components/registry/PersonPicker';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { toggleItem } from '@/lib/collections';

type PartnerPickerProps = {
  addedIds: (string | null)[];
  /** Resolves to false when the write fails; the selection is then kept. */
  onSubmit(personIds: string[]): Promise<boolean>;
};

/** Selects one or several people, in the order of the taps. */
export function PartnerPicker({ addedIds, onSubmit }: PartnerPickerProps) {
  const { t } = useTranslation();
  const runExclusively = useExclusiveAction();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [hasFailed, setHasFailed] = useState(false);

  async function submitSelection() {
    const isSuccess = await onSubmit(selectedIds);
    setHasFailed(!isSuccess);
    if (isSuccess) setSelectedIds([]);
  }

  return (
    <>
      <PersonPicker
        role="checkbox"
        selectedIds={selectedIds}
        addedIds={addedIds}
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
