import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RatingMarks, SELECTABLE_RATINGS } from '@/components/practices/RatingMark';
import { LAYOUT } from '@/components/theme/layout';
import { RADIUS, SPACING } from '@/components/theme/metrics';
import type { Palette } from '@/components/theme/palette';
import { useStyles } from '@/components/theme/usePalette';

const STEPS = ['plan', 'review', 'carry'] as const;

/** The practice cycle as numbered steps. They have no card or icon tile, which would make them look tappable. */
export function GettingStarted() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="list" style={styles.list}>
      {STEPS.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.timeline}>
            <View style={[LAYOUT.center, styles.stepNumber]}>
              <AppText isCompact variant="captionStrong" color="accent">
                {index + 1}
              </AppText>
            </View>
            {index < STEPS.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.description}>
            <View style={LAYOUT.wrappingRow}>
              <AppText variant="label">{t(`home.steps.${step}.title`)}</AppText>
              {step === 'review' && <RatingMarks ratings={SELECTABLE_RATINGS} />}
            </View>
            <AppText color="secondary">{t(`home.steps.${step}.detail`)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    list: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
    step: { flexDirection: 'row', gap: SPACING.md },
    timeline: { alignItems: 'center' },
    stepNumber: {
      width: 24,
      height: 24,
      borderWidth: 1,
      borderColor: palette.text.accent,
      borderRadius: RADIUS.pill,
    },
    connector: { flex: 1, width: 1, marginVertical: SPACING.xs, backgroundColor: palette.fill.neutral },
    description: { flex: 1, paddingBottom: SPACING.md },
  });
