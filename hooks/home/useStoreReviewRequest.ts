import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRuntime } from '@/hooks/common/useRuntime';
import { APP_VERSION } from '@/lib/appVersion';
import { requestStoreReviewOnce } from '@/services/home/requestStoreReviewOnce';

export function useStoreReviewRequest(isDue: boolean): void {
  const { adapters, serviceContext } = useRuntime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isDue || !isFocused) return;
    // The user did not ask for the prompt, so a failure is logged and not shown.
    requestStoreReviewOnce(serviceContext, adapters.storeReview, APP_VERSION).catch(console.warn);
  }, [adapters, isDue, isFocused, serviceContext]);
}
