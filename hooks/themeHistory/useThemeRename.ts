import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEditor } from '@/hooks/common/useEditor';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { themeRenameFormSchema } from '@/lib/schemas/forms';
import { toThemeKey } from '@/lib/themeKey';
import { listThemeTexts, renameTheme, type ThemeText } from '@/services/themeHistory/renameTheme';
import { requestConfirmation } from '@/store/dialogStore';

export function useThemeTexts() {
  return useServiceQuery(['themeTexts'], listThemeTexts);
}

export function useThemeRenameEditor(oldText: string, existingThemes: ThemeText[]) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const oldKey = toThemeKey(oldText);

  /** The stack can hold this theme's history more than once, with practice pages in between. */
  function updateHistoryRoutes(text: string) {
    for (const { key, name, params } of navigation.getState()?.routes ?? []) {
      const isRenamed = params && 'text' in params && toThemeKey(String(params.text)) === oldKey;
      if (name === 'ThemeHistory' && isRenamed)
        navigation.dispatch({ ...CommonActions.setParams({ text }), source: key });
    }
  }

  const editor = useEditor({
    schema: themeRenameFormSchema,
    storedValues: { text: oldText },
    async writeRecord(context, { changes }) {
      if (changes.text === undefined) return;
      await renameTheme(context, oldText, changes.text);
      updateHistoryRoutes(changes.text);
    },
  });

  const confirmMerge = (text: string) =>
    requestConfirmation({
      icon: 'merge',
      tone: 'warning',
      title: t('themeHistory.mergeTitle'),
      message: t('themeHistory.mergeMessage', { oldText, text }),
      confirmLabel: t('themeHistory.merge'),
    });

  async function saveAndClose() {
    const newKey = toThemeKey(editor.values.text);
    const mergeTarget = existingThemes.find(({ themeKey }) => themeKey === newKey && themeKey !== oldKey);
    if (!mergeTarget || (await confirmMerge(mergeTarget.text))) await editor.saveAndClose();
  }

  return { ...editor, saveAndClose };
}
