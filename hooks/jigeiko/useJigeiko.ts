import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmedDelete } from '@/hooks/common/useConfirmedDelete';
import { useEditor } from '@/hooks/common/useEditor';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { usePerson } from '@/hooks/registry/usePersons';
import { jigeikoFormSchema } from '@/lib/schemas/forms';
import { addPartners, deleteJigeiko, updateJigeiko } from '@/services/jigeiko/jigeiko';
import {
  getJigeikoEditorData,
  findJigeikoListData,
  getPartnerHistory,
  type JigeikoEditorData,
} from '@/services/jigeiko/jigeikoQueries';

export function useJigeikoListData(practiceId: string) {
  return useServiceQuery(['jigeikoList', practiceId], (context) => findJigeikoListData(context, practiceId));
}

export function useAddPartners() {
  return useServiceMutation(addPartners);
}

export function useJigeikoEditorData(id: string) {
  return useServiceQuery(['jigeikoEditor', id], (context) => getJigeikoEditorData(context, id));
}

export function useJigeikoEditor({ entry, practice, hasDefaultStance }: JigeikoEditorData) {
  const { t } = useTranslation();
  const { id, personId, deletedPersonId, stance, notes, advice } = entry;
  const name = usePerson(personId).data?.name ?? t('common.deleted');
  const confirmAndDelete = useConfirmedDelete(deleteJigeiko);

  // The form's suggested stance comes from this query, so the query cannot read its key from the form.
  const [chosenPersonId, setChosenPersonId] = useState<string | null>(null);
  const partnerId = chosenPersonId ?? personId;
  const { data: partnerHistory } = useServiceQuery(
    ['partnerHistory', partnerId, id, practice.date],
    (context) => getPartnerHistory(context, partnerId, id, practice.date),
  );
  const isStanceSuggested = hasDefaultStance && partnerId !== personId;

  const editor = useEditor({
    schema: jigeikoFormSchema,
    storedValues: { personId: deletedPersonId ?? personId, stance, notes, advice },
    getSuggestedValues: () =>
      isStanceSuggested && partnerHistory ? { stance: partnerHistory.defaultStance } : {},
    writeRecord: (context, { changes }) => updateJigeiko(context, id, changes),
  });

  function changePartner(newPersonId: string | null) {
    editor.setField('personId', newPersonId);
    setChosenPersonId(newPersonId);
  }

  async function deleteAndClose() {
    const prompt = { title: t('jigeiko.deleteTitle'), message: t('jigeiko.deleteMessage', { name }) };
    if (await confirmAndDelete(id, prompt)) editor.closeScreens();
  }

  return { editor: { ...editor, deleteAndClose }, partnerHistory, changePartner };
}
