import { useTranslation } from 'react-i18next';

import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import type { Dojo } from '@/lib/schemas/entities';
import { dojoFormSchema } from '@/lib/schemas/forms';
import { createDojo, deleteDojo, findDojoDetail, listDojos, updateDojo } from '@/services/registry/dojos';

import { useNamesakeGuard } from './useNamesakeGuard';

export function useDojos() {
  return useServiceQuery(['dojoList'], listDojos);
}

export function useDojoDetail(id: string) {
  return useServiceQuery(['dojoDetail', id], (context) => findDojoDetail(context, id));
}

export function useCreateDojo() {
  return useServiceMutation(createDojo);
}

export function useDojoEditor(id: string, dojo: Dojo | null, initialName: string) {
  const { t } = useTranslation();
  const name = dojo?.name ?? initialName;
  const editor = useRecordEditor({
    tableName: 'dojos',
    id,
    isSaved: dojo !== null,
    schema: dojoFormSchema,
    storedValues: { name, area: dojo?.area ?? '', memo: dojo?.memo ?? '' },
    createRecord: createDojo,
    updateRecord: updateDojo,
    deleteRecord: deleteDojo,
    deletePrompt: { title: t('dojo.deleteTitle'), message: t('dojo.deleteMessage', { name }) },
    screenCount: 2,
  });
  return useNamesakeGuard(editor, id, useDojos().data);
}
