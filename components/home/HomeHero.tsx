import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { HeroCard, HeroHeading } from '@/components/common/HeroCard';
import { Touchable } from '@/components/common/Touchable';
import { formatCarryCount } from '@/components/practices/CarriedBadge';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters, useLocalization, useToday } from '@/hooks/common/useLocalization';
import type { PracticeTheme } from '@/lib/carryOver';
import type { HomeData } from '@/services/home/getHomeData';

import { HeroThemeList } from './HeroThemeList';

export function HomeHero({ data }: { data: HomeData }) {
  if (data.nextPractice) return <NextPracticeHero practice={data.nextPractice} themes={data.themes} />;
  return data.hasPractices ? <NoPlanHero themes={data.themes} /> : <FirstLaunchHero />;
}

function FirstLaunchHero() {
  const { t } = useTranslation();
  // The Japanese sentence is twice as wide as the English one.
  const titleVariant = useLocalization().language === 'ja' ? 'heading' : 'display';
  return (
    <HeroCard style={styles.firstLaunchCard}>
      <AppText variant={titleVariant} color="hero">
        {t('home.emptyTitle')}
      </AppText>
      <AppText color="heroSecondary">{t('home.emptyMessage')}</AppText>
    </HeroCard>
  );
}

function NoPlanHero({ themes }: { themes: PracticeTheme[] }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const detail =
    themes.length > 0 ? t('home.themesWaiting', { count: themes.length }) : t('home.emptyMessage');
  return (
    <HeroCard>
      <HeroHeading caption={t('home.nextPractice')} title={t('home.nothingPlanned')} detail={detail} />
      {themes.length > 0 && <HeroThemeList themes={themes} />}
      <Button
        size="sm"
        label={t('home.planNext')}
        onPress={() => navigation.navigate('PracticeEditor', {})}
      />
    </HeroCard>
  );
}

type NextPracticeHeroProps = { practice: NonNullable<HomeData['nextPractice']>; themes: PracticeTheme[] };

function NextPracticeHero({ practice, themes }: NextPracticeHeroProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDay, formatQuantity, formatReference, formatRelativeDay, formatTime, joinDetails, joinList } =
    useFormatters();
  const isToday = practice.date === useToday();
  const day = formatRelativeDay(practice.date) ?? formatDay(practice.date);
  const title = practice.startTime
    ? t('common.dayWithDetail', { day, detail: formatTime(practice.startTime) })
    : day;
  const detail = joinDetails([
    formatReference(practice.dojoName, practice.deletedDojoId),
    formatQuantity(practice.durationMin, 'minutes'),
    practice.isVisiting && t('practice.visiting'),
  ]);
  const themeLabels = themes.flatMap((theme) => [theme.text, formatCarryCount(t, theme)]);
  const openEditor = () => navigation.navigate('PracticeEditor', { practiceId: practice.id });

  return (
    <HeroCard>
      <Touchable
        label={joinList([t('home.nextPractice'), title, detail, ...themeLabels])}
        onPress={openEditor}
        style={LAYOUT.stack}
      >
        <HeroHeading caption={t('home.nextPractice')} title={title} detail={detail} />
        <HeroThemeList themes={themes} />
      </Touchable>
      {isToday ? (
        <Button
          size="sm"
          label={t('review.start')}
          onPress={() => navigation.navigate('Review', { practiceId: practice.id })}
        />
      ) : (
        <Button size="sm" label={t('home.editPlan')} onPress={openEditor} />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  firstLaunchCard: { paddingTop: 108 },
});
