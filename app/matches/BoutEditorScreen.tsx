import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EditorScreen } from '@/components/common/EditorScreen';
import { Footnote } from '@/components/common/Footnote';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { BOUT_RESULT_TONES } from '@/components/matches/BoutCard';
import { PointsEditor } from '@/components/matches/PointsEditor';
import { PersonField } from '@/components/registry/PersonField';
import { useRecordId } from '@/hooks/common/useRecord';
import { useBoutEditor, useBoutEditorData } from '@/hooks/matches/useMatches';
import { BOUT_RESULTS, TEAM_POSITIONS } from '@/lib/schemas/entities';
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

  return (
    <EditorScreen title={t('bout.title')} editor={editor}>
      <PersonField
        isOptional
        label={t('bout.opponent')}
        personId={personId}
        onChange={(id) => editor.setField('personId', id)}
      />
      <PointsEditor side="scored" points={scored} onChange={(points) => editor.setPoints('scored', points)} />
      <PointsEditor
        side="conceded"
        points={conceded}
        onChange={(points) => editor.setPoints('conceded', points)}
      />
      <SegmentedControl
        label={t('bout.result')}
        options={BOUT_RESULTS}
        getOptionLabel={(option) => t(`bout.results.${option}`)}
        value={result}
        selectedTone={BOUT_RESULT_TONES[result]}
        onChange={editor.setResult}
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
