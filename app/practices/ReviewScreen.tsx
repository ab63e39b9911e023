import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { FooterSummary } from '@/components/common/FooterSummary';
import { Footnote } from '@/components/common/Footnote';
import { IconButton } from '@/components/common/IconButton';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { PartnersRow } from '@/components/jigeiko/PartnersRow';
import { AddThemesCard } from '@/components/practices/AddThemesCard';
import { PracticeNoteField } from '@/components/practices/PracticeNoteField';
import { PracticeSuburiRow } from '@/components/practices/PracticeSuburiRow';
import { SkippedPlanRow } from '@/components/practices/SkippedPlanRow';
import { ThemeRatingCard } from '@/components/practices/ThemeRatingCard';
import { LAYOUT } from '@/components/theme/layout';
import { ReviewWorkoutRow } from '@/components/workouts/ReviewWorkoutRow';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useReview, useReviewData } from '@/hooks/practices/useReview';
import type { ReviewData } from '@/services/practices/findReviewData';

export function ReviewScreen({ route }: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const query = useReviewData(route.params.practiceId);
  return query.data ? (
    <ReviewContent data={query.data} />
  ) : (
    <FallbackScreen title={t('review.title')} query={query} />
  );
}

function ReviewContent({ data }: { data: ReviewData }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay, formatReference, joinDetails } = useFormatters();
  const { themes, carriedThemeCount, isFuturePlan, setRating, finishAndClose } = useReview(data);
  const { id: practiceId, date, dojoName, deletedDojoId, partnerCount } = data.practice;
  const themeCount = themes.length;
  const ratedCount = themes.filter((theme) => theme.rating !== 'none').length;
  const hasUnratedNotice = themes.some((theme) => theme.rating === 'none' && !theme.isDeferred);
  const openEditor = () => navigation.dispatch(StackActions.push('PracticeEditor', { practiceId }));

  return (
    <Screen
      header={
        <StackHeader
          title={t('review.title')}
          action={<IconButton icon="edit" label={t('review.editPractice')} onPress={openEditor} />}
        />
      }
      footer={
        <>
          <FooterSummary
            label={t('review.carriesForward')}
            value={t('units.themes', { count: carriedThemeCount })}
          />
          <Button icon="check" label={t('review.finish')} onPress={finishAndClose} style={LAYOUT.grow} />
        </>
      }
    >
      <View>
        <AppText role="heading" variant="display">
          {t('review.heading')}
        </AppText>
        <AppText color="secondary">
          {joinDetails([
            formatDay(date),
            formatReference(dojoName, deletedDojoId),
            themeCount > 0 && t('review.progress', { ratedCount, themeCount }),
          ])}
        </AppText>
      </View>
      {isFuturePlan && <Banner icon="event" message={t('review.futureNotice', { date: formatDay(date) })} />}
      {themes.map((theme) => (
        <ThemeRatingCard key={theme.id} theme={theme} onRate={(rating) => setRating(theme.id, rating)} />
      ))}
      {themeCount === 0 && <AddThemesCard onPress={openEditor} />}
      <PracticeNoteField practiceId={practiceId} storedText={data.noteText} />
      <RowGroup>
        <ReviewWorkoutRow practice={data.practice} />
        <PartnersRow practiceId={practiceId} partnerCount={partnerCount} />
        <PracticeSuburiRow practiceId={practiceId} counts={data.suburiCounts} />
        {data.isPossiblySkipped && <SkippedPlanRow practice={data.practice} />}
      </RowGroup>
      {hasUnratedNotice && <Footnote text={t('review.unratedNotice')} />}
    </Screen>
  );
}
