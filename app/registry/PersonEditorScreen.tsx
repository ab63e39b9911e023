import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/common/Card';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionHeader';
import { TextField } from '@/components/fields/TextField';
import { DojoField } from '@/components/registry/DojoField';
import { useRecord } from '@/hooks/common/useRecord';
import { usePersonEditor } from '@/hooks/registry/usePersons';
import type { Person } from '@/lib/schemas/entities';

export function PersonEditorScreen({ route }: ScreenProps<'PersonEditor'>) {
  const { t } = useTranslation();
  const { personId, initialName = '' } = route.params;
  const query = useRecord('persons', personId);
  if (query.data === undefined) return <FallbackScreen title={t('person.title')} query={query} />;
  return <PersonForm personId={personId} person={query.data} initialName={initialName} />;
}

type PersonFormProps = { personId: string; person: Person | null; initialName: string };

function PersonForm({ personId, person, initialName }: PersonFormProps) {
  const { t } = useTranslation();
  const editor = usePersonEditor(personId, person, initialName);
  const { dojoId } = editor.values;
  return (
    <EditorScreen title={person ? t('person.editTitle') : t('person.newTitle')} editor={editor}>
      <TextField
        editor={editor}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!person}
      />
      <TextField
        editor={editor}
        name="phoneticName"
        label={t('person.phoneticName')}
        placeholder={t('person.phoneticNamePlaceholder')}
      />
      <TextField
        editor={editor}
        name="rank"
        label={t('person.rank')}
        placeholder={t('person.rankPlaceholder')}
      />
      <TextField editor={editor} name="memo" variant="multiline" label={t('common.memo')} />
      <SectionLabel text={t('person.homeDojo')} />
      <Card variant="rows">
        <DojoField
          label={t('person.homeDojo')}
          dojoId={dojoId}
          onChange={(id) => editor.setField('dojoId', id)}
        />
      </Card>
    </EditorScreen>
  );
}
