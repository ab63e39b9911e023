import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/Tile';
import { LAYOUT } from '@/components/theme/layout';
import { useRank } from '@/hooks/gradings/useRank';
import { useRankOffer } from '@/hooks/gradings/useRankOffer';
import { findRankOffer } from '@/lib/rankOffer';
import type { GradingEditorData } from '@/services/gradings/gradings';

/** Keeps the rank offer of a saved grading available after "Not now". */
export function RankOfferCard({ grading, otherGradings }: GradingEditorData) {
  const rank = useRank();
  const { describeOffer, acceptOffer } = useRankOffer();
  const offer = grading && findRankOffer({ grading, otherGradings, rank });
  if (!offer) return null;

  const { icon, tone, title, message, confirmLabel } = describeOffer(offer);
  return (
    <Card>
      <View style={LAYOUT.row}>
        <IconTile icon={icon} tone={tone} />
        <View accessible style={LAYOUT.fill}>
          <AppText variant="label">{title}</AppText>
          <AppText color="secondary">{message}</AppText>
        </View>
      </View>
      <Button size="sm" variant="secondary" label={confirmLabel} onPress={() => acceptOffer(offer)} />
    </Card>
  );
}
