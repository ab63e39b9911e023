import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { TextField } from '@/components/fields/TextField';
import { CreateThemeButton } from '@/components/longTermThemes/CreateThemeButton';
import { PersonField } from '@/components/registry/PersonField';
import { LAYOUT } from '@/components/theme/layout';
import { useFormatters } from '@/hooks/common/useLocalization';
import { useRecordId } from '@/hooks/common/useRecord';
import { useJigeikoEditor, useJigeikoEditorData, usePartnerHistory } from '@/hooks/jigeiko/useJigeiko';
import { STANCES } from '@/lib/schemas/entities';
import type { JigeikoEditorData } from '@/services/jigeiko/jigeikoQueries';

export function JigeikoEditorScreen({ route }: ScreenProps<'JigeikoEditor'>) {
  const { t } = useTranslation();
  const jigeikoId = useRecordId(route.params.jigeikoId);
  const query = useJigeikoEditorData(jigeikoId, route.params.practiceId, route.params.personId ?? null);
  if (!query.data) return <FallbackScreen title={t('jigeiko.title')} query={query} />;
  return <JigeikoForm jigeikoId={jigeikoId} data={query.data} />;
}

function JigeikoForm({ jigeikoId, data }: { jigeikoId: string; data: JigeikoEditorData }) {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const editor = useJigeikoEditor(jigeikoId, data);
  const { personId, stance, advice } = editor.values;
  const { reunionYears = null, previousAdvice = null } =
    usePartnerHistory(personId, data.practice.date).data ?? {};

  return (
    <EditorScreen title={t('jigeiko.title')} editor={editor}>
      <PersonField
        label={t('jigeiko.partner')}
        personId={personId}
        onChange={(id) => editor.setField('personId', id)}
      />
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
      <CreateThemeButton source="jigeiko" sourceId={jigeikoId} text={advice} saveForm={editor.saveForm} />
      {previousAdvice && (
        <Card style={LAYOUT.tightStack}>
          <AppText variant="caption" color="secondary">
            {joinDetails([t('jigeiko.previousAdvice'), formatDate(previousAdvice.date)])}
          </AppText>
          <AppText>{previousAdvice.advice}</AppText>
        </Card>
      )}
    </EditorScreen>
  );
}
