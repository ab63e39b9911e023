import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import type { PracticeEditor } from '@/hooks/practices/usePracticeEditor';

import { NewThemeRow } from './NewThemeRow';
import { ThemeRow } from './ThemeRow';

export function ThemeListEditor({ editor }: { editor: PracticeEditor }) {
  const { t } = useTranslation();
  const hasRatings = editor.themes.some(({ storedTheme }) => storedTheme && storedTheme.rating !== 'none');
  return (
    <RowGroup>
      {editor.themes.map((theme, index) => (
        <ThemeRow
          key={theme.id}
          label={t('practice.themeField', { number: index + 1 })}
          theme={theme}
          isBadgeHidden={hasRatings}
          onChangeText={(text) => editor.setThemeText(theme.id, text)}
          onRemove={() => editor.setThemeText(theme.id, null)}
        />
      ))}
      <NewThemeRow editor={editor} />
    </RowGroup>
  );
}
