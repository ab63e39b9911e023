import { useTranslation } from 'react-i18next';

import { SelectableRow } from '@/components/common/SelectableRow';
import { InitialTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useCreatePerson, usePersons } from '@/hooks/usePersons';

import { NamePicker } from './NamePicker';

type PersonPickerProps = {
  role: 'radio' | 'checkbox';
  selectedIds: (string | null)[];
  /** The persons to mark as already added. They stay selectable. */
  addedIds?: (string | null)[];
  onPressPerson(personId: string): void;
};

export function PersonPicker({ role, selectedIds, addedIds = [], onPressPerson }: PersonPickerProps) {
  const { t } = useTranslation();
  const { formatAffiliation, joinDetails } = useFormatters();
  return (
    <NamePicker
      query={usePersons()}
      createItem={useCreatePerson()}
      onCreated={onPressPerson}
      renderRow={(person, clearSearch) => (
        <SelectableRow
          role={role}
          leading={<InitialTile text={person.name} />}
          title={person.name}
          subtitle={joinDetails([
            addedIds.includes(person.id) && t('jigeiko.alreadyAdded'),
            formatAffiliation(person),
          ])}
          isSelected={selectedIds.includes(person.id)}
          onPress={() => {
            clearSearch();
            onPressPerson(person.id);
          }}
        />
      )}
    />
  );
}
