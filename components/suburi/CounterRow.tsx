import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/fields/AppTextInput';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { MAX_COMPACT_FONT_SCALE } from '@/components/theme/typography';
import { useFontScale } from '@/components/theme/useFontScale';
import { usePalette } from '@/components/theme/usePalette';
import { playSelectionHaptic } from '@/hooks/common/haptics';
import { MAX_SUBURI_COUNT } from '@/lib/limits';
import { suburiCountField } from '@/lib/schemas/formFields';
import { clampSuburiCount } from '@/lib/suburiCount';

import { StepButton } from './StepButton';

const MIN_NAME_WIDTH = 76;
const MAX_LARGE_DIGIT_COUNT = 3;

/** The text being typed, and the count from before the first keystroke. */
type Draft = { text: string; initialCount: number; errorKey?: string };

type CounterRowProps = { name: string; explanation: string; count: number; onChange(count: number): void };

export function CounterRow({ name, explanation, count, onChange }: CounterRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draft, setDraft] = useState<Draft | null>(null);
  const fontScale = useFontScale();
  const text = draft?.text ?? String(count);
  const validTextColor = count === 0 ? palette.text.secondary : palette.text.primary;

  function stepCount(delta: number) {
    playSelectionHaptic();
    setDraft(null);
    onChange(clampSuburiCount(count + delta));
  }

  /** Writes on each keystroke. Invalid text restores initialCount, so "1.5" does not leave its prefix 1 stored. */
  function changeText(nextText: string) {
    const initialCount = draft?.initialCount ?? count;
    const { data: typedCount, error } = suburiCountField.safeParse(nextText.trim() || '0');
    setDraft({ text: nextText, initialCount, errorKey: error?.issues[0]?.message });
    onChange(typedCount ?? initialCount);
  }

  return (
    <View style={styles.container}>
      <View style={LAYOUT.wrappingRow}>
        <View accessible style={[LAYOUT.fill, { minWidth: MIN_NAME_WIDTH * fontScale }]}>
          <AppText variant="label">{name}</AppText>
          {explanation !== '' && (
            <AppText variant="caption" color="secondary">
              {explanation}
            </AppText>
          )}
        </View>
        <View style={styles.controls}>
          <StepButton
            direction={-1}
            label={t('suburi.decrease', { name })}
            disabled={count === 0}
            onStep={stepCount}
          />
          <AppTextInput
            selectTextOnFocus
            variant={text.length > MAX_LARGE_DIGIT_COUNT ? 'heading' : 'title'}
            inputMode="numeric"
            label={t('suburi.countField', { name })}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            value={text}
            onChangeText={changeText}
            onBlur={() => setDraft(draft?.errorKey ? draft : null)}
            style={[styles.input, { color: draft?.errorKey ? palette.text.danger : validTextColor }]}
          />
          <StepButton
            direction={1}
            label={t('suburi.increase', { name })}
            disabled={count >= MAX_SUBURI_COUNT}
            onStep={stepCount}
          />
        </View>
      </View>
      <FieldMessage errorKey={draft?.errorKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingVertical: SPACING.md },
  controls: { flexDirection: 'row', marginLeft: 'auto' },
  input: { width: 72, minHeight: MIN_TOUCH_SIZE, textAlign: 'center' },
});
