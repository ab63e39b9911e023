import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Columns } from '@/components/common/Columns';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { ResultField } from '@/components/fields/ResultField';
import { TextField } from '@/components/fields/TextField';
import { AttemptHero } from '@/components/gradings/AttemptHero';
import { DanPicker } from '@/components/gradings/DanPicker';
import { ExamPartsEditor } from '@/components/gradings/ExamPartsEditor';
import { GRADING_RESULT_APPEARANCE } from '@/components/gradings/gradingResultAppearance';
import { RankOfferCard } from '@/components/gradings/RankOfferCard';
import { CreateThemeButton } from '@/components/longTermThemes/CreateThemeButton';
import { useRecordId } from '@/hooks/common/useRecord';
import { useGradingEditor, useGradingEditorData } from '@/hooks/gradings/useGradings';
import { suggestGradingResult } from '@/lib/grading';
import { GRADING_RESULTS } from '@/lib/schemas/entities';
import type { GradingEditorData } from '@/services/gradings/gradings';

export function GradingEditorScreen({ route }: ScreenProps<'GradingEditor'>) {
  const { t } = useTranslation();
  const gradingId = useRecordId(route.params.gradingId);
  const query = useGradingEditorData(gradingId);
  if (!query.data) return <FallbackScreen title={t('grading.title')} query={query} />;
  return <GradingForm gradingId={gradingId} data={query.data} />;
}

function GradingForm({ gradingId, data }: { gradingId: string; data: GradingEditorData }) {
  const { t } = useTranslation();
  const editor = useGradingEditor(gradingId, data);
  const { dan, date, parts, result, reflection } = editor.values;
  const createdAt = data.grading?.createdAt ?? Infinity;
  const suggestedResult = suggestGradingResult({ parts });
  const hasResultHint = suggestedResult !== 'pending' && suggestedResult !== result;

  return (
    <EditorScreen title={data.grading ? t('grading.title') : t('grading.newTitle')} editor={editor}>
      <AttemptHero grading={{ id: gradingId, dan, date, createdAt }} savedGradings={data.otherGradings} />
      <RankOfferCard {...data} />
      <SectionLabel text={t('grading.targetDan')} />
      <DanPicker
        label={t('grading.targetDan')}
        value={dan}
        onChange={(option) => editor.setField('dan', option)}
      />
      <Columns minColumnWidth={168}>
        <DateTimeField editor={editor} name="date" mode="date" label={t('common.date')} />
        <TextField
          editor={editor}
          name="venue"
          label={t('grading.venue')}
          placeholder={t('common.notSet')}
          autoCapitalize="words"
        />
      </Columns>
      <SectionLabel text={t('grading.examParts')} />
      <ExamPartsEditor parts={parts} onChange={(nextParts) => editor.setField('parts', nextParts)} />
      <ResultField
        label={t('grading.result')}
        options={GRADING_RESULTS}
        getOptionLabel={(option) => t(`grading.results.${option}`)}
        value={result}
        selectedTone={GRADING_RESULT_APPEARANCE[result].tone}
        hint={hasResultHint ? t(`grading.resultHints.${suggestedResult}`) : undefined}
        onChange={(option) => editor.setField('result', option)}
      />
      <TextField
        editor={editor}
        name="reflection"
        variant="multiline"
        label={t('grading.reflection')}
        placeholder={t('grading.reflectionPlaceholder')}
      />
      <CreateThemeButton source="grading" sourceId={gradingId} text={reflection} saveForm={editor.saveForm} />
    </EditorScreen>
  );
}
