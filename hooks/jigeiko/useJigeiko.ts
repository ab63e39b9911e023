import { useTranslation } from 'react-i18next';

import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { usePerson } from '@/hooks/registry/usePersons';
import type { IsoDate } from '@/lib/dates';
import { jigeikoFormSchema } from '@/lib/schemas/forms';
import { addPartners, createJigeiko, deleteJigeiko, updateJigeiko } from '@/services/jigeiko/jigeiko';
import {
  getJigeikoEditorData,
  getPartnerHistory,
  listPracticeJigeiko,
  type JigeikoEditorData,
} from '@/services/jigeiko/jigeikoQueries';

export function usePracticeJigeiko(practiceId: string) {
  return useServiceQuery(['practiceJigeiko', practiceId], (context) =>
    listPracticeJigeiko(context, practiceId),
  );
}

export function useAddPartners() {
  return useServiceMutation(addPartners);
}

export function usePartnerHistory(personId: string | null, practiceDate: IsoDate) {
  return useServiceQuery(['partnerHistory', personId, practiceDate], (context) =>
    getPartnerHistory(context, personId, practiceDate),
  );
}

export function useJigeikoEditorData(id: string, practiceId: string, personId: string | null) {
  return useServiceQuery(['jigeikoEditor', id, practiceId, personId], (context) =>
    getJigeikoEditorData(context, id, practiceId, personId),
  );
}

export function useJigeikoEditor(id: string, { entry, practice, defaults }: JigeikoEditorData) {
  const { t } = useTranslation();
  const { personId, stance, notes, advice } = entry ?? defaults;
  const name = usePerson(personId).data?.name ?? t('common.deleted');
  return useRecordEditor({
    tableName: 'jigeiko',
    id,
    isSaved: entry !== null,
    schema: jigeikoFormSchema,
    storedValues: { personId: entry?.deletedPersonId ?? personId, stance, notes, advice },
    createRecord: (context, newId, values) =>
      createJigeiko(context, newId, { ...values, practiceId: practice.id }),
    updateRecord: updateJigeiko,
    deleteRecord: deleteJigeiko,
    deletePrompt: { title: t('jigeiko.deleteTitle'), message: t('jigeiko.deleteMessage', { name }) },
  });
}
