import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { FreeTextInput } from '@/components/fields/FreeTextInput';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import type { PracticeEditor } from '@/hooks/practices/usePracticeEditor';

import { ThemeLengthMessage } from './ThemeRow';

/** Return adds the theme and keeps the keyboard open for the next one. */
export function NewThemeRow({ editor }: { editor: PracticeEditor }) {
  const { t } = useTranslation();
  const text = editor.values.newThemeText;
  return (
    <View style={styles.container}>
      <View style={[LAYOUT.row, styles.row]}>
        <Icon name="add" color="accent" />
        <FreeTextInput
          text={text}
          containerStyle={LAYOUT.fill}
          variant="body"
          label={t('practice.addTheme')}
          placeholder={t('practice.addTheme')}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(nextText) => editor.setField('newThemeText', nextText)}
          onSubmitEditing={editor.commitNewTheme}
          style={styles.input}
        />
        {text.trim() !== '' && (
          <Button variant="text" size="sm" label={t('common.add')} onPress={editor.commitNewTheme} />
        )}
      </View>
      <ThemeLengthMessage text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xs },
  row: { gap: SPACING.sm },
  input: { minHeight: MIN_TOUCH_SIZE },
});
