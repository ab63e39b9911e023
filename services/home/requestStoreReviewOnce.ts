import type { StoreReview } from '@/adapters/storeReview/StoreReview';
import type { ServiceContext } from '@/services/ServiceContext';
import { readSettings, updateSettings } from '@/services/settings/settings';

/** Requests the review at most once per `appVersion`. The version is recorded first, because the request can reject. */
export async function requestStoreReviewOnce(
  context: ServiceContext,
  storeReview: StoreReview,
  appVersion: string,
): Promise<void> {
  if ((await readSettings(context)).storeReviewVersion === appVersion) return;
  await updateSettings(context, { storeReviewVersion: appVersion });
  await storeReview.requestReview();
}
