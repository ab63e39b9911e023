import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import type { Adapters } from '@/adapters/Adapters';
import { StartupErrorScreen } from '@/app/ErrorScreen';
import { useAppStateListener } from '@/hooks/common/useAppStateListener';
import { RuntimeContext, type Runtime } from '@/hooks/common/useRuntime';

import { startRuntime, stopRuntime } from './startRuntime';

export function RuntimeProvider({ adapters, children }: PropsWithChildren<{ adapters: Adapters }>) {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startRuntime(adapters).catch((error: unknown) => {
      console.warn(error);
      setHasFailed(true);
      return null;
    });
    let isCurrent = true;
    void startup.then((startedRuntime) => isCurrent && setRuntime(startedRuntime));
    return () => {
      isCurrent = false;
      setRuntime(null);
      void startup.then((startedRuntime) => startedRuntime && stopRuntime(startedRuntime));
    };
  }, [adapters, retryCount]);

  useAppStateListener((isForeground) => runtime?.syncEngine.handleAppStateChange(isForeground));

  if (!runtime) return hasFailed && <StartupErrorScreen onRetry={() => setRetryCount(retryCount + 1)} />;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
