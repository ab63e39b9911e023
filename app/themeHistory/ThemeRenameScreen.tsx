import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Banner } from '@/components/common/Banner';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { TextField } from '@/components/fields/TextField';
import { useThemeRenameEditor, useThemeTexts } from '@/hooks/themeHistory/useThemeRename';
import type { ThemeText } from '@/services/themeHistory/renameTheme';

export function ThemeRenameScreen({ route }: ScreenProps<'ThemeRename'>) {
  const { t } = useTranslation();
  const query = useThemeTexts();
  if (!query.data) return <FallbackScreen title={t('themeHistory.rename')} query={query} />;
  return <ThemeRenameForm oldText={route.params.text} existingThemes={query.data} />;
}

function ThemeRenameForm({ oldText, existingThemes }: { oldText: string; existingThemes: ThemeText[] }) {
  const { t } = useTranslation();
  const editor = useThemeRenameEditor(oldText, existingThemes);
  return (
    <EditorScreen title={t('themeHistory.rename')} editor={editor}>
      <TextField autoFocus editor={editor} name="text" variant="theme" label={t('themeHistory.title')} />
      <Banner icon="info-outline" tone="neutral" message={t('themeHistory.renameNotice')} />
    </EditorScreen>
  );
}
