import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playSelectionHaptic, playSuccessHaptic } from '@/hooks/common/haptics';
import { useExclusiveAction } from '@/hooks/common/useExclusiveAction';
import { useLocalization } from '@/hooks/common/useLocalization';
import { useOptimisticValues } from '@/hooks/common/useOptimisticValues';
import { useServiceMutation } from '@/hooks/common/useServiceMutation';
import { useServiceQuery } from '@/hooks/common/useServiceQuery';
import { isOpen, isUnratedCopy } from '@/lib/carryOver';
import type { Rating } from '@/lib/schemas/entities';
import { findReviewData, type ReviewData, type ReviewTheme } from '@/services/practices/findReviewData';
import { finishReview, rateTheme } from '@/services/practices/review';
import { requestChoice, requestConfirmation } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

/** Stays enabled under other screens, so that the note field never offers outdated text for editing. */
export function useReviewData(practiceId: string) {
  return useServiceQuery(['review', practiceId], (context) => findReviewData(context, practiceId), {
    enabled: true,
  });
}

function countCarriedThemes(themes: ReviewTheme[]): number {
  const carriedThemes = themes.filter((theme) => isOpen(theme) && theme.exclusion === null);
  return new Set(carriedThemes.map((theme) => theme.themeKey)).size;
}

export function useReview({ practice, themes: storedThemes }: ReviewData) {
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
  const unratedCopies = themes.filter(isUnratedCopy);
  const isFuturePlan = practice.status === 'planned' && practice.date > today;

  function setRating(themeId: string, rating: Rating) {
    playSelectionHaptic();
    void ratings.setValue(themeId, rating, writeRating(practice.id, themeId, rating));
  }

  const confirmMoveToToday = () =>
    requestConfirmation({
      icon: 'event',
      tone: 'accent',
      title: t('review.moveTitle'),
      message: t('review.moveMessage', { date: formatters.formatDay(practice.date) }),
      confirmLabel: t('review.moveConfirm'),
    });

  const requestDeferralChoice = () =>
    requestChoice({
      icon: 'redo',
      tone: 'warning',
      title: t('review.unratedTitle', { count: unratedCopies.length }),
      message: unratedCopies.map(({ text }) => t('common.quotation', { text })).join('\n'),
      confirmLabel: t('review.keepForNextTime'),
      cancelLabel: t('review.finishAnyway'),
    });

  /** Returns to the screen that the user came from, past the practice's form. */
  function closeReview() {
    if (!navigation.isFocused()) return;
    const routeNames = (navigation.getState()?.routes ?? []).map(({ name }) => name).reverse();
    const screenCount = routeNames.findIndex((name) => name !== 'Review' && name !== 'PracticeEditor');
    navigation.dispatch(StackActions.pop(screenCount));
  }

  async function finishAndClose() {
    if (isFuturePlan && !(await confirmMoveToToday())) return;
    const choice = unratedCopies.length > 0 ? await requestDeferralChoice() : null;
    if (choice === 'dismiss') return;
    const isDeferred = choice === 'confirm';
    if (!(await writeFinishedReview(practice.id, { isDeferred })).isSuccess) return;
    const carriedThemeCount = countCarriedThemes(
      themes.map((theme) => (isUnratedCopy(theme) ? { ...theme, isDeferred } : theme)),
    );
    playSuccessHaptic();
    showToast(
      'success',
      carriedThemeCount > 0
        ? t('review.carriedToast', { count: carriedThemeCount })
        : t('review.finishedToast'),
    );
    closeReview();
  }

  return {
    themes,
    carriedThemeCount: countCarriedThemes(themes),
    isFuturePlan,
    setRating,
    finishAndClose: () => runExclusively(finishAndClose),
  };
}
