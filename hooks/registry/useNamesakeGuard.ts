import { useTranslation } from 'react-i18next';

import { listNamesakes } from '@/lib/nameSearch';
import { requestConfirmation, type DialogContent } from '@/store/dialogStore';

type NameEditor = { values: { name: string }; saveAndClose(): Promise<void> };

export function useNamesakePrompt(name: string): DialogContent {
  const { t } = useTranslation();
  return {
    icon: 'content-copy',
    tone: 'warning',
    title: t('registry.namesakeTitle'),
    message: t('registry.namesakeMessage', { name: name.trim() }),
    confirmLabel: t('registry.keepBoth'),
  };
}

/** Returns `editor` with a Save that asks before it gives the record `id` the name of another of `records`. */
export function useNamesakeGuard<Editor extends NameEditor>(
  editor: Editor,
  id: string,
  records: { id: string; name: string }[] = [],
): Editor {
  const { name } = editor.values;
  const prompt = useNamesakePrompt(name);

  async function saveAndClose() {
    const namesakeIds = listNamesakes(records, name).map((record) => record.id);
    const isNewNamesake = namesakeIds.length > 0 && !namesakeIds.includes(id);
    if (isNewNamesake && !(await requestConfirmation(prompt))) return;
    await editor.saveAndClose();
  }

  return { ...editor, saveAndClose };
}
