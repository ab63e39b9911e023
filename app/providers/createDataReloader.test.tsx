import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { DATABASE_QUERY_KEY } from '@/hooks/common/useServiceQuery';

import { createDataReloader } from './createDataReloader';

it('resolves a superseded reload only when the data is fresh', async () => {
  jest.useFakeTimers();
  const queryClient = new QueryClient();
  const queryKey = [DATABASE_QUERY_KEY];
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 100, 'fresh'));
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: 'stale', staleTime: Infinity }).subscribe(
    () => {},
  );
  const reloadData = createDataReloader(queryClient);

  const dataAfterFirstReload = reloadData().then(() => queryClient.getQueryData(queryKey));
  await jest.advanceTimersByTimeAsync(50);
  void reloadData();
  await jest.advanceTimersByTimeAsync(100);

  expect(await dataAfterFirstReload).toBe('fresh');
});
