import { useNavigationState, useRoute } from '@react-navigation/native';

/** Returns the number of stacked screens from the first screen of `practiceId` up to and including this one. */
export function usePracticeScreenCount(practiceId: string): number {
  const routeKey = useRoute().key;
  return useNavigationState(({ routes }) => {
    const firstIndex = routes.findIndex(
      ({ key, params }) =>
        key === routeKey || (params && 'practiceId' in params && params.practiceId === practiceId),
    );
    return routes.findIndex(({ key }) => key === routeKey) - firstIndex + 1;
  });
}
