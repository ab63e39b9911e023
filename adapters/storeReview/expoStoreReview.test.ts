import { isAvailableAsync, requestReview } from 'expo-store-review';

import { expoStoreReview } from './expoStoreReview';

jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('requests a review when the store supports it', async () => {
  isAvailableAsync.mockResolvedValue(true);
  await expoStoreReview.requestReview();
  expect(requestReview).toHaveBeenCalledTimes(1);
});

it('requests no review when the store is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await expoStoreReview.requestReview();
  expect(requestReview).not.toHaveBeenCalled();
});
