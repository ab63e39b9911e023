import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/common/ListRow';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { LongTermThemeSummary } from '@/services/longTermThemes/longTermThemes';

import { useSourceDescription } from './LongTermThemeRow';

/** Names the source of a long-term theme, and opens it unless it is deleted. */
export function ThemeSourceRow({ theme }: { theme: LongTermThemeSummary }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { icon, label } = useSourceDescription(theme);
  const { sourceId, sourceDate, practiceId } = theme;
  if (sourceId === null || sourceDate === null) return <ListRow icon={icon} title={label} />;

  const openSource = () =>
    practiceId === null
      ? navigation.navigate('GradingEditor', { gradingId: sourceId })
      : navigation.navigate('JigeikoEditor', { practiceId, jigeikoId: sourceId });
  return <ListRow icon={icon} title={label} subtitle={formatDate(sourceDate)} onPress={openSource} />;
}
