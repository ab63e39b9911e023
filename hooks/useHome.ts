import { getHomeData } from '@/services/home/getHomeData';
import { listPendingReviews } from '@/services/home/pendingReviews';

import { useServiceQuery } from './common/useServiceQuery';

export function useHomeData() {
  return useServiceQuery(['home'], getHomeData);
}

export function usePendingReviews() {
  return useServiceQuery(['pendingReviews'], listPendingReviews);
}
