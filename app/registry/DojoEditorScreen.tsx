import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { TextField } from '@/components/fields/TextField';
import { useRecord, useRecordId } from '@/hooks/common/useRecord';
import { useDojoEditor } from '@/hooks/useDojos';
import type { Dojo } from '@/lib/schemas/entities';

export function DojoEditorScreen({ route }: ScreenProps<'DojoEditor'>) {
  const { t } = useTranslation();
  const dojoId = useRecordId(route.params.dojoId);
  const query = useRecord('dojos', dojoId);
  if (query.data === undefined) return <FallbackScreen title={t('dojo.title')} query={query} />;
  return <DojoForm dojoId={dojoId} dojo={query.data} />;
}

function DojoForm({ dojoId, dojo }: { dojoId: string; dojo: Dojo | null }) {
  const { t } = useTranslation();
  const editor = useDojoEditor(dojoId, dojo);
  const { control } = editor.form;
  return (
    <EditorScreen title={dojo ? t('dojo.editTitle') : t('dojo.newTitle')} editor={editor}>
      <TextField
        control={control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
        autoFocus={!dojo}
      />
      <TextField control={control} name="area" label={t('dojo.area')} autoCapitalize="words" />
      <TextField control={control} name="memo" variant="multiline" label={t('common.memo')} />
    </EditorScreen>
  );
}
