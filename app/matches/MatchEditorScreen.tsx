import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { EditorScreen } from '@/components/common/EditorScreen';
import { EmptyHint } from '@/components/common/EmptyState';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DateTimeField } from '@/components/fields/DateTimeField';
import { TextField } from '@/components/fields/TextField';
import { BoutCard } from '@/components/matches/BoutCard';
import { useRecordId } from '@/hooks/common/useRecord';
import { useMatchEditor, useMatchEditorData } from '@/hooks/matches/useMatches';
import { MATCH_KINDS } from '@/lib/schemas/entities';
import type { MatchEditorData } from '@/services/matches/matches';

export function MatchEditorScreen({ route }: ScreenProps<'MatchEditor'>) {
  const { t } = useTranslation();
  const matchId = useRecordId(route.params.matchId);
  const query = useMatchEditorData(matchId);
  if (!query.data) return <FallbackScreen title={t('match.title')} query={query} />;
  return <MatchForm matchId={matchId} data={query.data} />;
}

function MatchForm({ matchId, data }: { matchId: string; data: MatchEditorData }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const editor = useMatchEditor(matchId, data);
  const { kind } = editor.values;
  const saveAndOpenBout = (boutId?: string) =>
    editor.saveForm(() => navigation.navigate('BoutEditor', { matchId, boutId }));

  return (
    <EditorScreen title={data.match ? t('match.title') : t('match.newTitle')} editor={editor}>
      <SegmentedControl
        label={t('match.kind')}
        options={MATCH_KINDS}
        getOptionLabel={(option) => t(`match.kinds.${option}`)}
        value={kind}
        onChange={(option) => editor.setField('kind', option)}
      />
      <TextField
        editor={editor}
        name="eventName"
        label={t('match.eventName')}
        placeholder={t('match.eventNamePlaceholder')}
        autoCapitalize="words"
      />
      <Columns minColumnWidth={168}>
        <DateTimeField editor={editor} name="date" mode="date" label={t('common.date')} />
        <TextField editor={editor} name="award" label={t('match.award')} placeholder={t('common.none')} />
      </Columns>
      <SectionHeader
        title={t('match.bouts')}
        action={
          <Button
            variant="text"
            size="sm"
            icon="add"
            label={t('bout.add')}
            onPress={() => saveAndOpenBout()}
          />
        }
      />
      {data.bouts.map((bout) => (
        <BoutCard key={bout.id} bout={bout} onPress={() => saveAndOpenBout(bout.id)} />
      ))}
      {data.bouts.length === 0 && (
        <Card>
          <EmptyHint icon="emoji-events" message={t('match.noBouts')} />
        </Card>
      )}
    </EditorScreen>
  );
}
