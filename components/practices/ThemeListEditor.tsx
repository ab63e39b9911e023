import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RowGroup } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { PAGE_GUTTER, SPACING } from '@/components/theme/metrics';
import { useFontScale } from '@/components/theme/useFontScale';
import type { PracticeEditor } from '@/hooks/practices/usePracticeEditor';
import { filterMissingSuggestions } from '@/lib/carryOver';
import type { PracticeEditorData } from '@/services/practices/getPracticeEditorData';

import { NewThemeRow } from './NewThemeRow';
import { ThemeRow } from './ThemeRow';

const MAX_SUGGESTION_WIDTH = 280;

type ThemeListEditorProps = { editor: PracticeEditor; data: PracticeEditorData };

export function ThemeListEditor({ editor, data }: ThemeListEditorProps) {
  const { t } = useTranslation();
  const themes = useWatch({ control: editor.form.control, name: 'themes' });
  const fontScale = useFontScale();
  const suggestions = filterMissingSuggestions(data.suggestions, themes);

  return (
    <>
      <RowGroup>
        {themes.map(({ id, text }, index) => (
          <ThemeRow
            key={`${editor.revision}/${id}`}
            label={t('practice.themeField', { number: index + 1 })}
            text={text}
            storedTheme={data.themes.find((theme) => theme.id === id)}
            onChangeText={(nextText) => editor.setThemeText(id, nextText)}
            onRemove={() => editor.removeTheme(id)}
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
