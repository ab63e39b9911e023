import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { FreeTextInput, WRAPPING_LINE_PROPS } from '@/components/fields/FreeTextInput';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import { useEffectiveWindowWidth } from '@/components/theme/useFontScale';
import { MAX_THEME_LENGTH } from '@/lib/limits';
import { themeField } from '@/lib/schemas/formFields';
import type { FormTheme } from '@/lib/themeEdits';

import { CarriedBadge } from './CarriedBadge';
import { RatingMarks } from './RatingMark';

// Above this length, or below this window width in dp at 100% text size, the badge moves under the text.
const MAX_INLINE_TEXT_LENGTH = 28;
const MIN_INLINE_WINDOW_WIDTH = 350;

type ThemeRowProps = {
  label: string;
  theme: FormTheme;
  /** Set when the list shows ratings, so that × does not mean both "not achieved" and "times". */
  isBadgeHidden: boolean;
  onChangeText(text: string): void;
  onRemove(): void;
};

export function ThemeRow({ label, theme, isBadgeHidden, onChangeText, onRemove }: ThemeRowProps) {
  const { t } = useTranslation();
  const windowWidth = useEffectiveWindowWidth();
  const { text, storedTheme, isDuplicate } = theme;
  const rating = storedTheme?.rating ?? 'none';
  const badge = !isBadgeHidden && storedTheme?.carriedFromId ? <CarriedBadge theme={storedTheme} /> : null;
  const isBadgeInline = text.length <= MAX_INLINE_TEXT_LENGTH && windowWidth >= MIN_INLINE_WINDOW_WIDTH;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {rating !== 'none' && <RatingMarks ratings={[rating]} />}
        <FreeTextInput
          {...WRAPPING_LINE_PROPS}
          label={label}
          text={text}
          onChangeText={onChangeText}
          style={styles.input}
          containerStyle={[LAYOUT.fill, rating !== 'none' && styles.ratedInput]}
        />
        {isBadgeInline && badge}
        <IconButton
          variant="plain"
          icon="remove-circle-outline"
          label={t('practice.removeTheme', { text })}
          onPress={onRemove}
        />
      </View>
      {!isBadgeInline && badge && <View style={[LAYOUT.row, styles.badgeLine]}>{badge}</View>}
      <ThemeMessage text={text} isDuplicate={isDuplicate} />
    </View>
  );
}

export function ThemeMessage({ text, isDuplicate }: Pick<FormTheme, 'text' | 'isDuplicate'>) {
  const errorKey = isDuplicate ? 'themeDuplicate' : themeField.safeParse(text).error?.issues[0]?.message;
  return <FieldMessage errorKey={errorKey} text={text} maxLength={MAX_THEME_LENGTH} />;
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  input: { paddingTop: SPACING.md, paddingBottom: SPACING.md },
  ratedInput: { marginLeft: SPACING.sm },
  badgeLine: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
});
