import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EditorScreen } from '@/components/common/EditorScreen';
import { Footnote } from '@/components/common/Footnote';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { ResultField } from '@/components/fields/ResultField';
import { BOUT_RESULT_TONES } from '@/components/matches/BoutCard';
import { PointsEditor } from '@/components/matches/PointsEditor';
import { PersonField } from '@/components/registry/PersonField';
import { useRecordId } from '@/hooks/common/useRecord';
import { useBoutEditor, useBoutEditorData } from '@/hooks/matches/useMatches';
import { BOUT_RESULTS, TEAM_POSITIONS } from '@/lib/schemas/entities';
import { suggestBoutResult } from '@/lib/suggestBoutResult';
import type { BoutEditorData } from '@/services/matches/bouts';

const POSITION_OPTIONS = ['individual', ...TEAM_POSITIONS] as const;

export function BoutEditorScreen({ route }: ScreenProps<'BoutEditor'>) {
  const { t } = useTranslation();
  const boutId = useRecordId(route.params.boutId);
  const query = useBoutEditorData(boutId, route.params.matchId);
  if (!query.data) return <FallbackScreen title={t('bout.title')} query={query} />;
  return <BoutForm boutId={boutId} matchId={route.params.matchId} data={query.data} />;
}

function BoutForm({ boutId, matchId, data }: { boutId: string; matchId: string; data: BoutEditorData }) {
  const { t } = useTranslation();
  const editor = useBoutEditor(boutId, matchId, data);
  const { personId, scored, conceded, result, teamPosition } = editor.values;
  const suggestedResult = suggestBoutResult({ scored, conceded });
  // Without points, any result is plausible: a decision, a walkover, or points that were not recorded.
  const hasResultHint = scored.length + conceded.length > 0 && suggestedResult !== result;

  return (
    <EditorScreen title={t('bout.title')} editor={editor}>
      <PersonField
        isOptional
        label={t('bout.opponent')}
        personId={personId}
        onChange={(id) => editor.setField('personId', id)}
      />
      <PointsEditor side="scored" points={scored} onChange={(points) => editor.setField('scored', points)} />
      <PointsEditor
        side="conceded"
        points={conceded}
        onChange={(points) => editor.setField('conceded', points)}
      />
      <ResultField
        label={t('bout.result')}
        options={BOUT_RESULTS}
        getOptionLabel={(option) => t(`bout.results.${option}`)}
        value={result}
        selectedTone={BOUT_RESULT_TONES[result]}
        hint={hasResultHint ? t(`bout.resultHints.${suggestedResult}`) : undefined}
        onChange={(option) => editor.setField('result', option)}
      />
      <SectionLabel text={t('bout.teamPosition')} />
      <ChipGroup
        label={t('bout.teamPosition')}
        options={POSITION_OPTIONS}
        getOptionLabel={(option) => t(`bout.positions.${option}`)}
        value={teamPosition ?? 'individual'}
        onChange={(option) => editor.setField('teamPosition', option === 'individual' ? null : option)}
      />
      <Footnote text={t('bout.hint')} />
    </EditorScreen>
  );
}
