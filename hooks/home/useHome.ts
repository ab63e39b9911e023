import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { getHomeData } from '@/services/home/getHomeData';
import { listPendingReviews } from '@/services/home/pendingReviews';

/** Stays enabled under other screens: most of them close onto Home, which must not show the old state first. */
export function useHomeData() {
  return useServiceQuery(['home'], getHomeData, { enabled: true });
}

export function usePendingReviews() {
  return useServiceQuery(['pendingReviews'], listPendingReviews);
}
