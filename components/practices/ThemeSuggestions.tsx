import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { LAYOUT } from '@/components/theme/layout';
import { ICON_SIZE, SPACING } from '@/components/theme/metrics';
import type { PracticeEditor } from '@/hooks/practices/usePracticeEditor';
import { useThemeSuggestions } from '@/hooks/practices/useThemeSuggestions';
import type { ThemeSuggestion } from '@/lib/themeSuggestions';
import type { PracticeEditorData } from '@/services/practices/getPracticeEditorData';

import { RATING_APPEARANCE, RatingSymbol } from './RatingMark';

type ThemeSuggestionsProps = { editor: PracticeEditor; data: PracticeEditorData };

export function ThemeSuggestions({ editor, data }: ThemeSuggestionsProps) {
  const { t } = useTranslation();
  const suggestions = useThemeSuggestions(editor, data);
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={t('practice.suggestions')} style={[LAYOUT.wrappingRow, styles.list]}>
      {suggestions.map((suggestion) => (
        <SuggestionChip
          key={suggestion.themeKey}
          suggestion={suggestion}
          onPress={() => editor.addTheme(suggestion.text)}
        />
      ))}
    </View>
  );
}

const SOURCE_ICONS = { longTerm: 'flag', starter: 'lightbulb-outline' } as const;

function SuggestionChip({ suggestion, onPress }: { suggestion: ThemeSuggestion; onPress(): void }) {
  const { t } = useTranslation();
  const { text, source } = suggestion;
  const isRated = source !== 'longTerm' && source !== 'starter';
  return (
    <Chip
      leading={
        isRated ? (
          <RatingSymbol rating={source} size={ICON_SIZE.xs} color={RATING_APPEARANCE[source].tone} />
        ) : (
          <Icon name={SOURCE_ICONS[source]} size="xs" />
        )
      }
      text={text}
      textVariant="captionStrong"
      maxLineCount={2}
      trailingIcon="add"
      label={t('practice.addSuggestion', { text })}
      accessibilityHint={isRated ? t(`rating.${source}`) : t(`practice.suggestionSources.${source}`)}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  list: { rowGap: SPACING.sm },
});
