import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ThemeSummary } from '@/services/themeHistory/listThemeSummaries';

import { RatedRow } from './RatedRow';

export function ThemeSummaryRow({ theme }: { theme: ThemeSummary }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { text, achievedCount, ratingCount, lastRatings } = theme;
  return (
    <RatedRow
      title={text}
      maxTitleLines={3}
      subtitle={t('themeHistory.achievedTotal', { achievedCount, ratingCount })}
      ratings={lastRatings}
      onPress={() => navigation.navigate('ThemeHistory', { text })}
    />
  );
}
