import { useEligibility } from '@/hooks/gradings/useRank';

import { RankEditorLink } from './RankEditorLink';
import { useCountdownDescription } from './useCountdownDescription';

export function CountdownCard() {
  return <RankEditorLink description={useCountdownDescription(useEligibility())} />;
}
