import { useTranslation } from 'react-i18next';

import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { Person } from '@/lib/schemas/entities';
import { personFormSchema } from '@/lib/schemas/forms';
import { findPersonDetail } from '@/services/registry/findPersonDetail';
import {
  createPerson,
  deletePerson,
  findPerson,
  listPersons,
  updatePerson,
} from '@/services/registry/persons';

import { useNamesakeGuard } from './useNamesakeGuard';

export function usePersons() {
  return useServiceQuery(['personList'], listPersons);
}

export function usePerson(id: string | null) {
  return useServiceQuery(['person', id], (context) => findPerson(context, id));
}

export function usePersonDetail(id: string) {
  return useServiceQuery(['personDetail', id], (context) => findPersonDetail(context, id));
}

export function useCreatePerson() {
  return useServiceMutation(createPerson);
}

export function usePersonEditor(id: string, person: Person | null, initialName: string) {
  const { t } = useTranslation();
  const name = person?.name ?? initialName;
  const editor = useRecordEditor({
    tableName: 'persons',
    id,
    isSaved: person !== null,
    schema: personFormSchema,
    storedValues: {
      name,
      phoneticName: person?.phoneticName ?? '',
      rank: person?.rank ?? '',
      dojoId: person?.deletedDojoId ?? person?.dojoId ?? null,
      memo: person?.memo ?? '',
    },
    createRecord: createPerson,
    updateRecord: updatePerson,
    deleteRecord: deletePerson,
    deletePrompt: { title: t('person.deleteTitle'), message: t('person.deleteMessage', { name }) },
    screenCount: 2,
  });
  return useNamesakeGuard(editor, id, usePersons().data);
}
