import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LAYOUT } from '@/components/theme/layout';
import { RADIUS } from '@/components/theme/metrics';
import { usePalette } from '@/components/theme/usePalette';
import type { Technique } from '@/lib/schemas/entities';

export type BoutSide = 'scored' | 'conceded';

export const BOUT_SIDES: BoutSide[] = ['scored', 'conceded'];
const SIDE_TONES = { scored: 'accent', conceded: 'danger' } as const;

type PointMarkProps = { side: BoutSide; technique: Technique; size?: 'sm' | 'md' };

/** A circled score-sheet letter. */
export function PointMark({ side, technique, size = 'sm' }: PointMarkProps) {
  const { t } = useTranslation();
  const tone = SIDE_TONES[side];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`bout.techniques.${technique}`)}
      style={[LAYOUT.center, styles.mark, styles[size], { borderColor: usePalette().text[tone] }]}
    >
      <AppText isCompact variant={size === 'sm' ? 'bodyStrong' : 'heading'} color={tone}>
        {t(`bout.marks.${technique}`)}
      </AppText>
    </View>
  );
}

export function PointMarks({ side, points }: { side: BoutSide; points: Technique[] }) {
  return points.map((technique, index) => <PointMark key={index} side={side} technique={technique} />);
}

const styles = StyleSheet.create({
  mark: { borderWidth: 1.5, borderRadius: RADIUS.pill },
  sm: { width: 28, height: 28 },
  md: { width: 36, height: 36 },
});
