import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { useFormatters } from '@/hooks/common/useLocalization';
import type { PracticeEditor } from '@/hooks/practices/usePracticeEditor';
import type { PracticeEditorData } from '@/services/practices/getPracticeEditorData';

type PracticeSectionsProps = { practiceId: string; editor: PracticeEditor; data: PracticeEditorData };

/** The links to a practice's suburi, jigeiko and workout. Each saves the editor first. */
export function PracticeSections({ practiceId, editor, data }: PracticeSectionsProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { practice, suburiTotal, partnerCount } = data;
  // The page of a reviewed practice has its suburi and jigeiko.
  const isPlan = practice?.status !== 'reviewed';
  if (!isPlan && practice.workoutId) return null;

  const saveAndOpen = (routeName: 'Suburi' | 'JigeikoList' | 'WorkoutImport') =>
    editor.saveForm(() => navigation.navigate(routeName, { practiceId }));

  return (
    <RowGroup>
      {isPlan && (
        <ListRow
          icon="repeat"
          title={t('suburi.title')}
          subtitle={t('suburi.explanation')}
          value={suburiTotal > 0 ? formatQuantity(suburiTotal, 'swings') : null}
          onPress={() => saveAndOpen('Suburi')}
        />
      )}
      {isPlan && (
        <ListRow
          icon="people-alt"
          title={t('jigeiko.title')}
          subtitle={t('jigeiko.explanation')}
          value={partnerCount > 0 ? t('units.partners', { count: partnerCount }) : null}
          onPress={() => saveAndOpen('JigeikoList')}
        />
      )}
      {!practice?.workoutId && (
        <ListRow
          icon="watch"
          title={t('workout.linkTitle')}
          subtitle={t('workout.linkDetail')}
          onPress={() => saveAndOpen('WorkoutImport')}
        />
      )}
    </RowGroup>
  );
}
