import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { SwitchRow } from '@/components/common/SwitchRow';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { FieldMessage } from '@/components/fields/FieldMessage';
import { TextField } from '@/components/fields/TextField';
import { DayStrip } from '@/components/practices/DayStrip';
import { PracticeSections } from '@/components/practices/PracticeSections';
import { ThemeListEditor } from '@/components/practices/ThemeListEditor';
import { ThemeSuggestions } from '@/components/practices/ThemeSuggestions';
import { DojoField } from '@/components/registry/DojoField';
import { LinkedWorkoutCard } from '@/components/workouts/WorkoutCard';
import { useRecordId } from '@/hooks/common/useRecord';
import { usePracticeEditor, usePracticeEditorData } from '@/hooks/practices/usePracticeEditor';
import type { PracticeEditorData } from '@/services/practices/getPracticeEditorData';

export function PracticeEditorScreen({ navigation, route }: ScreenProps<'PracticeEditor'>) {
  const { t } = useTranslation();
  const { date, themeText } = route.params;
  const practiceId = useRecordId(route.params.practiceId);
  const query = usePracticeEditorData(practiceId, { date, themeText });
  // usePracticeScreenCount finds the screens of a practice by this parameter, which a new practice lacks.
  useEffect(() => navigation.setParams({ practiceId }), [navigation, practiceId]);
  if (!query.data) return <FallbackScreen title={t('practice.title')} query={query} />;
  return <PracticeForm practiceId={practiceId} data={query.data} themeText={themeText} />;
}

type PracticeFormProps = { practiceId: string; data: PracticeEditorData; themeText?: string };

function PracticeForm({ practiceId, data, themeText }: PracticeFormProps) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const editor = usePracticeEditor(practiceId, data, themeText);
  const { date, dojoId, isVisiting } = editor.values;
  const saveAndReview = () => editor.saveForm(() => navigation.navigate('Review', { practiceId }));

  return (
    <EditorScreen
      title={data.practice ? t('practice.title') : t('practice.newTitle')}
      editor={editor}
      secondaryAction={
        editor.isFirstScreen && (
          <Button variant="secondary" label={t('review.start')} onPress={saveAndReview} />
        )
      }
    >
      <DayStrip value={date} onChange={(nextDate) => editor.setField('date', nextDate)} />
      <FieldMessage errorKey={editor.getErrorKey('date')} />
      <SectionLabel text={t('practice.themes')} />
      <ThemeListEditor editor={editor} />
      <ThemeSuggestions editor={editor} data={data} />
      <SectionLabel text={t('practice.details')} />
      <Columns minColumnWidth={128}>
        <DateTimeField
          editor={editor}
          name="startTime"
          mode="time"
          label={t('practice.startTime')}
          isOptional
        />
        <TextField editor={editor} name="durationMin" variant="number" label={t('practice.duration')} />
      </Columns>
      <RowGroup>
        <DojoField label={t('dojo.title')} dojoId={dojoId} onChange={(id) => editor.setField('dojoId', id)} />
        <SwitchRow
          icon="luggage"
          title={t('practice.visitingToggle')}
          isOn={isVisiting}
          onChange={(isOn) => editor.setField('isVisiting', isOn)}
        />
      </RowGroup>
      <PracticeSections practiceId={practiceId} editor={editor} data={data} />
      {data.practice?.workoutId ? <LinkedWorkoutCard practice={data.practice} /> : null}
    </EditorScreen>
  );
}
