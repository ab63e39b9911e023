import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { TextField } from '@/components/fields/TextField';
import { ThemeHistoryLink } from '@/components/longTermThemes/ThemeHistoryLink';
import { ThemeSourceRow } from '@/components/longTermThemes/ThemeSourceRow';
import { useRecordId } from '@/hooks/common/useRecord';
import {
  useLongTermTheme,
  useLongTermThemeEditor,
  useThemeStatusToggle,
} from '@/hooks/longTermThemes/useLongTermThemes';
import { toThemeText } from '@/lib/themeKey';
import type { LongTermThemeSummary } from '@/services/longTermThemes/longTermThemes';

export function LongTermThemeEditorScreen({ route }: ScreenProps<'LongTermThemeEditor'>) {
  const { t } = useTranslation();
  const themeId = useRecordId(route.params.themeId);
  const query = useLongTermTheme(themeId);
  if (query.data === undefined) return <FallbackScreen title={t('longTerm.editorTitle')} query={query} />;
  return <LongTermThemeForm themeId={themeId} theme={query.data} />;
}

function LongTermThemeForm({ themeId, theme }: { themeId: string; theme: LongTermThemeSummary | null }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const editor = useLongTermThemeEditor(themeId, theme);
  const toggleStatus = useThemeStatusToggle();

  const saveAndOpenHistory = () =>
    editor.saveForm(() => navigation.navigate('ThemeHistory', { text: toThemeText(editor.values.text) }));
  const saveAndToggleStatus = (savedTheme: LongTermThemeSummary) =>
    editor.saveForm(async () => {
      await toggleStatus(savedTheme);
      editor.closeScreens();
    });

  return (
    <EditorScreen title={t('longTerm.editorTitle')} editor={editor}>
      <TextField
        editor={editor}
        name="text"
        variant="multiline"
        label={t('longTerm.field')}
        placeholder={t('longTerm.placeholder')}
        autoFocus={!theme}
      />
      {theme && (
        <>
          <SectionLabel text={t('themeHistory.history')} />
          <ThemeHistoryLink text={theme.text} onPress={saveAndOpenHistory} />
          <SectionLabel text={t('longTerm.source')} />
          <Card variant="rows">
            <ThemeSourceRow theme={theme} />
          </Card>
          <Button
            variant="secondary"
            icon={theme.status === 'active' ? 'archive' : 'unarchive'}
            label={theme.status === 'active' ? t('longTerm.archive') : t('longTerm.restore')}
            onPress={() => saveAndToggleStatus(theme)}
          />
        </>
      )}
    </EditorScreen>
  );
}
