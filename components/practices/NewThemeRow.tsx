import { useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ScrollViewRefContext } from '@/components/common/Screen';
import { FreeTextInput } from '@/components/fields/FreeTextInput';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import type { PracticeEditor } from '@/hooks/practices/usePracticeEditor';

import { ThemeMessage } from './ThemeRow';

/** Return adds the theme and keeps the keyboard open for the next one. */
export function NewThemeRow({ editor }: { editor: PracticeEditor }) {
  const { t } = useTranslation();
  const scrollViewRef = useContext(ScrollViewRefContext);
  const inputRef = useRef<TextInput>(null);
  const text = editor.values.newThemeText;

  // Each added theme moves this row down. The scroll view follows a focused field that grows, but not one that moves.
  function scrollAboveKeyboard() {
    if (inputRef.current?.isFocused()) scrollViewRef?.current?.assureFocusedInputVisible();
  }

  return (
    <View style={styles.container} onLayout={scrollAboveKeyboard}>
      <View style={[LAYOUT.row, styles.row]}>
        <Icon name="add" color="accent" />
        <FreeTextInput
          ref={inputRef}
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
        {text.trim() !== '' && !editor.isNewThemeDuplicate && (
          <Button variant="text" size="sm" label={t('common.add')} onPress={editor.commitNewTheme} />
        )}
      </View>
      <ThemeMessage text={text} isDuplicate={editor.isNewThemeDuplicate} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  row: { gap: SPACING.sm },
  input: { minHeight: MIN_TOUCH_SIZE },
});
