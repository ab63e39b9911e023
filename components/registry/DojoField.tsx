import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { SelectableRow } from '@/components/common/SelectableRow';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { useRecord } from '@/hooks/common/useRecord';
import { useCreateDojo, useDojos } from '@/hooks/registry/useDojos';

import { NamePicker } from './NamePicker';

type DojoSelection = { dojoId: string | null; onChange(dojoId: string | null): void };

/** A row that shows the chosen dojo and opens the dojo picker. */
export function DojoField({ label, dojoId, onChange }: DojoSelection & { label: string }) {
  const { t } = useTranslation();
  const { joinList } = useFormatters();
  const sheet = useOverlay();
  const { data: dojo } = useRecord('dojos', dojoId ?? '');
  const dojoName = dojo?.deletedAt ? t('common.deleted') : dojo?.name;
  const title = dojoId === null ? t('dojo.choose') : (dojoName ?? '');

  function selectDojo(id: string | null) {
    sheet.closeOverlay(() => onChange(id));
  }

  return (
    <>
      <ListRow
        icon="place"
        label={joinList([label, title])}
        title={title}
        titleColor={dojoId === null ? 'secondary' : 'primary'}
        onPress={sheet.openOverlay}
      />
      <BottomSheet isFullHeight title={label} control={sheet}>
        <DojoPicker dojoId={dojoId} onChange={selectDojo} />
        {dojoId !== null && (
          <Button variant="neutral" label={t('dojo.none')} onPress={() => selectDojo(null)} />
        )}
      </BottomSheet>
    </>
  );
}

function DojoPicker({ dojoId, onChange }: DojoSelection) {
  return (
    <NamePicker
      query={useDojos()}
      createItem={useCreateDojo()}
      onCreated={onChange}
      renderRow={({ id, name, area }) => (
        <SelectableRow
          role="radio"
          icon="place"
          title={name}
          subtitle={area}
          isSelected={id === dojoId}
          onPress={() => onChange(id)}
        />
      )}
    />
  );
}
