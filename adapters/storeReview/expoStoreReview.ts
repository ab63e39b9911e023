import { isAvailableAsync, requestReview } from 'expo-store-review';

import type { StoreReview } from './StoreReview';

export const expoStoreReview: StoreReview = {
  async requestReview() {
    if (await isAvailableAsync()) await requestReview();
  },
};
