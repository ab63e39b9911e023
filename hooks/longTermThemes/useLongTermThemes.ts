import { useTranslation } from 'react-i18next';

import { useRecordEditor } from '@/hooks/common/useRecordEditor';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { MAX_NAME_LENGTH } from '@/lib/limits';
import type { LongTermTheme } from '@/lib/schemas/entities';
import { longTermThemeFormSchema } from '@/lib/schemas/forms';
import { truncateText } from '@/lib/text';
import { toThemeKey } from '@/lib/themeKey';
import {
  createLongTermTheme,
  createLongTermThemeFromSource,
  deleteLongTermTheme,
  findLongTermTheme,
  listLongTermThemes,
  listSourceThemeKeys,
  updateLongTermTheme,
  type LongTermThemeSource,
} from '@/services/longTermThemes/longTermThemes';
import { showToast } from '@/store/toastStore';

export function useLongTermThemes(status: LongTermTheme['status']) {
  return useServiceQuery(['longTermThemeList', status], (context) => listLongTermThemes(context, status));
}

export function useLongTermTheme(id: string) {
  return useServiceQuery(['longTermTheme', id], (context) => findLongTermTheme(context, id));
}

/** Returns a function that archives an active theme or restores an archived one. */
export function useThemeStatusToggle() {
  const { t } = useTranslation();
  const updateTheme = useServiceMutation(updateLongTermTheme);
  return async (theme: LongTermTheme) => {
    const status = theme.status === 'active' ? 'archived' : 'active';
    if ((await updateTheme(theme.id, { status })).isSuccess)
      showToast('success', t(`longTerm.statusToast.${status}`));
  };
}

/** `text` is the source's current advice or reflection, which may be unsaved. */
export function useThemeFromSource(source: LongTermThemeSource, text: string) {
  const { data: themeKeys = [] } = useServiceQuery(['sourceThemeKeys', source.sourceId], (context) =>
    listSourceThemeKeys(context, source.sourceId),
  );
  const createTheme = useServiceMutation((context) => createLongTermThemeFromSource(context, source));
  return { hasTheme: themeKeys.some((themeKey) => themeKey === toThemeKey(text)), createTheme };
}

export function useLongTermThemeEditor(id: string, theme: LongTermTheme | null) {
  const { t } = useTranslation();
  const storedValues = { text: theme?.text ?? '' };
  return useRecordEditor({
    tableName: 'longTermThemes',
    id,
    isSaved: theme !== null,
    schema: longTermThemeFormSchema,
    storedValues,
    createRecord: createLongTermTheme,
    updateRecord: updateLongTermTheme,
    deleteRecord: deleteLongTermTheme,
    deletePrompt: {
      title: t('longTerm.deleteTitle'),
      message: t('longTerm.deleteMessage', { text: truncateText(storedValues.text, MAX_NAME_LENGTH) }),
    },
  });
}
