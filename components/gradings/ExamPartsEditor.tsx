import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/Card';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { LAYOUT } from '@/components/theme/layout';
import { SPACING } from '@/components/theme/metrics';
import type { Grading } from '@/lib/schemas/entities';

const OUTCOMES = ['pass', 'fail'] as const;

type ExamPart = Grading['parts'][number];
type ExamPartsEditorProps = { parts: ExamPart[]; onChange(parts: ExamPart[]): void };

function getOutcome({ passed }: ExamPart) {
  if (passed === null) return null;
  return passed ? 'pass' : 'fail';
}

/** A tap on the selected outcome resets the part to "not taken". */
export function ExamPartsEditor({ parts, onChange }: ExamPartsEditorProps) {
  const { t } = useTranslation();

  function toggleOutcome(part: ExamPart, isPass: boolean) {
    const passed = part.passed === isPass ? null : isPass;
    onChange(parts.map((otherPart) => (otherPart === part ? { ...part, passed } : otherPart)));
  }

  return (
    <RowGroup>
      {parts.map((part) => (
        <View key={part.name} style={[LAYOUT.wrappingRow, styles.row]}>
          <View style={LAYOUT.grow}>
            <AppText variant="label">{t(`grading.parts.${part.name}`)}</AppText>
            {part.passed === null && (
              <AppText variant="caption" color="secondary">
                {t('grading.notTaken')}
              </AppText>
            )}
          </View>
          <View style={styles.control}>
            <SegmentedControl
              label={t(`grading.parts.${part.name}`)}
              options={OUTCOMES}
              getOptionLabel={(outcome) => t(`grading.${outcome}`)}
              value={getOutcome(part)}
              selectedTone={part.passed ? 'accent' : 'danger'}
              onChange={(outcome) => toggleOutcome(part, outcome === 'pass')}
            />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  control: { minWidth: 160 },
});
