import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/common/BottomSheet';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { IconTile, InitialTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useOverlay } from '@/hooks/common/useOverlay';
import { usePerson } from '@/hooks/registry/usePersons';

import { PersonPicker } from './PersonPicker';

type PersonFieldProps = {
  label: string;
  personId: string | null;
  isOptional?: boolean;
  onChange(personId: string | null): void;
};

export function PersonField(props: PersonFieldProps) {
  return (
    <Card variant="rows">
      <PersonRow {...props} />
    </Card>
  );
}

/** A row that shows the chosen person and opens the person picker. */
export function PersonRow({ label, personId, isOptional, onChange }: PersonFieldProps) {
  const { t } = useTranslation();
  const { formatAffiliation, joinList } = useFormatters();
  const sheet = useOverlay();
  const { data: person, isPlaceholderData } = usePerson(personId);
  const personName = person === null && !isPlaceholderData ? t('common.deleted') : person?.name;
  const title = personId === null ? t('person.choose') : (personName ?? '');

  function selectPerson(id: string | null) {
    sheet.closeOverlay(() => onChange(id));
  }

  return (
    <>
      <ListRow
        label={joinList([label, title])}
        leading={person ? <InitialTile text={person.name} /> : <IconTile icon="person" />}
        title={title}
        subtitle={person ? formatAffiliation(person) : label}
        trailing={<Icon name="expand-more" />}
        onPress={sheet.openOverlay}
      />
      <BottomSheet isFullHeight title={label} control={sheet}>
        <PersonPicker role="radio" selectedIds={[personId]} onPressPerson={selectPerson} />
        {isOptional && personId !== null && (
          <Button variant="neutral" label={t('person.none')} onPress={() => selectPerson(null)} />
        )}
      </BottomSheet>
    </>
  );
}
