import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { EditorScreen } from '@/components/common/EditorScreen';
import { FallbackScreen } from '@/components/common/Screen';
import { TextField } from '@/components/fields/TextField';
import { useRecord, useRecordId } from '@/hooks/common/useRecord';
import { useSuburiTypeEditor, useSuburiTypes } from '@/hooks/suburi/useSuburi';
import type { SuburiType } from '@/lib/schemas/entities';

export function SuburiTypeEditorScreen({ route }: ScreenProps<'SuburiTypeEditor'>) {
  const { t } = useTranslation();
  const typeId = useRecordId(route.params.typeId);
  const typeQuery = useRecord('suburiTypes', typeId);
  const listQuery = useSuburiTypes();
  if (typeQuery.data === undefined) return <FallbackScreen title={t('suburi.typeTitle')} query={typeQuery} />;
  if (!listQuery.data) return <FallbackScreen title={t('suburi.typeTitle')} query={listQuery} />;
  return <SuburiTypeForm typeId={typeId} type={typeQuery.data} liveTypes={listQuery.data} />;
}

type SuburiTypeFormProps = { typeId: string; type: SuburiType | null; liveTypes: SuburiType[] };

function SuburiTypeForm({ typeId, type, liveTypes }: SuburiTypeFormProps) {
  const { t } = useTranslation();
  const editor = useSuburiTypeEditor(typeId, type, liveTypes);
  return (
    <EditorScreen title={t('suburi.typeTitle')} editor={editor}>
      <TextField
        editor={editor}
        name="name"
        label={t('common.name')}
        placeholder={t('suburi.typePlaceholder')}
        autoFocus={!type}
      />
    </EditorScreen>
  );
}
