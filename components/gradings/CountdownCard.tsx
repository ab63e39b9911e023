import { useEligibility } from '@/hooks/gradings/useRank';

import { RankEditorLink } from './RankEditorLink';
import { useCountdownDescription } from './useCountdownDescription';

export function CountdownCard() {
  const eligibility = useEligibility();
  const description = useCountdownDescription(eligibility);
  return <RankEditorLink description={eligibility.status === 'rankUnset' ? null : description} />;
}
