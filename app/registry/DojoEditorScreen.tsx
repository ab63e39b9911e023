import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { TextField } from '@/components/fields/TextField';
import { useRecord } from '@/hooks/common/useRecord';
import { useDojoEditor } from '@/hooks/registry/useDojos';
import type { Dojo } from '@/lib/schemas/entities';

export function DojoEditorScreen({ route }: ScreenProps<'DojoEditor'>) {
  const { t } = useTranslation();
  const { dojoId, initialName = '' } = route.params;
  const query = useRecord('dojos', dojoId);
  if (query.data === undefined) return <FallbackScreen title={t('dojo.title')} query={query} />;
  return <DojoForm dojoId={dojoId} dojo={query.data} initialName={initialName} />;
}

type DojoFormProps = { dojoId: string; dojo: Dojo | null; initialName: string };

function DojoForm({ dojoId, dojo, initialName }: DojoFormProps) {
  const { t } = useTranslation();
  const editor = useDojoEditor(dojoId, dojo, initialName);
  return (
    <EditorScreen title={dojo ? t('dojo.editTitle') : t('dojo.newTitle')} editor={editor}>
      <TextField
        editor={editor}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!dojo}
      />
      <TextField editor={editor} name="area" label={t('dojo.area')} autoCapitalize="words" />
      <TextField editor={editor} name="memo" variant="multiline" label={t('common.memo')} />
    </EditorScreen>
  );
}
