import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { HeroCard, HeroHeading } from '@/components/common/HeroCard';
import { Touchable } from '@/components/common/Touchable';
import { formatCarryCount } from '@/components/practices/CarriedBadge';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters, useToday } from '@/hooks/common/useLocalization';
import type { PracticeTheme } from '@/lib/carryOver';
import type { HomeData } from '@/services/home/getHomeData';

import { HeroThemeList } from './HeroThemeList';

type HeroPlan = NonNullable<HomeData['heroPlan']>;

/** A past plan invites its review, and any other plan announces its start. */
function usePlanHeading({ date, startTime, durationMin, dojoName, deletedDojoId, isVisiting }: HeroPlan) {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDay, formatQuantity, formatReference, formatRelativeDay, formatTime, joinDetails } =
    useFormatters();
  const day = formatRelativeDay(date) ?? formatDay(date);
  const start = startTime ? t('common.dayWithDetail', { day, detail: formatTime(startTime) }) : day;
  const dojo = formatReference(dojoName, deletedDojoId);

  if (date < today) {
    return {
      caption: t('practice.status.pendingReview'),
      title: t('home.reviewPrompt'),
      detail: joinDetails([start, dojo]),
    };
  }
  return {
    caption: t('home.nextPractice'),
    title: start,
    detail: joinDetails([dojo, formatQuantity(durationMin, 'minutes'), isVisiting && t('practice.visiting')]),
  };
}

export function PlanHero({ plan, themes }: { plan: HeroPlan; themes: PracticeTheme[] }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const today = useToday();
  const { joinList } = useFormatters();
  const heading = usePlanHeading(plan);
  const isPast = plan.date < today;
  const themeLabels = themes.flatMap((theme) => [theme.text, formatCarryCount(t, theme)]);
  const openEditor = () => navigation.navigate('PracticeEditor', { practiceId: plan.id });
  const openReview = () => navigation.navigate('Review', { practiceId: plan.id });

  return (
    <HeroCard>
      <Touchable
        label={joinList([heading.caption, heading.title, heading.detail, ...themeLabels])}
        onPress={isPast ? openReview : openEditor}
        style={LAYOUT.stack}
      >
        <HeroHeading {...heading} />
        {(themes.length > 0 || !isPast) && <HeroThemeList themes={themes} />}
      </Touchable>
      {plan.date <= today ? (
        <Button size="sm" label={t('review.start')} onPress={openReview} />
      ) : (
        <Button size="sm" label={t('home.editPlan')} onPress={openEditor} />
      )}
    </HeroCard>
  );
}
