import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { RowGroup } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { FallbackScreen, Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/ScreenHeader';
import { PartnersRow } from '@/components/jigeiko/PartnersRow';
import { PracticeHero } from '@/components/practices/PracticeHero';
import { PracticeJigeikoSection } from '@/components/practices/PracticeJigeikoSection';
import { PracticeNoteField } from '@/components/practices/PracticeNoteField';
import { PracticeSuburiRow } from '@/components/practices/PracticeSuburiRow';
import { PracticeThemeSection } from '@/components/practices/PracticeThemeSection';
import { usePracticePageData } from '@/hooks/practices/usePracticePage';
import { useDeletePractice } from '@/hooks/practices/usePracticeScreens';
import type { PracticePageData } from '@/services/practices/findPracticePageData';

export function PracticePageScreen({ route }: ScreenProps<'PracticePage'>) {
  const { t } = useTranslation();
  const query = usePracticePageData(route.params.practiceId);
  if (!query.data) return <FallbackScreen title={t('practice.title')} query={query} />;
  return <PracticePage {...query.data} />;
}

function PracticePage({ practice, themes, noteText, jigeikoEntries, suburiCounts }: PracticePageData) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const deleteAndClose = useDeletePractice(practice);
  const practiceId = practice.id;
  const openForm = () => navigation.dispatch(StackActions.push('PracticeEditor', { practiceId }));
  const deleteButton = (
    <IconButton icon="delete-outline" label={t('common.delete')} onPress={deleteAndClose} />
  );

  return (
    <Screen header={<StackHeader title={t('practice.title')} action={deleteButton} />}>
      <PracticeHero practice={practice} onEdit={openForm} />
      <PracticeThemeSection practiceId={practiceId} themes={themes} onAddThemes={openForm} />
      <PracticeNoteField practiceId={practiceId} storedText={noteText} />
      {jigeikoEntries.length > 0 && (
        <PracticeJigeikoSection practice={practice} jigeikoEntries={jigeikoEntries} />
      )}
      <RowGroup>
        {jigeikoEntries.length === 0 && <PartnersRow practiceId={practiceId} partnerCount={0} />}
        <PracticeSuburiRow practiceId={practiceId} counts={suburiCounts} />
      </RowGroup>
    </Screen>
  );
}
