import { QueryFallback } from '@/components/common/QueryFallback';
import { Screen } from '@/components/common/Screen';
import { CountdownCard } from '@/components/gradings/CountdownCard';
import { GettingStarted } from '@/components/home/GettingStarted';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeHero } from '@/components/home/HomeHero';
import { LongTermSection } from '@/components/home/LongTermSection';
import { PendingReviewRow } from '@/components/home/PendingReviewRow';
import { QuickActions } from '@/components/home/QuickActions';
import { SummaryCards } from '@/components/home/SummaryCards';
import { SyncPausedLine } from '@/components/sync/SyncPausedLine';
import { useEligibility } from '@/hooks/gradings/useRank';
import { useHomeData } from '@/hooks/home/useHome';
import { useStoreReviewRequest } from '@/hooks/home/useStoreReviewRequest';
import type { HomeData } from '@/services/home/getHomeData';

export function HomeScreen() {
  const query = useHomeData();
  useStoreReviewRequest(query.data?.isStoreReviewDue ?? false);
  return (
    <Screen
      header={
        <>
          <HomeHeader />
          <SyncPausedLine />
        </>
      }
    >
      {query.data ? <HomeContent data={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}

function HomeContent({ data }: { data: HomeData }) {
  const eligibility = useEligibility();
  const hasRank = eligibility.status !== 'rankUnset';
  const hasSummary = data.hasPractices || hasRank || data.suburiTotals.some((total) => total > 0);
  return (
    <>
      <HomeHero data={data} />
      {!data.hasPractices && <GettingStarted />}
      {data.pendingReviews && <PendingReviewRow {...data.pendingReviews} />}
      <QuickActions />
      {hasSummary && <SummaryCards suburiTotals={data.suburiTotals} eligibility={eligibility} />}
      {!hasRank && <CountdownCard />}
      <LongTermSection {...data.longTermOverview} />
    </>
  );
}
