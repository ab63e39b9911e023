import { StackActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card, RowGroup } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EditorScreen } from '@/components/common/EditorScreen';
import { ListRow } from '@/components/common/ListRow';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { TextField } from '@/components/fields/TextField';
import { JigeikoText } from '@/components/jigeiko/JigeikoText';
import { CreateThemeButton } from '@/components/longTermThemes/CreateThemeButton';
import { PersonRow } from '@/components/registry/PersonField';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useJigeikoEditor, useJigeikoEditorData } from '@/hooks/jigeiko/useJigeiko';
import { getPracticeRouteName } from '@/hooks/practices/practiceNavigation';
import { STANCES } from '@/lib/schemas/entities';
import type { JigeikoEditorData } from '@/services/jigeiko/jigeikoQueries';

export function JigeikoEditorScreen({ route }: ScreenProps<'JigeikoEditor'>) {
  const { t } = useTranslation();
  const query = useJigeikoEditorData(route.params.jigeikoId);
  if (!query.data) return <FallbackScreen title={t('jigeiko.title')} query={query} />;
  return <JigeikoForm data={query.data} />;
}

function JigeikoForm({ data }: { data: JigeikoEditorData }) {
  const { t } = useTranslation();
  const { formatDate, formatDay, formatReference, joinDetails } = useFormatters();
  const { editor, partnerHistory, changePartner } = useJigeikoEditor(data);
  const { entry, practice } = data;
  const { personId, stance, advice } = editor.values;
  const { reunionYears = null, previousAdvice = null } = partnerHistory ?? {};
  // popTo returns to the practice's screen when it is in the stack, and otherwise replaces this screen with it.
  const openPractice = () =>
    editor.closeScreens(StackActions.popTo(getPracticeRouteName(practice), { practiceId: practice.id }));

  return (
    <EditorScreen title={t('jigeiko.title')} editor={editor}>
      <RowGroup>
        <PersonRow label={t('jigeiko.partner')} personId={personId} onChange={changePartner} />
        <ListRow
          icon="event"
          title={formatDay(practice.date)}
          subtitle={joinDetails([
            t('practice.title'),
            formatReference(practice.dojoName, practice.deletedDojoId),
          ])}
          onPress={() => editor.saveForm(openPractice)}
        />
      </RowGroup>
      {reunionYears !== null && (
        <Banner icon="history" message={t('jigeiko.reunion', { count: reunionYears })} />
      )}
      <SectionLabel text={t('jigeiko.stance')} />
      <ChipGroup
        label={t('jigeiko.stance')}
        options={STANCES}
        getOptionLabel={(option) => t(`jigeiko.stances.${option}`)}
        value={stance}
        onChange={(option) => editor.setField('stance', option)}
      />
      <TextField
        editor={editor}
        name="notes"
        variant="multiline"
        label={t('jigeiko.notes')}
        placeholder={t('jigeiko.notesPlaceholder')}
      />
      <TextField
        editor={editor}
        name="advice"
        variant="multiline"
        label={t('jigeiko.advice')}
        placeholder={t('jigeiko.advicePlaceholder')}
      />
      <CreateThemeButton source="jigeiko" sourceId={entry.id} text={advice} saveForm={editor.saveForm} />
      {previousAdvice && (
        <Card style={LAYOUT.tightStack}>
          <AppText variant="caption" color="secondary">
            {joinDetails([t('jigeiko.previousAdvice'), formatDate(previousAdvice.date)])}
          </AppText>
          <JigeikoText advice={previousAdvice.advice} />
        </Card>
      )}
    </EditorScreen>
  );
}
