import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { HeroCard, HeroHeading } from '@/components/common/HeroCard';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters, useLocalization } from '@/hooks/common/useLocalization';
import type { HomeData } from '@/services/home/getHomeData';

import { HeroThemeList } from './HeroThemeList';
import { PlanHero } from './PlanHero';

export function HomeHero({ data }: { data: HomeData }) {
  if (data.heroPlan) return <PlanHero plan={data.heroPlan} themes={data.themes} />;
  return data.hasPractices ? <NoPlanHero data={data} /> : <FirstLaunchHero />;
}

function FirstLaunchHero() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  // The Japanese sentence is twice as wide as the English one.
  const titleVariant = useLocalization().language === 'ja' ? 'heading' : 'display';
  return (
    <HeroCard style={styles.firstLaunchCard}>
      <View style={LAYOUT.tightStack}>
        <AppText variant={titleVariant} color="hero">
          {t('home.emptyTitle')}
        </AppText>
        <AppText color="heroSecondary">{t('home.emptyMessage')}</AppText>
      </View>
      <Button
        size="sm"
        label={t('home.planFirst')}
        onPress={() => navigation.navigate('PracticeEditor', {})}
      />
    </HeroCard>
  );
}

function NoPlanHero({ data: { themes, nextPlanDate, hasUsualWeekdays } }: { data: HomeData }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function getDetail() {
    if (hasUsualWeekdays) return t('home.usualWeekday', { weekday: formatDate(nextPlanDate, 'weekdayName') });
    return themes.length > 0 ? t('home.themesWaiting', { count: themes.length }) : t('home.emptyMessage');
  }

  return (
    <HeroCard>
      <HeroHeading caption={t('home.nextPractice')} title={t('home.nothingPlanned')} detail={getDetail()} />
      {themes.length > 0 && <HeroThemeList themes={themes} />}
      <Button
        size="sm"
        label={t('home.planNext')}
        onPress={() => navigation.navigate('PracticeEditor', { date: nextPlanDate })}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  firstLaunchCard: { paddingTop: 108 },
});
