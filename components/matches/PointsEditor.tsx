import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Touchable } from '@/components/common/Touchable';
import { LAYOUT } from '@/components/theme/layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/components/theme/metrics';
import { TECHNIQUES, type Technique } from '@/lib/schemas/entities';

import { PointMark, type BoutSide } from './PointMark';

type PointsEditorProps = { side: BoutSide; points: Technique[]; onChange(points: Technique[]): void };

/** A technique button appends a point, and a tap on a point removes it. */
export function PointsEditor({ side, points, onChange }: PointsEditorProps) {
  const { t } = useTranslation();
  const getLabelValues = (technique: Technique) => ({
    side: t(`bout.${side}`),
    technique: t(`bout.techniques.${technique}`),
  });
  return (
    <Card style={styles.card}>
      <View style={[LAYOUT.wrappingRow, styles.header]}>
        <AppText role="heading" variant="label" style={LAYOUT.grow}>
          {t(`bout.${side}`)}
        </AppText>
        {points.map((technique, index) => (
          <Touchable
            key={index}
            label={t('bout.removePoint', getLabelValues(technique))}
            onPress={() => onChange(points.filter((_, pointIndex) => pointIndex !== index))}
            style={[LAYOUT.center, styles.point]}
          >
            <PointMark side={side} technique={technique} size="md" />
          </Touchable>
        ))}
        {points.length === 0 && <AppText color="secondary">{t('common.none')}</AppText>}
      </View>
      <ChipGroup
        label={t(`bout.${side}`)}
        options={TECHNIQUES}
        getOptionLabel={(technique) => t('bout.addPoint', getLabelValues(technique))}
        getOptionText={(technique) => t(`bout.techniques.${technique}`)}
        onChange={(technique) => onChange([...points, technique])}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs },
  header: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center', columnGap: 0 },
  point: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
