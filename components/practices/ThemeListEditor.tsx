import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { PAGE_GUTTER, SPACING } from '@/components/theme/metrics';
import { useFontScale } from '@/components/theme/useFontScale';
import type { PracticeEditor } from '@/hooks/practices/usePracticeEditor';
import { deduplicateBy } from '@/lib/collections';
import type { PracticeEditorData } from '@/services/practices/getPracticeEditorData';

import { NewThemeRow } from './NewThemeRow';
import { ThemeRow } from './ThemeRow';

const MAX_SUGGESTION_WIDTH = 280;

type ThemeListEditorProps = { editor: PracticeEditor; data: PracticeEditorData };

export function ThemeListEditor({ editor, data }: ThemeListEditorProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const suggestions = deduplicateBy(data.suggestions, ({ text }) => text).filter(({ text }) =>
    editor.themes.every((theme) => theme.text !== text),
  );

  return (
    <>
      <RowGroup>
        {editor.themes.map(({ id, text, storedTheme }, index) => (
          <ThemeRow
            key={id}
            label={t('practice.themeField', { number: index + 1 })}
            text={text}
            storedTheme={storedTheme}
            onChangeText={(nextText) => editor.setThemeText(id, nextText)}
            onRemove={() => editor.setThemeText(id, null)}
          />
        ))}
        <NewThemeRow editor={editor} />
      </RowGroup>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestionList}
          contentContainerStyle={styles.suggestionListContent}
        >
          {suggestions.map(({ text }) => (
            <Chip
              key={text}
              icon="add"
              text={text}
              label={t('practice.addSuggestion', { text })}
              onPress={() => editor.addTheme(text)}
              style={{ maxWidth: MAX_SUGGESTION_WIDTH * fontScale }}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestionList: { flexGrow: 0, marginHorizontal: -PAGE_GUTTER },
  suggestionListContent: { gap: SPACING.sm, paddingHorizontal: PAGE_GUTTER },
});
