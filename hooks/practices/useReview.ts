import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic, playSuccessHaptic } from '@/hooks/common/haptics';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useLocalization } from '@/hooks/common/useLocalization';
import { useOptimisticValues } from '@/hooks/common/useOptimisticValues';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { filterUnmetThemes } from '@/lib/carryOver';
import type { Rating } from '@/lib/schemas/entities';
import { findReviewData, finishReview, rateTheme, type ReviewData } from '@/services/practices/review';
import { requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

export function useReviewData(practiceId: string) {
  return useServiceQuery(['review', practiceId], (context) => findReviewData(context, practiceId));
}

export function useReview({ practice, themes: storedThemes, effect }: ReviewData) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { today, formatters } = useLocalization();
  const ratings = useOptimisticValues<Rating>();
  const writeRating = useServiceMutation(rateTheme);
  const writeFinishedReview = useServiceMutation(finishReview);
  const runExclusively = useExclusiveAction();

  const themes = storedThemes.map((theme) => ({
    ...theme,
    rating: ratings.getValue(theme.id, theme.rating),
  }));
  const carriedThemeCount = effect === 'carryOver' ? filterUnmetThemes(themes).length : 0;
  const isFuturePlan = practice.status === 'planned' && practice.date > today;

  function setRating(themeId: string, rating: Rating) {
    playSelectionHaptic();
    void ratings.setValue(themeId, rating, writeRating(themeId, rating));
  }

  const confirmMoveToToday = () =>
    requestConfirmation({
      icon: 'event',
      tone: 'accent',
      title: t('review.moveTitle'),
      message: t('review.moveMessage', { date: formatters.formatDay(practice.date) }),
      confirmLabel: t('review.moveConfirm'),
    });

  async function finishAndClose() {
    if (isFuturePlan && !(await confirmMoveToToday())) return;
    if (!(await writeFinishedReview(practice.id)).isSuccess) return;
    playSuccessHaptic();
    showToast(
      'success',
      carriedThemeCount > 0
        ? t('review.carriedToast', { count: carriedThemeCount })
        : t('review.finishedToast'),
    );
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    themes,
    carriedThemeCount,
    isFuturePlan,
    setRating,
    finishAndClose: () => runExclusively(finishAndClose),
  };
}
