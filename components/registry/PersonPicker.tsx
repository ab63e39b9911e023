import { useTranslation } from 'react-i18next';

import { SelectableRow } from '@/components/common/SelectableRow';
import { InitialTile } from '@/components/common/Tile';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useCreatePerson, usePersons } from '@/hooks/registry/usePersons';

import { NamePicker } from './NamePicker';

type PersonPickerProps = {
  role: 'radio' | 'checkbox';
  selectedIds: (string | null)[];
  /** The persons who are already added. They are listed last and stay selectable. */
  addedIds?: (string | null)[];
  onPressPerson(personId: string): void;
};

export function PersonPicker({ role, selectedIds, addedIds = [], onPressPerson }: PersonPickerProps) {
  const { t } = useTranslation();
  const { formatAffiliation } = useFormatters();
  const { data, isError, refetch } = usePersons();
  const isAdded = ({ id }: { id: string }) => addedIds.includes(id);
  const persons = data && [...data.filter((person) => !isAdded(person)), ...data.filter(isAdded)];
  return (
    <NamePicker
      query={{ data: persons, isError, refetch }}
      createItem={useCreatePerson()}
      onCreated={onPressPerson}
      renderRow={(person, clearSearch) => (
        <SelectableRow
          role={role}
          leading={<InitialTile text={person.name} />}
          title={person.name}
          subtitle={isAdded(person) ? t('jigeiko.alreadyAdded') : formatAffiliation(person)}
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
