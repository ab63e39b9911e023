import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useFormatters } from '@/hooks/common/useLocalization';
import { findAchievedTryNumber, type PracticeTheme } from '@/lib/carryOver';

import { AddThemesCard } from './AddThemesCard';
import { RatingMark } from './RatingMark';

type PracticeThemeSectionProps = { practiceId: string; themes: PracticeTheme[]; onAddThemes(): void };

export function PracticeThemeSection({ practiceId, themes, onAddThemes }: PracticeThemeSectionProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  if (themes.length === 0) return <AddThemesCard onPress={onAddThemes} />;
  const openReview = () => navigation.navigate('Review', { practiceId });
  return (
    <>
      <SectionHeader
        title={t('practice.themes')}
        action={<Button variant="text" size="sm" label={t('review.start')} onPress={openReview} />}
      />
      <RowGroup>
        {themes.map((theme) => (
          <RatedThemeRow key={theme.id} theme={theme} />
        ))}
      </RowGroup>
    </>
  );
}

function RatedThemeRow({ theme }: { theme: PracticeTheme }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { joinList } = useFormatters();
  const tryNumber = findAchievedTryNumber(theme);
  const tryLabel = tryNumber !== null && t('review.achievedOnTry', { tryNumber });
  return (
    <ListRow
      label={joinList([theme.text, t(`rating.${theme.rating}`), tryLabel])}
      mark={<RatingMark rating={theme.rating} size="md" />}
      title={theme.text}
      onPress={() => navigation.navigate('ThemeHistory', { text: theme.text })}
      accessory={
        tryNumber !== null && <Badge icon="celebration" label={t('review.tryNumber', { tryNumber })} />
      }
    />
  );
}
