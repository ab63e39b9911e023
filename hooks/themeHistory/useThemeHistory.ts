import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedServiceQuery } from '@/hooks/common/usePagedServiceQuery';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { sortHardestFirst, type ThemeSortOrder } from '@/lib/themeHistory';
import { listThemeSummaries } from '@/services/themeHistory/listThemeSummaries';
import { addThemeToPlan, findNextPlan } from '@/services/themeHistory/nextPlan';
import { getHistoryPage, getThemeProgress } from '@/services/themeHistory/themeHistory';
import { showToast } from '@/store/toastStore';

export function useThemeSummaries(sortOrder: ThemeSortOrder) {
  const query = useServiceQuery(['themeSummaries'], listThemeSummaries);
  const themes = useMemo(() => {
    const recentThemes = query.data ?? [];
    return sortOrder === 'hardest' ? sortHardestFirst(recentThemes) : recentThemes;
  }, [query.data, sortOrder]);
  return { query, themes };
}

export function useThemeProgress(text: string) {
  return useServiceQuery(['themeProgress', text], (context) => getThemeProgress(context, text));
}

export function useThemeHistoryData(text: string) {
  return useServiceQuery(['themeHistoryData', text], async (context) => ({
    progress: await getThemeProgress(context, text),
    nextPlan: await findNextPlan(context, text),
  }));
}

export function useHistoryEntries(text: string) {
  return usePagedServiceQuery(['themeHistoryEntries', text], (context, offset: number | null) =>
    getHistoryPage(context, text, offset ?? 0),
  );
}

export function useAddThemeToPlan() {
  const { t } = useTranslation();
  const addTheme = useServiceMutation(addThemeToPlan);
  return async (planId: string, text: string) => {
    if ((await addTheme(planId, text)).isSuccess) showToast('success', t('themeHistory.addedToast'));
  };
}
